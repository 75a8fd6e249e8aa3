import {
  add2,
  cross2,
  dot2,
  getDirection2,
  intersectCurves,
  subtract2,
} from '#shared/domain/geometry';
import { compareLengths, compareWallPositions, compareWalls, type WallShape } from '../joins';

/**
 * Tells whether `a` keeps the volume that it shares with a layer of equal priority of `b`.
 * `neighbours` has the walls near one of them.
 */
export function hasPrecedence(
  a: WallShape,
  b: WallShape,
  neighbours: readonly WallShape[],
): boolean {
  // Relative positions can order three equal walls in a cycle, which would leave a hole.
  const isThirdEqualWall = (other: WallShape): boolean =>
    other !== a &&
    other !== b &&
    compareWalls(a, other) === 0 &&
    isCrossing(a, other) &&
    isCrossing(b, other);
  const order =
    compareWalls(a, b) ||
    (neighbours.some(isThirdEqualWall) ? 0 : compareRelativePositions(a, b)) ||
    compareWallPositions(a, b);
  return order < 0;
}

function isCrossing(a: WallShape, b: WallShape): boolean {
  return intersectCurves(a.layout.curve, b.layout.curve, a.layout.thickness).length > 0;
}

/** Orders two equal walls in a way that rotating both does not change. */
function compareRelativePositions(a: WallShape, b: WallShape): number {
  const { start, end } = b.layout.curve;
  const direction = getDirection2(a.layout.curve.start, a.layout.curve.end);
  const commonDirection = add2(direction, getDirection2(start, end));
  const offset = subtract2(start, a.layout.curve.start);
  return (
    compareLengths(0, cross2(direction, subtract2(end, start))) ||
    compareLengths(0, dot2(commonDirection, offset)) ||
    compareLengths(0, cross2(commonDirection, offset))
  );
}
