import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Dialog } from '#shared/ui';
import { useCaptureSession } from '../hooks/useCaptureSession';
import { ScanStep, type ScanStepProps } from './ScanStep';

interface RoomScanDialogProps extends Omit<ScanStepProps, 'session'> {
  onClose: () => void;
}

/** Captures and reviews a scan. The caller lets the user position it after `onPlace`. */
export function RoomScanDialog({ onClose, ...stepProps }: RoomScanDialogProps): React.JSX.Element {
  const { t } = useTranslation('roomScan');
  const session = useCaptureSession(stepProps.scanner);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <Dialog
      isWide
      isFullSize
      title={t('title')}
      onClose={() => (session.hasUnsavedResult() ? setIsConfirmingClose(true) : onClose())}
    >
      <ScanStep session={session} {...stepProps} />
      {isConfirmingClose && (
        <ConfirmDialog
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          onConfirm={onClose}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </Dialog>
  );
}
