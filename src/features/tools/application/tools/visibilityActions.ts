import { getRepresentedCategory } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { hideCategories, hideElements, unhideAll } from '#features/views/application';
import type { ToolHost } from '../ToolHost';

export function hideSelection(host: ToolHost): void {
  const { editor, commitCommand } = host;
  commitCommand(
    hideElements({
      viewId: getActiveViewId(host),
      elementIds: editor.store.getState().selectedIds,
    }),
  );
  editor.setSelection([]);
}

export function hideSelectedCategories(host: ToolHost): void {
  const { editor, commitCommand } = host;
  const { selectedIds } = editor.store.getState();
  const categories = selectedIds
    .flatMap(id => editor.model.findRecord('elements', id) ?? [])
    .map(getRepresentedCategory);
  commitCommand(hideCategories({ viewId: getActiveViewId(host), categories }));
  editor.setSelection([]);
}

export function showHiddenElements(host: ToolHost): void {
  host.commitCommand(unhideAll(getActiveViewId(host)));
}

function getActiveViewId(host: ToolHost): Id {
  return host.getEnvironment().activeViewId ?? host.view.getView().id;
}
