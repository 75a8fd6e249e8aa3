import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import { listElementTypes, type ElementType, type Id } from '#features/model/domain';
import { showToast } from '#shared/ui';
import { deleteType, duplicateType } from '../application';

export interface TypeEditorOptions {
  editor: Editor;
  type: ElementType;
  /** Called with a new duplicate, and with the replacement of a type before it is deleted. */
  onSelectType: (typeId: Id) => void;
  onClose: () => void;
}

interface TypeEditorModel {
  duplicateEditedType(): void;
  deleteEditedType(): void;
}

export function useTypeEditor({
  editor,
  type,
  onSelectType,
  onClose,
}: TypeEditorOptions): TypeEditorModel {
  const { findRefusal, runCommand } = useCommandRunner(editor);
  return {
    duplicateEditedType: () => {
      runCommand(duplicateType(type.id), onSelectType);
    },
    deleteEditedType: () => {
      const refusal = findRefusal(deleteType(type.id));
      if (refusal !== undefined) {
        showToast(refusal, 'error');
        return;
      }
      const [replacement] = listElementTypes(editor.model, type.category).filter(
        ({ id }) => id !== type.id,
      );
      onSelectType(replacement.id);
      onClose();
      runCommand(deleteType(type.id));
    },
  };
}
