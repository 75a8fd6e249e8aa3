import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../controls';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
import { runAfterOverlayCloses } from './overlayQueue';

export const MAXIMUM_NAME_LENGTH = 120;

interface NameDialogProps {
  title: string;
  initialName: string;
  /** Called after `onClose`, with a trimmed name that is not empty. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({
  title,
  initialName,
  onSubmit,
  onClose,
}: NameDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const name = text.trim();

  function submitName(): void {
    if (name !== '') {
      onClose();
      runAfterOverlayCloses(() => onSubmit(name));
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <DialogActions
          label={t('actions.save')}
          isDisabled={name === ''}
          onPress={submitName}
          onCancel={onClose}
        />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('name')}
        maxLength={MAXIMUM_NAME_LENGTH}
        value={text}
        errorMessage={name === '' ? t('errors.emptyName') : undefined}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
