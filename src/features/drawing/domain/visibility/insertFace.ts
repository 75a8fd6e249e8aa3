import { getDistance2, isPointInRing, type Point2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { ViewFace } from '../projection/ViewFace';
import { getCellCentre, splitCell, type Cell, type Split } from './Cell';
import { compareWithCell, coverCell, updateFarthestDepth } from './coverCell';
import { partitionEdges, type FaceEdge } from './faceEdges';
import {
  createLineThrough,
  createPerpendicularBisector,
  hasPartOnLeft,
  hasPartOnRight,
} from './Line';

/**
 * An edge's line is extended to at most this multiple of its length. The rounding error of its
 * ends then stays below the tolerance, and small details do not fragment large cells.
 */
const MAXIMUM_EXTENSION_RATIO = 20;
const MINIMUM_BISECTED_LENGTH_MM = 10;

/**
 * Makes `face` the visible face wherever it is the nearest in `cell`. `edges` are the pieces of
 * its edges that pass through the cell.
 */
export function insertFace(cell: Cell, face: ViewFace, edges: FaceEdge[]): void {
  const isHidden =
    face.nearestDepth > cell.farthestDepth + DRAWING_TOLERANCE_MM ||
    (!cell.split && compareWithCell(cell, face) === 'hidden');
  if (isHidden) {
    return;
  }
  while (!cell.split && edges.length > 0) {
    splitAtLongestEdge(cell, edges);
  }
  if (cell.split && edges.length > 0) {
    insertIntoParts(cell.split, face, edges);
    updateFarthestDepth(cell, cell.split);
  } else if (isPointInFace(getCellCentre(cell), face)) {
    coverCell(cell, face);
  }
}

function insertIntoParts({ line, left, right }: Split, face: ViewFace, edges: FaceEdge[]): void {
  if (!hasPartOnRight(face.bounds, line)) {
    insertFace(left, face, edges);
  } else if (!hasPartOnLeft(face.bounds, line)) {
    insertFace(right, face, edges);
  } else {
    const parts = partitionEdges(edges, line);
    insertFace(left, face, parts.left);
    insertFace(right, face, parts.right);
  }
}

/** Splits the leaf `cell`, or removes the longest of `edges` if it only runs along the border. */
function splitAtLongestEdge(cell: Cell, edges: FaceEdge[]): void {
  let longestIndex = 0;
  for (let index = 1; index < edges.length; index++) {
    longestIndex = edges[index].fullLength > edges[longestIndex].fullLength ? index : longestIndex;
  }
  const { start, end, fullLength } = edges[longestIndex];
  const split = splitCell(cell, createLineThrough(start, end));
  if (!split) {
    edges.splice(longestIndex, 1);
    return;
  }
  const chordStart = split.left.points[0];
  const chordEnd = split.right.points[0];
  const chordLength = getDistance2(chordStart, chordEnd);
  const isOverextended =
    chordLength > MAXIMUM_EXTENSION_RATIO * fullLength && chordLength > MINIMUM_BISECTED_LENGTH_MM;
  cell.split = isOverextended
    ? splitCell(cell, createPerpendicularBisector(chordStart, chordEnd))
    : split;
}

export function isPointInFace(point: Point2, { rings, bounds }: ViewFace): boolean {
  const { x, y } = point;
  if (x < bounds.minX || x > bounds.maxX || y < bounds.minY || y > bounds.maxY) {
    return false;
  }
  let isInside = false;
  for (let index = 0; index < rings.length; index++) {
    isInside = isInside !== isPointInRing(point, rings[index]);
  }
  return isInside;
}
