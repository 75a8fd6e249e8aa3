import { hideCategories, hideElements, unhideAll } from '#features/views/application';
import type { ToolHost } from '../ToolHost';

export function hideSelection({ editor, view, commitCommand }: ToolHost): void {
  commitCommand(
    hideElements({ viewId: view.getView().id, elementIds: editor.store.getState().selectedIds }),
  );
  editor.setSelection([]);
}

export function hideSelectedCategories({ editor, view, commitCommand }: ToolHost): void {
  const { selectedIds } = editor.store.getState();
  const categories = selectedIds.flatMap(
    id => editor.model.findRecord('elements', id)?.category ?? [],
  );
  commitCommand(hideCategories({ viewId: view.getView().id, categories }));
  editor.setSelection([]);
}

export function showHiddenElements({ view, commitCommand }: ToolHost): void {
  commitCommand(unhideAll(view.getView().id));
}
