import { useTranslation } from 'react-i18next';
import { AppText } from '../content';
import { Button } from '../controls';
import { Dialog } from './Dialog';
import { runAfterOverlayCloses } from './overlayQueue';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): React.JSX.Element {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    runAfterOverlayCloses(onConfirm);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={t('actions.cancel')} onPress={onClose} />
          <Button variant="destructive" label={confirmLabel} onPress={confirmAction} />
        </>
      }
    >
      <AppText tone="mutedForeground">{message}</AppText>
    </Dialog>
  );
}
