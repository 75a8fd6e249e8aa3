import { useStore } from 'zustand';
import { ProjectSessionGuard, useProjectSession } from '#features/projects';
import { ErrorBoundary, LengthUnitContext } from '#shared/ui';
import { WorkspaceLayout } from '../components/WorkspaceLayout';
import { useWorkspaceInstance } from '../hooks/useWorkspaceInstance';
import { WorkspaceContext } from '../hooks/WorkspaceContext';

/** The guard is outside the error boundary, so autosave continues after a render error. */
export function WorkspaceScreen(): React.JSX.Element {
  const { editor } = useProjectSession();
  const units = useStore(editor.store, () => editor.model.getProject().units);
  return (
    <LengthUnitContext value={units}>
      <ErrorBoundary>
        <WorkspaceRoot />
      </ErrorBoundary>
      <ProjectSessionGuard />
    </LengthUnitContext>
  );
}

function WorkspaceRoot(): React.JSX.Element {
  return (
    <WorkspaceContext value={useWorkspaceInstance()}>
      <WorkspaceLayout />
    </WorkspaceContext>
  );
}
