import type { Command } from '#features/model/domain';
import { useErrorToast } from '#shared/ui';
import { useWorkspace } from './WorkspaceContext';

/** Returns a function that commits a command and shows its refusal in a toast. */
export function useCommandRunner(): (command: Command<unknown>) => void {
  const { editor } = useWorkspace();
  const showError = useErrorToast();
  return command => {
    const result = editor.runTransaction(command);
    if (!result.isSuccess) {
      showError(result.error);
    }
  };
}
