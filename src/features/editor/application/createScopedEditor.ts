import { createBulkCommand, runCommandInSteps } from '#features/model/domain';
import type { Command, Scope } from '#features/model/domain';
import type { Editor } from './Editor';
import { findExistingElementEdit, type ExistingElementEdit } from './findExistingElementEdit';

/** Lets `command` find only the elements in `scope`, and create its own there. */
export function runInScope<Value>(scope: Scope, command: Command<Value>): Command<Value> {
  return createBulkCommand(transaction =>
    runCommandInSteps(command, { ...transaction, model: transaction.model.selectScope(scope) }),
  );
}

/**
 * Returns a facade of `editor` whose model and commands have the scope that is current at each use.
 * `onExistingEdit` is called after `startTransaction` has committed such an edit.
 */
export function createScopedEditor(
  editor: Editor,
  getScope: () => Scope,
  onExistingEdit?: (edit: ExistingElementEdit) => void,
): Editor {
  const scopedEditor: Editor = {
    ...editor,
    runTransaction: (command, options) =>
      editor.runTransaction(runInScope(getScope(), command), options),
    startTransaction: (command, options) => {
      const scope = getScope();
      return editor.startTransaction(runInScope(scope, command), {
        ...options,
        onCommit: (value, changes) => {
          options?.onCommit?.(value, changes);
          const edit = scope.phaseId && findExistingElementEdit(editor, scope.phaseId, changes);
          if (edit) {
            onExistingEdit?.(edit);
          }
        },
      });
    },
    previewTransaction: (command, readPreview) =>
      editor.previewTransaction(runInScope(getScope(), command), readPreview),
  };
  // A getter in the literal would be evaluated once, by Babel's transform of the spread.
  return Object.defineProperty(scopedEditor, 'model', {
    get: () => editor.model.selectScope(getScope()),
  });
}
