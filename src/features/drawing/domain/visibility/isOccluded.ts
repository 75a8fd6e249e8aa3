import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { ViewBounds } from '../projection/viewBounds';
import type { Cell } from './Cell';
import { hasPartOnLeft, hasPartOnRight } from './Line';

/** Tells whether everything within `bounds` is certainly hidden in `cell`. */
export function isOccluded(cell: Cell, bounds: ViewBounds): boolean {
  if (bounds.nearestDepth > cell.farthestDepth + DRAWING_TOLERANCE_MM) {
    return true;
  }
  const { split } = cell;
  return (
    split !== undefined &&
    (!hasPartOnLeft(bounds, split.line) || isOccluded(split.left, bounds)) &&
    (!hasPartOnRight(bounds, split.line) || isOccluded(split.right, bounds))
  );
}
