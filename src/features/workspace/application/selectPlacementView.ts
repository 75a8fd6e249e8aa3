import type { LibraryCategory } from '#features/families/domain';
import type { RecordReader, View } from '#features/model/domain';
import { listToolEntries } from '#features/tools/application';
import { isPlanView } from '#features/views/domain';
import { listSortedViews } from '../domain';

/** Returns a view in which an element can be placed and then shows, preferably `currentView`. */
export function selectPlacementView(
  records: RecordReader,
  currentView: View,
  category: LibraryCategory,
  isOnCeiling: boolean,
): View {
  const kind = isOnCeiling ? 'ceilingPlan' : 'plan';
  const hasTool = listToolEntries(currentView.kind).some(({ id }) => id === category);
  if (currentView.kind === kind || (hasTool && category !== 'component')) {
    return currentView;
  }
  const plans = listSortedViews(records).filter(isPlanView);
  return isPlanView(currentView)
    ? (plans.find(plan => plan.kind === kind && plan.levelId === currentView.levelId) ??
        currentView)
    : (plans.find(plan => plan.kind === kind) ?? plans[0]);
}
