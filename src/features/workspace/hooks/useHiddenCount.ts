import { useStore } from 'zustand';
import { getActiveViewId } from '../application';
import { useWorkspace, useWorkspaceState } from './WorkspaceContext';

/** Returns how many elements and whole categories the active view hides. */
export function useHiddenCount(): number {
  const { editor } = useWorkspace();
  const viewId = useWorkspaceState(getActiveViewId);
  return useStore(editor.store, () => {
    const view = editor.model.findRecord('views', viewId);
    return view ? view.hiddenElementIds.length + view.hiddenCategories.length : 0;
  });
}
