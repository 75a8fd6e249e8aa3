import { cross2, dot2 } from '#shared/domain/geometry';
import type { Arm } from './arm';
import { compareLengths, compareWallPositions, compareWalls } from './compareWalls';
import type { EndPair } from './traceSeam';

/** Rounding the ends of the shortest wall changes its direction by less than this. */
const DIRECTION_TOLERANCE = 3e-4;

export function compareCosines(a: number, b: number): number {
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

/** Returns the two ends that continue each other: the thickest, of one type, and most in line. */
export function findMainPair(rankedEnds: readonly Arm[]): EndPair | undefined {
  let mainPair: EndPair | undefined;
  for (let firstIndex = 0; firstIndex < rankedEnds.length; firstIndex++) {
    for (let secondIndex = firstIndex + 1; secondIndex < rankedEnds.length; secondIndex++) {
      const pair = [rankedEnds[firstIndex], rankedEnds[secondIndex]] as const;
      if (!mainPair || comparePairs(pair, mainPair) < 0) {
        mainPair = pair;
      }
    }
  }
  return mainPair;
}

function comparePairs(a: EndPair, b: EndPair): number {
  return (
    compareLengths(b[1].shape.layout.thickness, a[1].shape.layout.thickness) ||
    Number(hasOneType(b)) - Number(hasOneType(a)) ||
    compareCosines(dot2(a[0].direction, a[1].direction), dot2(b[0].direction, b[1].direction))
  );
}

function hasOneType(pair: EndPair): boolean {
  return pair[0].shape.wall.typeId === pair[1].shape.wall.typeId;
}
