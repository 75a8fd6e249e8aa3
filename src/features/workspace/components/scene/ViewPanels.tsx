import type { Id } from '#features/model/domain';
import { isCameraView } from '#features/views/domain';
import { getPanelViewId } from '../../application';
import { useLiveModel, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { SectionBoxPanel } from './SectionBoxPanel';
import { SunPanel } from './SunPanel';

export function ViewPanels(): React.ReactNode {
  const viewId = useWorkspaceState(getPanelViewId);
  return viewId !== undefined && <OpenPanel viewId={viewId} />;
}

function OpenPanel({ viewId }: { viewId: Id }): React.ReactNode {
  const view = useLiveModel().getRecord('views', viewId);
  const isSectionBoxPanel = useWorkspaceState(state => state.viewPanel === 'sectionBox');
  if (!isSectionBoxPanel) {
    return <SunPanel view={view} />;
  }
  return isCameraView(view) && view.sectionBox && <SectionBoxPanel viewId={viewId} />;
}
