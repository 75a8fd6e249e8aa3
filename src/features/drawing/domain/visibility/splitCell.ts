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
  let leftIndex = -1;
  let rightIndex = -1;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    const distance = normalX * x + normalY * y + offset;
    if (distance > DRAWING_TOLERANCE_MM) {
      leftIndex = index;
    } else if (distance < -DRAWING_TOLERANCE_MM) {
      rightIndex = index;
    }
  }
  if (leftIndex < 0 || rightIndex < 0) {
    return undefined;
  }
  const leftExit = findExit(points, line, leftIndex);
  const rightExit = findExit(points, line, rightIndex);
  return {
    line,
    left: createPart(cell, rightExit, leftExit),
    right: createPart(cell, leftExit, rightExit),
  };
}

/** Where a cell's perimeter meets a line: between two vertices, or at a vertex. */
interface Crossing {
  readonly point: Point2;
  readonly incomingEdgeIndex: number;
  readonly outgoingEdgeIndex: number;
}

/** Follows the perimeter from `startIndex` until it leaves that vertex's side of the line. */
function findExit(
  points: Cell['points'],
  { normalX, normalY, offset }: Line,
  startIndex: number,
): Crossing {
  let index = startIndex;
  let start = points[index];
  let startDistance = normalX * start.x + normalY * start.y + offset;
  const side = startDistance > 0 ? 1 : -1;
  for (;;) {
    const endIndex = index + 1 < points.length ? index + 1 : 0;
    const end = points[endIndex];
    const endDistance = normalX * end.x + normalY * end.y + offset;
    if (endDistance * side < -DRAWING_TOLERANCE_MM) {
      const point = interpolate2(start, end, startDistance / (startDistance - endDistance));
      return { point, incomingEdgeIndex: index, outgoingEdgeIndex: index };
    }
    if (endDistance * side <= DRAWING_TOLERANCE_MM) {
      return { point: end, incomingEdgeIndex: index, outgoingEdgeIndex: endIndex };
    }
    index = endIndex;
    start = end;
    startDistance = endDistance;
  }
}

function createPart(parent: Cell, entry: Crossing, exit: Crossing): Cell {
  return {
    points: listPartPoints(parent.points, entry, exit),
    parent,
    parentEdgeIndex: entry.outgoingEdgeIndex,
    face: parent.face,
    farthestDepth: parent.farthestDepth,
    split: undefined,
  };
}

function listPartPoints(parentPoints: Cell['points'], entry: Crossing, exit: Crossing): Point2[] {
  const lastIndex = exit.incomingEdgeIndex;
  let index = (entry.outgoingEdgeIndex + 1) % parentPoints.length;
  // Most parts have four points, and Hermes creates a literal much faster than it grows an array.
  if ((index + 1) % parentPoints.length === lastIndex) {
    return [entry.point, parentPoints[index], parentPoints[lastIndex], exit.point];
  }
  const points = [entry.point, parentPoints[index]];
  while (index !== lastIndex) {
    index = (index + 1) % parentPoints.length;
    points.push(parentPoints[index]);
  }
  points.push(exit.point);
  return points;
}
