import type { Category, Command, Id } from '#features/model/domain';
import { applyViewTemplate, findViewTemplate } from '../domain';

/** Ids of records other than elements and underlays are ignored, so a whole selection can be passed. */
export function hideElements({
  viewId,
  elementIds,
}: {
  viewId: Id;
  elementIds: readonly Id[];
}): Command {
  return ({ model, putRecord }) => {
    const view = model.getRecord('views', viewId);
    const addedIds = elementIds.filter(
      id => model.findRecord('elements', id) ?? model.findRecord('imports', id),
    );
    const hiddenElementIds = Array.from(new Set([...view.hiddenElementIds, ...addedIds]));
    putRecord('views', { ...view, hiddenElementIds });
  };
}

export function hideCategories({
  viewId,
  categories,
}: {
  viewId: Id;
  categories: readonly Category[];
}): Command {
  return ({ model, putRecord }) => {
    const view = model.getRecord('views', viewId);
    const hiddenCategories = Array.from(new Set([...view.hiddenCategories, ...categories]));
    putRecord('views', { ...view, hiddenCategories });
  };
}

/** The categories that the view's template hides stay hidden. */
export function unhideAll(viewId: Id): Command {
  return ({ model, putRecord }) => {
    const view = {
      ...model.getRecord('views', viewId),
      hiddenElementIds: [],
      hiddenCategories: [],
    };
    putRecord('views', applyViewTemplate(view, findViewTemplate(model, view)));
  };
}
