import { getBoundsCorners, type Bounds2, type Point2 } from '#shared/domain/geometry';
import type { ViewFace } from '../projection/ViewFace';
import { createVertex, type Vertex } from '../Vertex';
import type { Line } from './Line';

/** A binary space partition of a rectangle of the picture. */
export interface Partition {
  readonly bounds: Bounds2;
  readonly root: Cell;
  /** The first edge along each side of `bounds`, counterclockwise. */
  readonly sides: readonly CellEdge[];
}

/** A convex part of the picture, and a node of a partition. A leaf shows one face, or none. */
export interface Cell {
  /** Its first edge along its parent's split. Only in a leaf does `next` follow its perimeter. */
  readonly edge: CellEdge;
  readonly parent: Cell | undefined;
  /** Nothing at a greater depth can be visible in the cell. */
  farthestDepth: number;
  split: Split | undefined;
}

/** An edge with its leaf on its left. Edges are linked lists, because arrays are slow on Hermes. */
export interface CellEdge {
  readonly start: Vertex;
  /** What the leaf shows. */
  face: ViewFace | undefined;
  /** The edge of another leaf that continues this one along the same split or side. */
  nextOnLine: CellEdge | undefined;
  /** The following edge of the same leaf. */
  next: CellEdge;
}

export interface Split {
  readonly line: Line;
  readonly left: Cell;
  readonly right: Cell;
  /** Of the cell that was split. */
  readonly centre: Point2;
}

export function createPartition(bounds: Bounds2): Partition {
  const sides = getBoundsCorners(bounds).map(
    ({ x, y }) =>
      ({ start: createVertex(x, y), face: undefined, nextOnLine: undefined }) as CellEdge,
  );
  sides.forEach((side, index) => (side.next = sides[(index + 1) % sides.length]));
  const root = { edge: sides[0], parent: undefined, farthestDepth: Infinity, split: undefined };
  return { bounds, root, sides };
}

export function setLeafFace(leaf: Cell, face: ViewFace): void {
  const { slopeX, slopeY, offset } = face;
  const firstEdge = leaf.edge;
  let farthestDepth = -Infinity;
  let edge = firstEdge;
  do {
    const { x, y } = edge.start;
    const depth = slopeX * x + slopeY * y + offset;
    farthestDepth = depth > farthestDepth ? depth : farthestDepth;
    edge.face = face;
    edge = edge.next;
  } while (edge !== firstEdge);
  leaf.farthestDepth = farthestDepth;

  for (let cell = leaf.parent; cell?.split; cell = cell.parent) {
    const leftDepth = cell.split.left.farthestDepth;
    const rightDepth = cell.split.right.farthestDepth;
    const depth = leftDepth > rightDepth ? leftDepth : rightDepth;
    if (depth === cell.farthestDepth) {
      return;
    }
    cell.farthestDepth = depth;
  }
}

/** Returns the mean of the corners. */
export function getCellCentre({ edge: firstEdge, split }: Cell): Point2 {
  if (split) {
    return split.centre;
  }
  let x = 0;
  let y = 0;
  let count = 0;
  let edge = firstEdge;
  do {
    x += edge.start.x;
    y += edge.start.y;
    count++;
    edge = edge.next;
  } while (edge !== firstEdge);
  return { x: x / count, y: y / count };
}

export function getLeafBounds({ edge: firstEdge }: Cell): Bounds2 {
  let { x: minX, y: minY } = firstEdge.start;
  let maxX = minX;
  let maxY = minY;
  for (let edge = firstEdge.next; edge !== firstEdge; edge = edge.next) {
    const { x, y } = edge.start;
    minX = x < minX ? x : minX;
    minY = y < minY ? y : minY;
    maxX = x > maxX ? x : maxX;
    maxY = y > maxY ? y : maxY;
  }
  return { minX, minY, maxX, maxY };
}
