import type { Editor } from '#features/editor/application';
import { listLevels, type Id } from '#features/model/domain';
import { fitSectionBox } from '#features/views/application';
import { getCameraView, isPlanView } from '#features/views/domain';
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

/** Limits the 3D view `viewId` to the level of the open plan, or else to the lowest level. */
export function fitSectionBoxToLevel(store: WorkspaceStore, editor: Editor, viewId: Id): void {
  const drawingView = editor.model.getRecord('views', store.getState().drawingViewId);
  const levelId = isPlanView(drawingView) ? drawingView.levelId : listLevels(editor.model)[0].id;
  editor.runTransaction(fitSectionBox(viewId, [levelId]));
}

/** Also clears the selection, whose highlight would cover the cut layers. */
export function fitSectionBoxToSelection(editor: Editor, viewId: Id): void {
  editor.runTransaction(fitSectionBox(viewId, editor.store.getState().selectedIds));
  editor.setSelection([]);
}
