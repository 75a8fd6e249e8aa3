import { interpolate2, type Point2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { Cell, Split } from './Cell';
import type { Line } from './Line';

/** Tells, without allocating, whether `splitCell` would succeed. */
export function isCrossedBy({ points }: Cell, { normalX, normalY, offset }: Line): boolean {
  let hasLeftPoint = false;
  let hasRightPoint = false;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    const distance = normalX * x + normalY * y + offset;
    hasLeftPoint ||= distance > DRAWING_TOLERANCE_MM;
    hasRightPoint ||= distance < -DRAWING_TOLERANCE_MM;
  }
  return hasLeftPoint && hasRightPoint;
}

/**
 * Returns the parts of a leaf on each side of `line`, or undefined if one would be thinner than the
 * tolerance. The last edge of each part lies on `line`.
 */
export function splitCell(cell: Cell, line: Line): Split | undefined {
  const { points } = cell;
  const { normalX, normalY, offset } = line;
  const distances: number[] = [];
  let leftIndex = -1;
  let rightIndex = -1;
  for (let index = 0; index < points.length; index++) {
    const distance = normalX * points[index].x + normalY * points[index].y + offset;
    distances[index] = distance;
    if (distance > DRAWING_TOLERANCE_MM) {
      leftIndex = index;
    } else if (distance < -DRAWING_TOLERANCE_MM) {
      rightIndex = index;
    }
  }
  if (leftIndex < 0 || rightIndex < 0) {
    return undefined;
  }
  const leftExit = findExit(points, distances, leftIndex);
  const rightExit = findExit(points, distances, rightIndex);
  return {
    line,
    left: createPart(cell, rightExit, leftExit, line),
    right: createPart(cell, leftExit, rightExit, line),
  };
}

/** Where a cell's perimeter meets a line: between two vertices, or at a vertex. */
interface Crossing {
  readonly point: Point2;
  readonly incomingEdgeIndex: number;
  readonly outgoingEdgeIndex: number;
}

/** Follows the perimeter from `startIndex` until it leaves that vertex's side of the line. */
function findExit(points: Cell['points'], distances: number[], startIndex: number): Crossing {
  const side = distances[startIndex] > 0 ? 1 : -1;
  let index = startIndex;
  let nextIndex = (index + 1) % points.length;
  while (distances[nextIndex] * side > DRAWING_TOLERANCE_MM) {
    index = nextIndex;
    nextIndex = (index + 1) % points.length;
  }
  if (distances[nextIndex] * side >= -DRAWING_TOLERANCE_MM) {
    return { point: points[nextIndex], incomingEdgeIndex: index, outgoingEdgeIndex: nextIndex };
  }
  const ratio = distances[index] / (distances[index] - distances[nextIndex]);
  const point = interpolate2(points[index], points[nextIndex], ratio);
  return { point, incomingEdgeIndex: index, outgoingEdgeIndex: index };
}

function createPart(parent: Cell, entry: Crossing, exit: Crossing, line: Line): Cell {
  const parentCount = parent.points.length;
  const firstIndex = entry.outgoingEdgeIndex;
  const edgeCount = ((exit.incomingEdgeIndex - firstIndex + parentCount) % parentCount) + 1;
  const points = [entry.point];
  const edgeLines = [parent.edgeLines[firstIndex]];
  for (let index = 1; index < edgeCount; index++) {
    const parentIndex = (firstIndex + index) % parentCount;
    points[index] = parent.points[parentIndex];
    edgeLines[index] = parent.edgeLines[parentIndex];
  }
  points[edgeCount] = exit.point;
  edgeLines[edgeCount] = line;
  const { face, farthestDepth } = parent;
  return { points, edgeLines, parent, face, farthestDepth, split: undefined };
}
