import { useStore } from 'zustand';
import { findControllingTemplate } from '#features/views/domain';
import { getActiveViewId } from '../application';
import { useWorkspace, useWorkspaceState } from './WorkspaceContext';

/** Returns how many elements and whole categories the active view hides, apart from its template. */
export function useHiddenCount(): number {
  const { editor } = useWorkspace();
  const viewId = useWorkspaceState(getActiveViewId);
  return useStore(editor.store, () => {
    const view = editor.model.findRecord('views', viewId);
    if (!view) {
      return 0;
    }
    const isControlled = findControllingTemplate(editor.model, view, 'hiddenCategories');
    return view.hiddenElementIds.length + (isControlled ? 0 : view.hiddenCategories.length);
  });
}
