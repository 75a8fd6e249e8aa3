import { POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import type { WallShape } from './wallShape';

/** Returns `a - b`, or 0 if they differ only by rounding. */
export function compareLengths(a: number, b: number): number {
  return Math.abs(a - b) > POINT_TOLERANCE_MM ? a - b : 0;
}

function compareTexts(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/**
 * Negative if `a` takes precedence over `b` in a join. It uses only properties that do not depend
 * on creation order, rotation or translation, and returns 0 if they are all equal.
 */
export function compareWalls(a: WallShape, b: WallShape): number {
  return (
    compareLengths(b.layout.thickness, a.layout.thickness) ||
    compareTexts(a.typeName, b.typeName) ||
    compareLengths(b.layout.topElevation, a.layout.topElevation) ||
    compareLengths(a.layout.baseElevation, b.layout.baseElevation) ||
    compareLengths(b.layout.length, a.layout.length) ||
    compareLengths(a.layout.leftOffset, b.layout.leftOffset) ||
    Number(a.wall.flip) - Number(b.wall.flip) ||
    (a.wall.bulge ?? 0) - (b.wall.bulge ?? 0)
  );
}

/** Orders the walls of a symmetric join, which only their coordinates distinguish. */
export function compareWallPositions({ wall: a }: WallShape, { wall: b }: WallShape): number {
  return (
    compareLengths(a.baseLine[0].x, b.baseLine[0].x) ||
    compareLengths(a.baseLine[0].y, b.baseLine[0].y) ||
    compareLengths(a.baseLine[1].x, b.baseLine[1].x) ||
    compareLengths(a.baseLine[1].y, b.baseLine[1].y) ||
    compareTexts(a.joinTypes.join(), b.joinTypes.join()) ||
    compareTexts(a.id, b.id)
  );
}
