import type { PlanView, Transaction, View } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';
import { isPlanView, listViewsOfKind } from '../viewQueries';

export function updateViewFromDependencies(view: View, transaction: Transaction): void {
  const { model } = transaction;
  if (isPlanView(view) && !model.findRecord('levels', view.levelId)) {
    transaction.deleteRecord(view.id);
    return;
  }
  const hiddenElementIds = view.hiddenElementIds.filter(id => model.findRecord('elements', id));
  if (hiddenElementIds.length < view.hiddenElementIds.length) {
    transaction.putRecord('views', { ...view, hiddenElementIds });
  }
  if (isPlanView(view)) {
    transaction.updateRecord('views', view, draft => {
      draft.name = getUpdatedPlanName(view, transaction);
      if (view.underlayLevelId && !model.findRecord('levels', view.underlayLevelId)) {
        draft.underlayLevelId = null;
      }
    });
  }
}

/** A plan follows the renaming of its level if its name starts with the level's whole name. */
function getUpdatedPlanName(view: PlanView, { model, previous }: Transaction): string {
  const levelName = model.getRecord('levels', view.levelId).name;
  const previousLevelName = previous.findRecord('levels', view.levelId)?.name ?? levelName;
  const isRenamed = previous.findRecord('views', view.id)?.name !== view.name;
  if (
    levelName === previousLevelName ||
    isRenamed ||
    !`${view.name} `.startsWith(`${previousLevelName} `)
  ) {
    return view.name;
  }
  const otherViews = listViewsOfKind(model, view.kind).filter(({ id }) => id !== view.id);
  return createUniqueName(levelName + view.name.slice(previousLevelName.length), otherViews);
}
