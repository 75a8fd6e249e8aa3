import { useStore } from 'zustand';
import { useWorkspace, useWorkspaceState } from './WorkspaceContext';

/** Returns how many elements and whole categories the open drawing hides. */
export function useHiddenCount(): number {
  const { editor } = useWorkspace();
  const viewId = useWorkspaceState(state => state.drawingViewId);
  return useStore(editor.store, () => {
    const view = editor.model.findRecord('views', viewId);
    return view ? view.hiddenElementIds.length + view.hiddenCategories.length : 0;
  });
}
