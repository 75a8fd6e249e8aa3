import type { Editor, TransactionResult } from '#features/editor/application';
import type { Command } from '#features/model/domain';
import { useErrorToast, useErrorTranslator } from '#shared/ui';

export interface CommandRunner {
  /** Returns the message of a refusal, for a field to show beside itself. */
  commitField(command: Command<unknown>): string | undefined;
  /** Returns the message with which `command` would be refused, and changes nothing. */
  findRefusal(command: Command<unknown>): string | undefined;
  /** Shows a refusal as a toast. */
  runCommand<Value>(command: Command<Value>): TransactionResult<Value>;
}

export function useCommandRunner(editor: Editor): CommandRunner {
  const translateError = useErrorTranslator();
  const showError = useErrorToast();

  function getMessage(result: TransactionResult<unknown>): string | undefined {
    return result.isSuccess ? undefined : translateError(result.error);
  }

  return {
    commitField: command => getMessage(editor.runTransaction(command)),
    findRefusal: command => getMessage(editor.previewTransaction(command, () => undefined)),
    runCommand: command => {
      const result = editor.runTransaction(command);
      if (!result.isSuccess) {
        showError(result.error);
      }
      return result;
    },
  };
}
