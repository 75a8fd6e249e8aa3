import { useStore } from 'zustand';
import type { PageKind, PageSummary } from '../components/pages/PageKind';
import { PAGE_KINDS } from '../components/pages/pageKinds';
import { useWorkspace, useWorkspaceState } from './WorkspaceContext';

export interface Page extends PageSummary {
  readonly pageKind: PageKind;
}

/** Renders the caller again when a schedule or a sheet changes, but not after other edits. */
export function usePageGroups(): { pageKind: PageKind; pages: Page[] }[] {
  const { editor } = useWorkspace();
  useStore(editor.store, state => state.document.schedules);
  useStore(editor.store, state => state.document.sheets);
  return PAGE_KINDS.map(pageKind => ({
    pageKind,
    pages: pageKind.listPages(editor.model).map(page => ({ ...page, pageKind })),
  }));
}

export function useOpenPage(): Page | undefined {
  const pageId = useWorkspaceState(state => state.pageId);
  return usePageGroups()
    .flatMap(group => group.pages)
    .find(page => page.id === pageId);
}
