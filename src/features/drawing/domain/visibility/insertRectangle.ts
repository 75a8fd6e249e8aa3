import { calculateBounds2, type Bounds2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { ViewFace } from '../projection/ViewFace';
import { setCellFace, type Cell } from './Cell';
import { findEnclosingCell } from './cellQueries';
import { compareWithCell, coverCell } from './coverCell';
import type { Line } from './Line';
import { splitCell } from './splitCell';

/** Allows only for rounding in the projection. */
const ALIGNMENT_TOLERANCE_MM = 1e-6;

/** Tells whether `face` fills its bounds, as most faces of walls and slabs do in a section. */
export function isAlignedRectangle({ rings }: ViewFace): boolean {
  const ring = rings[0];
  if (rings.length !== 1 || ring.length !== 4) {
    return false;
  }
  const a = ring[0];
  const b = ring[1];
  const c = ring[2];
  const d = ring[3];
  return isAligned(a.x, b.x)
    ? isAligned(b.y, c.y) && isAligned(c.x, d.x) && isAligned(d.y, a.y)
    : isAligned(a.y, b.y) && isAligned(b.x, c.x) && isAligned(c.y, d.y) && isAligned(d.x, a.x);
}

function isAligned(a: number, b: number): boolean {
  return a - b < ALIGNMENT_TOLERANCE_MM && b - a < ALIGNMENT_TOLERANCE_MM;
}

/** Like `insertFace`, for a face that fills its bounds and so needs no lists of edges. */
export function insertRectangle(outerCell: Cell, face: ViewFace): void {
  const depth = face.nearestDepth - DRAWING_TOLERANCE_MM;
  if (depth > outerCell.farthestDepth) {
    return;
  }
  const cell = findEnclosingCell(outerCell, face.bounds);
  if (cell.split) {
    insertRectangle(cell.split.left, face);
    insertRectangle(cell.split.right, face);
  } else if (depth <= cell.farthestDepth) {
    insertIntoLeaf(cell, face);
  }
}

function insertIntoLeaf(leaf: Cell, face: ViewFace): void {
  const comparison = compareWithCell(leaf, face);
  const innerCell = comparison === 'hidden' ? undefined : isolateBounds(leaf, face.bounds);
  if (innerCell && comparison === 'visible') {
    setCellFace(innerCell, face);
  } else if (innerCell) {
    coverCell(innerCell, face);
  }
}

/** Divides `leaf` along the sides of `bounds`, and returns the part within them, if any. */
function isolateBounds(leaf: Cell, bounds: Bounds2): Cell | undefined {
  const leafBounds = calculateBounds2(leaf.points);
  if (
    isOutsideRange(leafBounds.minX, leafBounds.maxX, bounds.minX, bounds.maxX) ||
    isOutsideRange(leafBounds.minY, leafBounds.maxY, bounds.minY, bounds.maxY)
  ) {
    return undefined;
  }
  const line = findCrossingSide(bounds, leafBounds);
  leaf.split = line && splitCell(leaf, line);
  return leaf.split ? isolateBounds(leaf.split.left, bounds) : leaf;
}

/** An interval that is too short to be divided belongs to the side that has its midpoint. */
function isOutsideRange(start: number, end: number, minimum: number, maximum: number): boolean {
  const midpoint = (start + end) / 2;
  return midpoint < minimum
    ? end - minimum <= DRAWING_TOLERANCE_MM
    : midpoint > maximum && maximum - start <= DRAWING_TOLERANCE_MM;
}

/** Returns the side of `bounds` that `leafBounds` exceeds most, with the inside on its left. */
function findCrossingSide(
  { minX, minY, maxX, maxY }: Bounds2,
  leafBounds: Bounds2,
): Line | undefined {
  const leftExcess = minX - leafBounds.minX;
  const rightExcess = leafBounds.maxX - maxX;
  const bottomExcess = minY - leafBounds.minY;
  const topExcess = leafBounds.maxY - maxY;
  const excess = Math.max(leftExcess, rightExcess, bottomExcess, topExcess);
  if (excess <= DRAWING_TOLERANCE_MM) {
    return undefined;
  }
  switch (excess) {
    case leftExcess:
      return { normalX: 1, normalY: 0, offset: -minX };
    case rightExcess:
      return { normalX: -1, normalY: 0, offset: maxX };
    case bottomExcess:
      return { normalX: 0, normalY: 1, offset: -minY };
    default:
      return { normalX: 0, normalY: -1, offset: maxY };
  }
}
