import type { Command, Document } from '#features/model/domain';
import type { Editor } from './Editor';

export type ContinuousEdit = (command: Command) => void;

/** Returns a function whose commands form one undo step, as long as no other edit comes between. */
export function createContinuousEdit(editor: Editor): ContinuousEdit {
  let editedDocument: Document | undefined;
  return command => {
    const { document } = editor.store.getState();
    editor.runTransaction(command, { shouldExtendLastStep: document === editedDocument });
    if (editor.store.getState().document !== document) {
      editedDocument = editor.store.getState().document;
    }
  };
}
