import type { Id } from '#features/model/domain';
import { findUnderlay, getUnderlayCorners, isOnViewLevel } from '#features/underlays/domain';
import { calculateBounds2 } from '#shared/domain/geometry';
import { openView } from '../application';
import { listSortedViews } from '../domain';
import type { Workspace } from './WorkspaceContext';

/** Selects an underlay, and fits a plan of its level to it: the open one if possible. */
export function showUnderlay(workspace: Workspace, underlayId: Id): void {
  const { editor, tools, store, canvasRef } = workspace;
  const { model } = editor;
  const underlay = findUnderlay(model, underlayId);
  if (!underlay) {
    return;
  }
  const openedView = model.getRecord('views', store.getState().drawingViewId);
  const plan = [openedView, ...listSortedViews(model)].find(view => isOnViewLevel(underlay, view));
  if (plan) {
    openView(store, model, plan.id);
    canvasRef.current?.zoomToBounds(plan.id, calculateBounds2(getUnderlayCorners(underlay)));
  }
  tools.activateTool('select');
  editor.setSelection([underlayId]);
}
