import { useProjectSession } from '../hooks/ProjectsContext';
import { useAutosave } from '../hooks/useAutosave';
import { useRecoveryNotice } from '../hooks/useRecoveryNotice';
import { useSaveBeforeLeaving } from '../hooks/useSaveBeforeLeaving';
import { SaveFailedDialog } from './SaveFailedDialog';

/** Autosaves the open project, and keeps its screen from being left with unsaved edits. */
export function ProjectSessionGuard(): React.JSX.Element | undefined {
  const session = useProjectSession();
  useAutosave(session);
  useRecoveryNotice(session);
  const blockedNavigation = useSaveBeforeLeaving(session);
  return (
    blockedNavigation && (
      <SaveFailedDialog
        canDiscard
        onResolved={blockedNavigation.resume}
        onClose={blockedNavigation.cancel}
      />
    )
  );
}
