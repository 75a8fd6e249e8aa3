import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { fitSectionBox } from '#features/views/application';
import { getCameraView } from '#features/views/domain';
import { openView, type WorkspaceStore } from './workspaceStore';

/** Shows the box's handles in the 3D view. An existing box is refitted only to a selection. */
export function editSectionBox(store: WorkspaceStore, editor: Editor): void {
  const { sceneViewId } = store.getState();
  if (!sceneViewId) {
    return;
  }
  const hasSelection = editor.store.getState().selectedIds.length > 0;
  if (hasSelection || !getCameraView(editor.model, sceneViewId).sectionBox) {
    fitSectionBoxToSelection(editor, sceneViewId);
  }
  openView(store, editor.model, sceneViewId);
  store.setState({ viewPanel: 'sectionBox' });
}

/** Also clears the selection, whose highlight would cover the cut layers. */
export function fitSectionBoxToSelection(editor: Editor, viewId: Id): void {
  editor.runTransaction(fitSectionBox(viewId, editor.store.getState().selectedIds));
  editor.setSelection([]);
}
