import { useStore } from 'zustand';
import { listViewGroups, type ViewGroup } from '../domain';
import { useWorkspace } from './WorkspaceContext';

/** Renders the caller again when a view or a level changes, but not after other edits. */
export function useViewGroups(): ViewGroup[] {
  const { editor } = useWorkspace();
  useStore(editor.store, state => state.document.views);
  useStore(editor.store, state => state.document.levels);
  return listViewGroups(editor.model);
}
