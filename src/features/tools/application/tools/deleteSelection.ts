import { deleteRecords, listHostedIds } from '#features/editor/application';
import { listEditableIds } from '../select/selectionQueries';
import type { ToolHost } from '../ToolHost';

/** Asks first if more would be lost than the selection shows: hosted elements or a whole view. */
export function deleteSelection(host: ToolHost): void {
  const { editor, commitCommand, sendRequest } = host;
  const ids = listEditableIds(host);
  const hostedCount = listHostedIds(editor, ids).length;
  if (hostedCount > 0 || ids.some(id => editor.model.findRecord('views', id))) {
    sendRequest({ type: 'confirmDelete', ids, hostedCount });
  } else {
    commitCommand(deleteRecords(ids));
  }
}
