import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  listApplicableActionIds,
  listEditableEntries,
  type ActionId,
  type ToolId,
} from '#features/tools/domain';
import { isPlanView } from '#features/views/domain';
import { useWorkspace, useWorkspaceState } from './WorkspaceContext';

/** Returns the tools and actions that apply to the selection, in the order of its menu. */
export function useApplicableActionIds(): (ToolId | ActionId)[] {
  const { editor } = useWorkspace();
  const viewId = useWorkspaceState(state => state.drawingViewId);
  const view = editor.model.findRecord('views', viewId);
  return useStore(
    editor.store,
    useShallow(({ selectedIds }) =>
      listApplicableActionIds(
        listEditableEntries(editor.model, selectedIds, viewId),
        view && isPlanView(view),
      ),
    ),
  );
}
