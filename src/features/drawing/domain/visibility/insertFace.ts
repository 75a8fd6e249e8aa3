import { isPointInRing, type Point2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { ViewFace } from '../projection/ViewFace';
import { getCellCentre, type Cell } from './Cell';
import { findEnclosingCell } from './cellQueries';
import { compareWithCell, coverCell } from './coverCell';
import { partitionEdges, type FaceEdge } from './faceEdges';
import { findEdgeSplit } from './findEdgeSplit';
import { isBehindCell } from './isBehindCell';

/**
 * Makes `face` the visible face wherever it is the nearest in `cell`. `edges` are the pieces of
 * its edges that pass through the cell.
 */
export function insertFace(outerCell: Cell, face: ViewFace, edges: readonly FaceEdge[]): void {
  if (face.nearestDepth > outerCell.farthestDepth + DRAWING_TOLERANCE_MM) {
    return;
  }
  const cell = edges.length > 0 ? findEnclosingCell(outerCell, face.bounds) : outerCell;
  if (isBehindCell(face, cell)) {
    return;
  }
  if (!cell.split && edges.length > 0) {
    if (compareWithCell(cell, face) === 'hidden') {
      return;
    }
    cell.split = findEdgeSplit(cell, edges);
  }
  if (cell.split && edges.length > 0) {
    const { left, right } = partitionEdges(edges, cell.split.line);
    insertFace(cell.split.left, face, left);
    insertFace(cell.split.right, face, right);
  } else if (isPointInFace(getCellCentre(cell), face)) {
    coverCell(cell, face);
  }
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
