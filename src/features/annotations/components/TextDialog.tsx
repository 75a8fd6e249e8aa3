import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { AnnotationOf } from '#features/model/domain';
import { Dialog, DialogActions, TextField } from '#shared/ui';
import { createAnnotations } from '../application';

interface TextDialogProps {
  editor: Editor;
  draft: AnnotationOf<'text'>;
  onClose: () => void;
}

/** Asks for the words of a new text. Only Cancel discards them, so a stray tap loses nothing. */
export function TextDialog({ editor, draft, onClose }: TextDialogProps): React.JSX.Element {
  const { t } = useTranslation('annotations');
  const { runCommand } = useCommandRunner(editor);
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  function placeText(): void {
    if (isEmpty) {
      onClose();
    } else {
      runCommand(createAnnotations([{ ...draft, text: text.trimEnd() }]), onClose);
    }
  }

  return (
    <Dialog
      title={t('new.text')}
      onClose={placeText}
      actions={
        <DialogActions
          label={t('textDialog.place')}
          isDisabled={isEmpty}
          onPress={placeText}
          onCancel={onClose}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        label={t('parameters.text')}
        value={text}
        onChangeText={setText}
      />
    </Dialog>
  );
}
