import { deleteRecords, listHostedIds } from '#features/editor/application';
import type { ToolHost } from '../ToolHost';

/** Asks first if more would be lost than the selection shows: hosted elements or a whole view. */
export function deleteSelection({ editor, view, commitCommand, sendRequest }: ToolHost): void {
  // The crop box of the open view selects that view.
  const ids = editor.store.getState().selectedIds.filter(id => id !== view.getView().id);
  const hostedCount = listHostedIds(editor, ids).length;
  if (hostedCount > 0 || ids.some(id => editor.model.findRecord('views', id))) {
    sendRequest({ type: 'confirmDelete', ids, hostedCount });
  } else {
    commitCommand(deleteRecords(ids));
  }
}
