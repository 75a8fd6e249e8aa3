import type { Bounds2, Ring } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { ViewFace } from '../projection/ViewFace';
import { getLeafBounds, setLeafFace, type Cell } from './Cell';
import { findEnclosingCell } from './cellQueries';
import { compareWithLeaf, coverCell } from './coverCell';
import type { Line } from './Line';
import { findChord, splitCell } from './splitCell';

/** Allows only for rounding in the projection. */
const ALIGNMENT_TOLERANCE_MM = 1e-6;

/** Tells whether `rings` fill their bounds, as most faces of walls and slabs do in a section. */
export function isAlignedRectangle(rings: readonly Ring[]): boolean {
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

/** Like `insertFace`, for an outline that fills `bounds` and so needs no lists of edges. */
export function insertRectangle(outerCell: Cell, face: ViewFace, bounds: Bounds2): void {
  const depth = face.nearestDepth - DRAWING_TOLERANCE_MM;
  if (depth > outerCell.farthestDepth) {
    return;
  }
  const cell = outerCell.split ? findEnclosingCell(outerCell, bounds) : outerCell;
  if (cell.split) {
    insertRectangle(cell.split.left, face, bounds);
    insertRectangle(cell.split.right, face, bounds);
  } else if (depth <= cell.farthestDepth) {
    insertIntoLeaf(cell, face, bounds);
  }
}

function insertIntoLeaf(leaf: Cell, face: ViewFace, bounds: Bounds2): void {
  const comparison = compareWithLeaf(leaf, face);
  const innerLeaf = comparison === 'hidden' ? undefined : isolateBounds(leaf, bounds);
  if (innerLeaf && comparison === 'visible') {
    setLeafFace(innerLeaf, face);
  } else if (innerLeaf) {
    coverCell(innerLeaf, face);
  }
}

/** Divides `leaf` along the sides of `bounds`, and returns the part within them, if any. */
function isolateBounds(leaf: Cell, bounds: Bounds2): Cell | undefined {
  const { minX, minY, maxX, maxY } = getLeafBounds(leaf);
  const leftExcess = bounds.minX - minX;
  const rightExcess = maxX - bounds.maxX;
  const bottomExcess = bounds.minY - minY;
  const topExcess = maxY - bounds.maxY;
  const excessX = leftExcess >= rightExcess ? leftExcess : rightExcess;
  const excessY = bottomExcess >= topExcess ? bottomExcess : topExcess;
  if (isWhollyOutside(excessX, maxX - minX) || isWhollyOutside(excessY, maxY - minY)) {
    return undefined;
  }
  if (excessX <= DRAWING_TOLERANCE_MM && excessY <= DRAWING_TOLERANCE_MM) {
    return leaf;
  }

  // The shorter split divides fewer of the later faces. `line` has the inside on its left.
  const isSplitVertical =
    excessX > DRAWING_TOLERANCE_MM &&
    (excessY <= DRAWING_TOLERANCE_MM || maxY - minY <= maxX - minX);
  let line: Line;
  if (isSplitVertical) {
    line =
      excessX === leftExcess
        ? { normalX: 1, normalY: 0, offset: -bounds.minX }
        : { normalX: -1, normalY: 0, offset: bounds.maxX };
  } else {
    line =
      excessY === bottomExcess
        ? { normalX: 0, normalY: 1, offset: -bounds.minY }
        : { normalX: 0, normalY: -1, offset: bounds.maxY };
  }
  const chord = findChord(leaf, line);
  if (!chord) {
    return leaf;
  }
  const innerLeaf = splitCell(leaf, chord).left;
  const exceededSideCount =
    (leftExcess > DRAWING_TOLERANCE_MM ? 1 : 0) +
    (rightExcess > DRAWING_TOLERANCE_MM ? 1 : 0) +
    (bottomExcess > DRAWING_TOLERANCE_MM ? 1 : 0) +
    (topExcess > DRAWING_TOLERANCE_MM ? 1 : 0);
  return exceededSideCount > 1 ? isolateBounds(innerLeaf, bounds) : innerLeaf;
}

/** An interval that is too short to be divided belongs to the side that has its midpoint. */
function isWhollyOutside(excess: number, length: number): boolean {
  return length - excess <= DRAWING_TOLERANCE_MM && excess > length / 2;
}
