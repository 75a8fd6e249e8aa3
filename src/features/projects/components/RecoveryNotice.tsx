import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Dialog, runAfterOverlayCloses, showToast } from '#shared/ui';
import { useProjectSession } from '../hooks/ProjectsContext';

/** Tells the user once what became of the edits that an earlier session did not save. */
export function RecoveryNotice(): React.JSX.Element | null {
  const { t, i18n } = useTranslation('files');
  const { recoveryOutcome, recoveredCopyName } = useProjectSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const translate = i18n.t;

  useEffect(() => {
    // The progress dialog of the opening can still be on screen.
    if (recoveryOutcome === 'restored') {
      runAfterOverlayCloses(() => showToast(translate('files:recovery.restored')));
    } else if (recoveryOutcome) {
      runAfterOverlayCloses(() => setIsDialogOpen(true));
    }
  }, [recoveryOutcome, translate]);

  if (!isDialogOpen) {
    return null;
  }
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <Dialog
      title={t('recovery.title')}
      onClose={closeDialog}
      actions={<Button variant="primary" label={t('recovery.continue')} onPress={closeDialog} />}
    >
      <AppText tone="mutedForeground">
        {t(`recovery.${recoveryOutcome}`, { name: recoveredCopyName })}
      </AppText>
    </Dialog>
  );
}
