import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { getVectorAngle } from '#shared/domain/geometry';
import { Icon, useThemeColours } from '#shared/ui';
import type { SceneStore } from '../application';
import { listBoxHandles, projectBoxEdges } from '../domain';

const HANDLE_SIZE = 30;

/** Only draws the box and its handles. The gesture of the surface below picks and drags them. */
export function SectionBoxOverlay({ store }: { store: SceneStore }): React.JSX.Element | null {
  const { t } = useTranslation('presentation');
  const { primary } = useThemeColours();
  const { picture } = useStore(store);
  if (!picture?.view.sectionBox) {
    return null;
  }
  const { camera, size } = picture;
  const box = picture.view.sectionBox;
  const pathData = projectBoxEdges(box, camera, size)
    .map(({ x, y }, index) => `${index % 2 === 0 ? 'M' : 'L'}${x} ${y}`)
    .join('');
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Path d={pathData} fill="none" stroke={primary} strokeOpacity={0.7} strokeDasharray="6 4" />
      </Svg>
      {listBoxHandles(box, camera, size).map(({ side, position, pointsPerMm }) => (
        <View
          key={side.key}
          accessible
          role="img"
          aria-label={t(`sectionBox.sides.${side.key}`)}
          className="absolute items-center justify-center rounded-full border-2 border-primary-foreground bg-primary"
          style={{
            left: position.x - HANDLE_SIZE / 2,
            top: position.y - HANDLE_SIZE / 2,
            width: HANDLE_SIZE,
            height: HANDLE_SIZE,
            transform: [{ rotate: `${getVectorAngle(pointsPerMm).toFixed(3)}rad` }],
          }}
        >
          <Icon icon={ChevronsLeftRight} tone="primaryForeground" size={18} />
        </View>
      ))}
    </View>
  );
}
