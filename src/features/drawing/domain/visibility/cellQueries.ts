import type { Bounds2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { Cell } from './Cell';

/** Returns the smallest part of `outerCell` that contains all that `bounds` has in that cell. */
export function findEnclosingCell(outerCell: Cell, { minX, minY, maxX, maxY }: Bounds2): Cell {
  let cell = outerCell;
  for (let { split } = cell; split; split = cell.split) {
    const { normalX, normalY, offset } = split.line;
    const minimumDistance =
      normalX * (normalX > 0 ? minX : maxX) + normalY * (normalY > 0 ? minY : maxY) + offset;
    if (minimumDistance >= -DRAWING_TOLERANCE_MM) {
      cell = split.left;
      continue;
    }
    const maximumDistance =
      normalX * (normalX > 0 ? maxX : minX) + normalY * (normalY > 0 ? maxY : minY) + offset;
    if (maximumDistance > DRAWING_TOLERANCE_MM) {
      break;
    }
    cell = split.right;
  }
  return cell;
}

/** Tells whether all within `bounds` from `nearestDepth` on is certainly hidden in `outerCell`. */
export function isOccluded(outerCell: Cell, bounds: Bounds2, nearestDepth: number): boolean {
  const depth = nearestDepth - DRAWING_TOLERANCE_MM;
  if (depth > outerCell.farthestDepth) {
    return true;
  }
  const { split, farthestDepth } = findEnclosingCell(outerCell, bounds);
  return (
    depth > farthestDepth ||
    (split !== undefined &&
      isOccluded(split.left, bounds, nearestDepth) &&
      isOccluded(split.right, bounds, nearestDepth))
  );
}
