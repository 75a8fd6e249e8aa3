import type { Command, Id, PlanView } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';
import { createViewBase } from './createViewBase';
import { createPlanView } from './viewFactories';
import { listViewsOfKind } from './viewQueries';

/** Creates a plan or ceiling plan that has the name of its level. */
export function createLevelPlan({
  levelId,
  kind,
}: Pick<PlanView, 'levelId' | 'kind'>): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const level = model.getRecord('levels', levelId);
    const name = createUniqueName(level.name, listViewsOfKind(model, kind));
    const view = createPlanView({ ...createViewBase(model, createId()), kind, name, levelId });
    putRecord('views', view);
    return view.id;
  };
}
