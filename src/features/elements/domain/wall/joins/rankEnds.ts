import { cross2 } from '#shared/domain/geometry';
import type { Arm } from './arm';
import { compareWallPositions, compareWalls } from './compareWalls';

/** Rounding the ends of the shortest wall changes its direction by less than this. */
const DIRECTION_TOLERANCE = 3e-4;

/** Compares dot or cross products of unit vectors. Returns 0 if they differ only by rounding. */
export function compareDirectionProducts(a: number, b: number): number {
  return Math.abs(a - b) > DIRECTION_TOLERANCE ? a - b : 0;
}

/** Sorts the ends of one junction by precedence. Each of the ends obtains the same order. */
export function rankEnds(ends: readonly Arm[]): Arm[] {
  const countEndsOnLeft = (end: Arm): number =>
    ends.filter(other => cross2(end.direction, other.direction) > DIRECTION_TOLERANCE).length;
  return ends
    .slice()
    .sort(
      (a, b) =>
        compareWalls(a.shape, b.shape) ||
        a.sign - b.sign ||
        countEndsOnLeft(b) - countEndsOnLeft(a) ||
        compareWallPositions(a.shape, b.shape),
    );
}
