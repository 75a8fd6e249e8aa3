import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DisplayListPicture, useLayoutSize } from '#features/canvas';
import { fitPicture } from '#features/canvas/domain';
import type { Primitive } from '#shared/domain/display-list';
import { expandBounds2 } from '#shared/domain/geometry';
import { createScanPicture, getPlanBounds, type ScanPlan } from '../domain';

/** Leaves room for thick walls. */
const MARGIN_MM = 300;

interface ScanPictureProps {
  plan: ScanPlan;
  /** In screen points. */
  padding: number;
  /** Must keep its identity while the picture is unchanged. */
  drawPlan: (mmPerPoint: number) => Primitive[];
}

/** Fills its parent with a drawing of `plan` whose lines and text keep their size on screen. */
export function ScanPicture({ plan, padding, drawPlan }: ScanPictureProps): React.JSX.Element {
  const { t } = useTranslation('roomScan');
  const [size, handleLayout] = useLayoutSize();
  const displayList = useMemo(() => {
    const bounds = expandBounds2(getPlanBounds(plan), MARGIN_MM);
    const mmPerPoint = fitPicture(bounds, size, padding)?.mmPerPoint;
    return mmPerPoint ? createScanPicture(drawPlan(mmPerPoint), bounds, mmPerPoint) : undefined;
  }, [plan, size, padding, drawPlan]);
  return (
    <View className="absolute inset-0" onLayout={handleLayout}>
      {displayList && (
        <DisplayListPicture
          displayList={displayList}
          {...size}
          padding={padding}
          label={t('plan')}
        />
      )}
    </View>
  );
}
