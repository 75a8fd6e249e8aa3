import { getBoundsCorners, type Bounds2, type Point2 } from '#shared/domain/geometry';
import type { ViewFace } from '../projection/ViewFace';
import type { Line } from './Line';

/**
 * A convex part of the picture, and a node of a binary space partition. In each leaf one face is
 * visible, or none.
 */
export interface Cell {
  /** Counterclockwise. */
  readonly points: readonly Point2[];
  readonly parent: Cell | undefined;
  /** The parent's edge on which edge 0 lies. The others follow it, except the last: the split. */
  readonly parentEdgeIndex: number;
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
  return {
    points: getBoundsCorners(bounds),
    parent: undefined,
    parentEdgeIndex: 0,
    face: undefined,
    farthestDepth: Infinity,
    split: undefined,
  };
}

export function setCellFace(leaf: Cell, face: ViewFace): void {
  leaf.face = face;
  leaf.farthestDepth = getFarthestDepth(face, leaf.points);
  for (let cell = leaf.parent; cell?.split; cell = cell.parent) {
    const { left, right } = cell.split;
    const depth =
      left.farthestDepth > right.farthestDepth ? left.farthestDepth : right.farthestDepth;
    if (depth === cell.farthestDepth) {
      return;
    }
    cell.farthestDepth = depth;
  }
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
