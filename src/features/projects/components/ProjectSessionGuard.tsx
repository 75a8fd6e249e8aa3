import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '#shared/ui';
import { useProjectSession } from '../hooks/ProjectsContext';
import { useAutosave } from '../hooks/useAutosave';
import { useSaveBeforeLeaving } from '../hooks/useSaveBeforeLeaving';
import { RecoveryNotice } from './RecoveryNotice';
import { SaveFailedDialog } from './SaveFailedDialog';

interface ProjectSessionGuardProps {
  /** A sketch is not part of the document, so saving does not keep it. */
  hasUnfinishedSketch?: boolean;
}

/** Autosaves the open project, and keeps its screen from being left with unsaved edits. */
export function ProjectSessionGuard({
  hasUnfinishedSketch = false,
}: ProjectSessionGuardProps): React.JSX.Element {
  const { t } = useTranslation('files');
  const session = useProjectSession();
  useAutosave(session);
  const blockedNavigation = useSaveBeforeLeaving(session, hasUnfinishedSketch);
  return (
    <>
      <RecoveryNotice />
      {blockedNavigation?.cause === 'unfinishedSketch' && (
        <ConfirmDialog
          title={t('unfinishedSketch.title')}
          message={t('unfinishedSketch.message')}
          confirmLabel={t('unfinishedSketch.confirm')}
          onConfirm={blockedNavigation.resume}
          onClose={blockedNavigation.cancel}
        />
      )}
      {blockedNavigation?.cause === 'failedSave' && (
        <SaveFailedDialog
          canDiscard
          onResolved={blockedNavigation.resume}
          onClose={blockedNavigation.cancel}
        />
      )}
    </>
  );
}
