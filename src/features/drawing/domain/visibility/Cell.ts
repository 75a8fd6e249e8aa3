import { getBoundsCorners, interpolate2, type Bounds2, type Point2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { ViewFace } from '../projection/ViewFace';
import { createLineThrough, type Line } from './Line';

/**
 * A convex part of the picture, and a node of a binary space partition. In each leaf one face is
 * visible, or none.
 */
export interface Cell {
  /** Counterclockwise. */
  readonly points: readonly Point2[];
  /** The line of the edge that starts at each point. Cells along one line share its object. */
  readonly edgeLines: readonly Line[];
  /** Meaningful only in a leaf. */
  face: ViewFace | undefined;
  /** Nothing at a greater depth can be visible in the cell. */
  farthestDepth: number;
  split: Split | undefined;
}

export interface Split {
  readonly line: Line;
  readonly left: Cell;
  readonly right: Cell;
}

export function createRootCell(bounds: Bounds2): Cell {
  const points = getBoundsCorners(bounds);
  const edgeLines = points.map((point, index) =>
    createLineThrough(point, points[(index + 1) % points.length]),
  );
  return createCell(points, edgeLines);
}

function createCell(points: Cell['points'], edgeLines: Cell['edgeLines'], face?: ViewFace): Cell {
  const farthestDepth = face ? getFarthestDepth(face, points) : Infinity;
  return { points, edgeLines, face, farthestDepth, split: undefined };
}

export function setCellFace(cell: Cell, face: ViewFace): void {
  cell.face = face;
  cell.farthestDepth = getFarthestDepth(face, cell.points);
}

function getFarthestDepth({ slopeX, slopeY, offset }: ViewFace, points: Cell['points']): number {
  let farthestDepth = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const depth = slopeX * points[index].x + slopeY * points[index].y + offset;
    farthestDepth = depth > farthestDepth ? depth : farthestDepth;
  }
  return farthestDepth;
}

export function getCellCentre({ points }: Cell): Point2 {
  let x = 0;
  let y = 0;
  for (let index = 0; index < points.length; index++) {
    x += points[index].x;
    y += points[index].y;
  }
  return { x: x / points.length, y: y / points.length };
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

function createPart(cell: Cell, entry: Crossing, exit: Crossing, line: Line): Cell {
  let index = entry.outgoingEdgeIndex;
  const points = [entry.point];
  const edgeLines = [cell.edgeLines[index]];
  while (index !== exit.incomingEdgeIndex) {
    index = (index + 1) % cell.points.length;
    points.push(cell.points[index]);
    edgeLines.push(cell.edgeLines[index]);
  }
  points.push(exit.point);
  edgeLines.push(line);
  return createCell(points, edgeLines, cell.face);
}
