import isEqual from 'fast-deep-equal';
import type { Id, PlanView, RecordReader, Transaction, View } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';
import { findPlanNameSuffix, isPlanView } from '../viewQueries';
import { applyViewTemplate, findViewTemplate } from './viewTemplates';

export function updateViewFromDependencies(view: View, transaction: Transaction): void {
  const { model } = transaction;
  if (isPlanView(view) && !model.findRecord('levels', view.levelId)) {
    transaction.deleteRecord(view.id);
    return;
  }
  const updatedView = applyViewTemplate(
    removeDeletedIds(view, model),
    findViewTemplate(model, view),
  );
  if (!isEqual(updatedView, view)) {
    transaction.putRecord('views', updatedView);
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

function removeDeletedIds({ editedOptionId, ...view }: View, records: RecordReader): View {
  const isPresent = (id: Id): boolean => records.locateRecord(id) !== undefined;
  return {
    ...view,
    ...(editedOptionId && isPresent(editedOptionId) ? { editedOptionId } : {}),
    designOptionIds: view.designOptionIds.filter(isPresent),
    filterIds: view.filterIds.filter(isPresent),
    hiddenElementIds: view.hiddenElementIds.filter(isPresent),
  };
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
