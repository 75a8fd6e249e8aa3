import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '#shared/ui';
import { LAYOUT_MODES } from '../../application';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';

export function LayoutModeControl(): React.JSX.Element | null {
  const { t } = useTranslation('workspace');
  const { store } = useWorkspace();
  const layoutMode = useWorkspaceState(state => state.layoutMode);
  const hasSceneView = useWorkspaceState(state => state.sceneViewId !== undefined);
  const isPageOpen = useWorkspaceState(state => state.pageId !== undefined);
  return hasSceneView && !isPageOpen ? (
    <SegmentedControl
      label={t('layout')}
      choices={LAYOUT_MODES.map(value => ({ value, label: t(`layoutModes.${value}`) }))}
      value={layoutMode}
      onChange={value => store.setState({ layoutMode: value })}
    />
  ) : null;
}
