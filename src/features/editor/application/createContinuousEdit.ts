import type { Command } from '#features/model/domain';
import type { Editor } from './Editor';

export type ContinuousEdit = (command: Command) => void;

/** Returns a function whose commands form one undo step, unless another undoable edit comes between. */
export function createContinuousEdit(editor: Editor): ContinuousEdit {
  let editedVersion: number | undefined;
  return command => {
    const version = editor.getHistoryVersion();
    editor.runTransaction(command, { shouldExtendLastStep: version === editedVersion });
    if (editor.getHistoryVersion() !== version) {
      editedVersion = editor.getHistoryVersion();
    }
  };
}
