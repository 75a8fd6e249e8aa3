import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { useLocale } from '#features/settings';
import { Dialog, DialogActions, FieldRow, TextField } from '#shared/ui';
import { createSheet, createSheetInput, type SheetInput } from '../application';
import { SheetFormatFields } from './SheetFormatFields';

interface NewSheetDialogProps {
  editor: Editor;
  onCreated: (sheetId: Id) => void;
  onClose: () => void;
}

export function NewSheetDialog({
  editor,
  onCreated,
  onClose,
}: NewSheetDialogProps): React.JSX.Element {
  const { t } = useTranslation('sheets');
  const locale = useLocale();
  const { findRefusal, runCommand } = useCommandRunner(editor);
  const [input, setInput] = useState(() =>
    createSheetInput(editor.model, {
      name: '',
      date: new Intl.DateTimeFormat(locale).format(new Date()),
    }),
  );
  const [numberError, setNumberError] = useState<string>();

  function updateInput(changes: Partial<SheetInput>): void {
    setInput({ ...input, ...changes });
    setNumberError(undefined);
  }

  function submitInput(): void {
    const command = createSheet({ ...input, name: input.name.trim() || t('defaultName') });
    const refusal = findRefusal(command);
    setNumberError(refusal);
    if (refusal === undefined) {
      runCommand(command, onCreated);
    }
  }

  return (
    <Dialog
      title={t('add')}
      onClose={onClose}
      actions={<DialogActions label={t('create')} onPress={submitInput} onCancel={onClose} />}
    >
      <View className="gap-2">
        <FieldRow label={t('fields.number')}>
          <TextField
            label={t('fields.number')}
            value={input.number}
            errorMessage={numberError}
            onChangeText={number => updateInput({ number })}
          />
        </FieldRow>
        <FieldRow label={t('fields.title')}>
          <TextField
            label={t('fields.title')}
            placeholder={t('defaultName')}
            value={input.name}
            onChangeText={name => updateInput({ name })}
          />
        </FieldRow>
      </View>
      <SheetFormatFields format={input} onChange={updateInput} />
    </Dialog>
  );
}
