import { getLevelElevation, type RecordReader, type View } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import { listSortedViews } from './listViewGroups';

/** Returns the first plan of the ground floor, which says more than that of a foundation below it. */
export function selectStartingPlan(records: RecordReader): View {
  const views = listSortedViews(records);
  const plans = views.flatMap(view => (view.kind === 'plan' ? view : []));
  return (
    findMinimumBy(plans, plan => Math.abs(getLevelElevation(records, plan.levelId))) ?? views[0]
  );
}
