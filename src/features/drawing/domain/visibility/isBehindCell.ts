import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { ViewFace } from '../projection/ViewFace';
import type { Cell } from './Cell';

/** Tells whether `face` is certainly hidden in `cell`. A sloping face can be near only elsewhere. */
export function isBehindCell(face: ViewFace, cell: Cell): boolean {
  const limit = cell.farthestDepth + DRAWING_TOLERANCE_MM;
  if (face.nearestDepth > limit) {
    return true;
  }
  const { slopeX, slopeY, offset } = face;
  const { points } = cell;
  for (let index = 0; index < points.length; index++) {
    if (slopeX * points[index].x + slopeY * points[index].y + offset <= limit) {
      return false;
    }
  }
  return true;
}
