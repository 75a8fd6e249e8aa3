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
  return ends
    .map(end => ({
      end,
      leftCount: ends.filter(other => cross2(end.direction, other.direction) > DIRECTION_TOLERANCE)
        .length,
    }))
    .sort(
      (a, b) =>
        compareWalls(a.end.shape, b.end.shape) ||
        a.end.sign - b.end.sign ||
        b.leftCount - a.leftCount ||
        compareWallPositions(a.end.shape, b.end.shape),
    )
    .map(({ end }) => end);
}
