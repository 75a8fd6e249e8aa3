import Compass from 'lucide-react-native/icons/compass';
import Camera from 'lucide-react-native/icons/camera';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Id } from '#features/model/domain';
import {
  FloatingCard,
  IconButton,
  Menu,
  useIsCompactLayout,
  useIsPhoneWidth,
  useIsShortWindow,
} from '#shared/ui';
import { useSceneControls } from '../../hooks/useSceneControls';
import { TOOL_ICONS } from '../icons/toolIcons';
import { NavigationControls } from './NavigationControls';

/** The buttons of the 3D view, clear of the other floating bars. A phone has height only for a row. */
export function SceneControls({ viewId }: { viewId: Id }): React.JSX.Element {
  const { t } = useTranslation('presentation');
  const controls = useSceneControls(viewId);
  const isPhone = useIsPhoneWidth();
  const isShort = useIsShortWindow();
  const areaClass = useIsCompactLayout()
    ? 'bottom-[62px] right-2 top-2'
    : 'bottom-3 right-3 top-[76px]';
  return (
    <View pointerEvents="box-none" className={`absolute ${areaClass}`}>
      <FloatingCard role="toolbar" aria-label={t('controls')} className="max-h-full p-0.5">
        <ScrollView
          horizontal={isPhone || isShort}
          bounces={false}
          showsVerticalScrollIndicator={false}
        >
          <NavigationControls />
          <Menu
            items={controls.directionItems}
            renderTrigger={openMenu => (
              <IconButton label={t('directions.label')} icon={Compass} onPress={openMenu} />
            )}
          />
          <View className="m-0.5 min-h-px min-w-px bg-border" />
          <Menu
            items={controls.displayItems}
            renderTrigger={openMenu => (
              <IconButton label={t('display')} icon={Palette} onPress={openMenu} />
            )}
          />
          <IconButton
            label={t('tools:names.sun')}
            icon={TOOL_ICONS.sun}
            isSelected={controls.isSunPanelOpen}
            onPress={controls.toggleSunPanel}
          />
          <IconButton
            label={t('tools:names.sectionBox')}
            icon={TOOL_ICONS.sectionBox}
            isSelected={controls.hasSectionBox}
            onPress={controls.toggleSectionBoxPanel}
          />
          <IconButton label={t('saveCamera')} icon={Camera} onPress={controls.saveCamera} />
        </ScrollView>
      </FloatingCard>
    </View>
  );
}
