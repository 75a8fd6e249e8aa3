import {
  isUnderlay,
  type Id,
  type RecordReader,
  type Underlay,
  type View,
} from '#features/model/domain';
import { isPlanView, type RecordOutline } from '#features/views/domain';
import { getUnderlayCorners } from './underlayPlacement';

export function findUnderlay(records: RecordReader, id: Id): Underlay | undefined {
  const record = records.findRecord('imports', id);
  return record && isUnderlay(record) ? record : undefined;
}

/** Sorted by id, so that overlapping underlays keep their paint order. */
export function listUnderlays(records: RecordReader): Underlay[] {
  return records
    .listRecords('imports')
    .filter(isUnderlay)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

export function listShownUnderlays(records: RecordReader, view: View): Underlay[] {
  return listUnderlays(records).filter(underlay => isUnderlayShown(underlay, view));
}

export function isOnViewLevel({ levelId }: Underlay, view: View): boolean {
  return isPlanView(view) && view.levelId === levelId;
}

export function isUnderlayShown(underlay: Underlay, view: View): boolean {
  return isOnViewLevel(underlay, view) && !view.hiddenElementIds.includes(underlay.id);
}

/** Returns only the frame, so that a highlight costs the same for any drawing. */
export function getUnderlayOutline(underlay: Underlay, view: View): RecordOutline {
  const corners = getUnderlayCorners(underlay);
  return {
    regions: [],
    polylines: isUnderlayShown(underlay, view) ? [corners.concat(corners[0])] : [],
  };
}
