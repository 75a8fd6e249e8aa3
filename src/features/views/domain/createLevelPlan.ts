import type { Command, Id, PlanView, RecordReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import { createUniqueName } from '#shared/domain/naming';
import { createViewBase } from './createViewBase';
import { createPlanView, getDefaultViewRange } from './viewFactories';
import { findPlanNameSuffix, isPlanView } from './viewQueries';
import { getDefaultScale, listScales } from './viewScales';

/** Creates a plan or ceiling plan that is named after its level, at the scale of the others. */
export function createLevelPlan({
  levelId,
  kind,
}: Pick<PlanView, 'levelId' | 'kind'>): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const level = model.getRecord('levels', levelId);
    const suffix = kind === 'ceilingPlan' ? getCeilingPlanSuffix(model) : '';
    const name = createUniqueName(level.name + suffix, model.listRecords('views'));
    const viewRange = getDefaultViewRange(kind, model.getProject().units);
    const view = createPlanView({
      ...createViewBase(model, createId()),
      kind,
      name,
      levelId,
      viewRange,
      scale: getStoreyPlanScale(model),
    });
    putRecord('views', view);
    return view.id;
  };
}

/** A plan keeps its scale when the project's units change, and a new plan must not inherit that one. */
function getStoreyPlanScale(records: RecordReader): number {
  const defaultScale = getDefaultScale(records);
  const scales = listScales(records.getProject().units, defaultScale);
  const plan = records
    .listRecords('views')
    .filter(isPlanView)
    .find(view => view.name === records.getRecord('levels', view.levelId).name);
  return plan && scales.includes(plan.scale) ? plan.scale : defaultScale;
}

/** Returns the " ceiling" of "Level 1 ceiling", so that a new name is in the project's language. */
function getCeilingPlanSuffix(records: RecordReader): string {
  const suffixes = records
    .listRecords('views')
    .filter(isPlanView)
    .filter(view => view.kind === 'ceilingPlan')
    .flatMap(
      view => findPlanNameSuffix(view, records.getRecord('levels', view.levelId).name) ?? [],
    );
  return findMinimumBy(suffixes, suffix => suffix.length) ?? '';
}
