import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../overlays/toasts';
import { registerPendingEdit } from './pendingEdit';
import { TextField, type TextFieldProps } from './TextField';

interface BufferedTextFieldProps extends Omit<TextFieldProps, 'onChangeText'> {
  value: string;
  /** Returns an error message if it refuses `text`, which then stays in the field. */
  onCommit: (text: string) => string | undefined;
}

/** Commits an edit on blur, on removal and before a button's action. Focus alone commits nothing. */
export function BufferedTextField({
  value,
  onCommit,
  ...fieldProps
}: BufferedTextFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [edit, setEdit] = useState<{ text: string; baseValue: string; errorMessage?: string }>();
  const activeEdit = edit?.baseValue === value ? edit : undefined;

  /** Returns the error message of a refused edit. */
  function commitEdit(): string | undefined {
    if (!activeEdit || activeEdit.errorMessage !== undefined) {
      return activeEdit?.errorMessage;
    }
    const errorMessage = activeEdit.text === value ? undefined : onCommit(activeEdit.text);
    setEdit(errorMessage === undefined ? undefined : { ...activeEdit, errorMessage });
    return errorMessage;
  }

  useEffect(() => activeEdit && registerPendingEdit(commitEdit));

  const commitOnUnmount = useEffectEvent(() => {
    const errorMessage = commitEdit();
    if (errorMessage !== undefined) {
      showToast(t('errors.notApplied', { label: fieldProps.label, errorMessage }), 'error');
    }
  });
  useEffect(() => () => commitOnUnmount(), []);

  return (
    <TextField
      selectTextOnFocus
      value={activeEdit?.text ?? value}
      errorMessage={activeEdit?.errorMessage}
      onChangeText={text => setEdit({ text, baseValue: value })}
      onBlur={commitEdit}
      {...fieldProps}
    />
  );
}
