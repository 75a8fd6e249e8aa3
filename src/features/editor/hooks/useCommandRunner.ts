import type { Editor } from '#features/editor/application';
import type { Command } from '#features/model/domain';
import { useErrorToast, useErrorTranslator } from '#shared/ui';

/** A large edit continues after the call, so whatever depends on its commit belongs in `onCommit`. */
export interface CommandRunner {
  /** Returns the message of a refusal, for a field to show beside itself. */
  commitField(command: Command<unknown>, onCommit?: () => void): string | undefined;
  /** Returns the message with which `command` would be refused, and changes nothing. */
  findRefusal(command: Command<unknown>): string | undefined;
  /** Shows a refusal as a toast. */
  runCommand<Value>(command: Command<Value>, onCommit?: (value: Value) => void): void;
}

export function useCommandRunner(editor: Editor): CommandRunner {
  const translateError = useErrorTranslator();
  const showError = useErrorToast();

  return {
    commitField: (command, onCommit) => {
      const refusal = editor.startTransaction(command, { onCommit });
      return refusal && translateError(refusal);
    },
    findRefusal: command => {
      const result = editor.previewTransaction(command, () => undefined);
      return result.isSuccess ? undefined : translateError(result.error);
    },
    runCommand: (command, onCommit) => {
      const refusal = editor.startTransaction(command, { onCommit: value => onCommit?.(value) });
      if (refusal) {
        showError(refusal);
      }
    },
  };
}
