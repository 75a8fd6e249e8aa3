import { deleteRecords, findDeletionRefusal, listHostedIds } from '#features/editor/application';
import { listEditableIds } from '../select/selectionQueries';
import type { ToolHost } from '../ToolHost';

/** Asks first if more would be lost than the selection shows: hosted elements or a whole view. */
export function deleteSelection(host: ToolHost): void {
  const { editor, commitCommand, sendRequest } = host;
  const ids = listEditableIds(host);
  const hostedCount = listHostedIds(editor, ids).length;
  const hasHiddenLoss = hostedCount > 0 || ids.some(id => editor.model.findRecord('views', id));
  // A refusal, such as that of a pinned wall, is reported without asking first.
  if (hasHiddenLoss && !findDeletionRefusal(editor, ids)) {
    sendRequest({ type: 'confirmDelete', ids, hostedCount });
  } else {
    commitCommand(deleteRecords(ids));
  }
}
