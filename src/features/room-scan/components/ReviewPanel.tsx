import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { AppText, Button } from '#shared/ui';
import type { ScanOptions, ScanPlan } from '../domain';
import { useScanReview } from '../hooks/useScanReview';
import { ItemChecklist } from './ItemChecklist';
import { PlacementFields } from './PlacementFields';
import { ScanFooter } from './ScanFooter';
import { ScanPicture } from './ScanPicture';

/** Leaves room for the labels of the walls. */
const PLAN_PADDING = 28;

interface ReviewPanelProps {
  editor: Editor;
  plan: ScanPlan;
  levelId: Id;
  onScanAgain: () => void;
  onPlace: (plan: ScanPlan, options: ScanOptions) => void;
}

/** The plan of a scan, first beside its detected items and then beside the options for placing it. */
export function ReviewPanel({
  editor,
  plan,
  levelId,
  onScanAgain,
  onPlace,
}: ReviewPanelProps): React.JSX.Element {
  const { t } = useTranslation('roomScan');
  const { width, height } = useWindowDimensions();
  const isStacked = width < height;
  const [isChoosingItems, setIsChoosingItems] = useState(true);
  const review = useScanReview(editor, plan, levelId);
  const { options } = review;
  const includedCount = plan.items.length - options.excludedIds.length;
  const actions = isChoosingItems ? (
    <>
      <Button label={t('scanAgain')} onPress={onScanAgain} />
      <Button
        variant="primary"
        label={t('next')}
        isDisabled={includedCount === 0}
        onPress={() => setIsChoosingItems(false)}
      />
    </>
  ) : (
    <>
      <Button label={t('common:actions.back')} onPress={() => setIsChoosingItems(true)} />
      <Button variant="primary" label={t('place')} onPress={() => onPlace(plan, options)} />
    </>
  );
  return (
    <>
      <View className={`flex-1 ${isStacked ? 'gap-3' : 'flex-row'}`}>
        <View
          className={`ml-5 overflow-hidden rounded-card border border-border bg-paper ${isStacked ? 'mr-5 h-[42%]' : 'flex-1'}`}
        >
          <ScanPicture
            plan={plan}
            padding={PLAN_PADDING}
            drawPlan={isChoosingItems ? review.drawDetectedPlan : review.drawBuiltPlan}
          />
        </View>
        <View className={isStacked ? 'flex-1' : 'w-[360px]'}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            key={String(isChoosingItems)}
            contentContainerClassName="px-5"
          >
            {isChoosingItems ? (
              <ItemChecklist
                plan={plan}
                excludedIds={options.excludedIds}
                onChange={review.setIncluded}
              />
            ) : (
              <PlacementFields editor={editor} options={options} onChange={review.updateOptions} />
            )}
          </ScrollView>
        </View>
      </View>
      <ScanFooter actions={actions}>
        {!isStacked && (
          <AppText tone="mutedForeground">
            {t('includedCount', { included: includedCount, total: plan.items.length })}
          </AppText>
        )}
      </ScanFooter>
    </>
  );
}
