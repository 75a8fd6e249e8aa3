import { AppText } from '../content';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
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
  function confirmAction(): void {
    onClose();
    runAfterOverlayCloses(onConfirm);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <DialogActions
          variant="destructive"
          label={confirmLabel}
          onPress={confirmAction}
          onCancel={onClose}
        />
      }
    >
      <AppText tone="mutedForeground">{message}</AppText>
    </Dialog>
  );
}
