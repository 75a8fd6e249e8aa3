import type { RecordReader, Underlay, View } from '#features/model/domain';
import { isPointInRing, type Point2 } from '#shared/domain/geometry';
import { getUnderlayCorners, listShownUnderlays } from '../record';
import { searchUnderlayLines } from './searchUnderlayLines';

/** Returns the drawings that have a line at `point`, then the photos that cover it. */
export function pickUnderlays(
  records: RecordReader,
  view: View,
  point: Point2,
  radius: number,
): Underlay[] {
  const underlays = listShownUnderlays(records, view).reverse();
  return [
    ...underlays.filter(
      underlay => searchUnderlayLines(records, underlay, { point, radius }).length > 0,
    ),
    ...underlays.filter(
      underlay => underlay.kind === 'image' && isPointInRing(point, getUnderlayCorners(underlay)),
    ),
  ];
}
