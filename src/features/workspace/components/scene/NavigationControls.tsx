import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { NAVIGATION_MODES, type NavigationMode } from '#features/scene/application';
import { IconButton, Menu, useIsCompactLayout } from '#shared/ui';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';

const MODE_ICONS: Record<NavigationMode, LucideIcon> = {
  orbit: Rotate3d,
  pan: Hand,
  zoom: ZoomIn,
  look: Eye,
};

/** Chooses what a drag in the 3D view does: as buttons, or in the compact layout from a menu. */
export function NavigationControls(): React.ReactNode {
  const { t } = useTranslation('presentation');
  const { store } = useWorkspace();
  const activeMode = useWorkspaceState(state => state.navigationMode);
  const isCompact = useIsCompactLayout();
  const items = NAVIGATION_MODES.map(navigationMode => ({
    label: t(`navigation.${navigationMode}`),
    icon: MODE_ICONS[navigationMode],
    isChecked: navigationMode === activeMode,
    onPress: () => store.setState({ navigationMode }),
  }));
  if (!isCompact) {
    return items.map(({ isChecked, ...item }) => (
      <IconButton key={item.label} {...item} isSelected={isChecked} />
    ));
  }
  return (
    <Menu
      items={items}
      renderTrigger={openMenu => (
        <IconButton
          label={t('navigation.label')}
          icon={MODE_ICONS[activeMode]}
          onPress={openMenu}
        />
      )}
    />
  );
}
