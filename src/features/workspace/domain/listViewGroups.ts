import { getLevelElevation, type RecordReader, type View } from '#features/model/domain';
import { isPlanView, listViewsOfKind } from '#features/views/domain';

const VIEW_KINDS: readonly View['kind'][] = [
  'plan',
  'ceilingPlan',
  'section',
  'elevation',
  'threeD',
  'camera',
];

export interface ViewGroup {
  readonly kind: View['kind'];
  readonly views: readonly View[];
}

/** Returns the kinds that have views. Plans are sorted from the lowest cut, others by name. */
export function listViewGroups(records: RecordReader): ViewGroup[] {
  const getCutElevation = (view: View): number =>
    isPlanView(view) ? getLevelElevation(records, view.levelId) + view.viewRange.cut : 0;
  const compareViews = (a: View, b: View): number =>
    getCutElevation(a) - getCutElevation(b) ||
    a.name.localeCompare(b.name, undefined, { numeric: true });

  return VIEW_KINDS.map(kind => ({
    kind,
    views: listViewsOfKind(records, kind).sort(compareViews),
  })).filter(group => group.views.length > 0);
}

export function listSortedViews(records: RecordReader): View[] {
  return listViewGroups(records).flatMap(group => group.views);
}
