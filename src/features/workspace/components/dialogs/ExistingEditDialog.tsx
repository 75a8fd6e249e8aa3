import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { replaceExistingElements, type ExistingElementEdit } from '#features/editor/application';
import { AppText, Button, Dialog, useErrorToast } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';

interface ExistingEditDialogProps {
  edit: ExistingElementEdit;
  onClose: () => void;
}

/** Asks whether the last edit is new work or corrects an earlier phase. Closing it undoes the edit. */
export function ExistingEditDialog({
  edit,
  onClose,
}: ExistingEditDialogProps): React.JSX.Element | null {
  const { t } = useTranslation('phases');
  const { editor } = useWorkspace();
  const showError = useErrorToast();
  // A tap on Undo first commits the field that is being typed in, and then undoes that edit.
  const isCurrent = useStore(editor.store, ({ document }) =>
    edit.recordChanges.every(({ table, id, after }) => document[table].get(id) === after),
  );
  useEffect(() => {
    if (!isCurrent) {
      onClose();
    }
  }, [isCurrent, onClose]);
  if (!isCurrent) {
    return null;
  }

  function cancelEdit(): void {
    onClose();
    editor.undo();
  }

  function replaceElements(): void {
    onClose();
    const refusal = editor.startTransaction(replaceExistingElements(edit), {
      shouldExtendLastStep: true,
      onCommit: ids => editor.setSelection(ids),
    });
    if (refusal) {
      editor.undo();
      showError(refusal);
    }
  }

  const { phaseCreatedId } = editor.model.getRecord('elements', edit.elementIds[0]);
  const names = {
    earlierPhase: editor.model.getRecord('phases', phaseCreatedId).name,
    phase: editor.model.getRecord('phases', edit.phaseId).name,
  };
  return (
    <Dialog
      title={t('existingEdit.title')}
      onClose={cancelEdit}
      actions={
        <>
          <Button label={t('existingEdit.correct')} onPress={onClose} />
          <Button variant="primary" label={t('existingEdit.replace')} onPress={replaceElements} />
        </>
      }
    >
      <AppText tone="mutedForeground">{t('existingEdit.replaceMessage', names)}</AppText>
      <AppText tone="mutedForeground">{t('existingEdit.correctMessage', names)}</AppText>
    </Dialog>
  );
}
