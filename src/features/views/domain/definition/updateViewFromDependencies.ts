import type { PlanView, Transaction, View } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';
import { findPlanNameSuffix, isPlanView } from '../viewQueries';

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

function getUpdatedPlanName(view: PlanView, { model, previous }: Transaction): string {
  const levelName = model.getRecord('levels', view.levelId).name;
  const previousLevelName = previous.findRecord('levels', view.levelId)?.name ?? levelName;
  const suffix = findPlanNameSuffix(view, previousLevelName);
  const isAlreadyRenamed = previous.findRecord('views', view.id)?.name !== view.name;
  if (levelName === previousLevelName || suffix === undefined || isAlreadyRenamed) {
    return view.name;
  }
  const otherViews = model.listRecords('views').filter(({ id }) => id !== view.id);
  return createUniqueName(levelName + suffix, otherViews);
}
