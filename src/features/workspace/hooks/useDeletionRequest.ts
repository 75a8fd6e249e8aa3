import { findDeletionRefusal } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { useErrorToast } from '#shared/ui';
import { useWorkspace } from './WorkspaceContext';

/** Returns a function that asks to confirm a deletion, or says why it would be refused. */
export function useDeletionRequest(): (id: Id) => void {
  const { editor, store } = useWorkspace();
  const showError = useErrorToast();
  return id => {
    const refusal = findDeletionRefusal(editor, [id]);
    if (refusal) {
      showError(refusal);
    } else {
      store.setState({ dialog: { type: 'confirmDelete', ids: [id], hostedCount: 0 } });
    }
  };
}
