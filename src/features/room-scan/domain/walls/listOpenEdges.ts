import { findMinimumBy, sumBy } from '#shared/domain/collections';
import {
  clamp,
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  getLoopCurves,
  getRingPerimeter,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import type { Curve, Point2, Ring } from '#shared/domain/geometry';
import {
  MINIMUM_FACE_LENGTH_MM,
  SAME_FACE_TOLERANCE_MM,
  SCAN_JOIN_TOLERANCE_MM,
} from '../scanTolerances';
import { findParallelOverlap, listRemainders } from './parallelOverlap';
import { getBandDistance, type WallBand } from './ScannedWall';

/** With less of its outline along walls, a floor ends where scanning stopped, not where the room does. */
const MINIMUM_WALLED_FRACTION = 0.6;

/** A line that only touched the corner of a wall could leave the room open after rounding. */
const END_INSET_MM = 5;

/** Returns the lines that close a floor's outline between `walls`, or none for a partial scan. */
export function listOpenEdges(outline: Ring, walls: readonly WallBand[]): Curve[] {
  const openEdges = getLoopCurves(outline)
    .flatMap(edge => listOpenParts(edge, walls))
    .filter(edge => !findNearestWall(getCurveMidpoint(edge), walls, SAME_FACE_TOLERANCE_MM))
    .map(({ start, end }) => ({ start: snapToWall(start, walls), end: snapToWall(end, walls) }))
    .filter(edge => getCurveLength(edge) >= MINIMUM_FACE_LENGTH_MM / 2);
  const walledFraction = 1 - sumBy(openEdges, getCurveLength) / getRingPerimeter(outline);
  return walledFraction >= MINIMUM_WALLED_FRACTION ? openEdges : [];
}

function listOpenParts(edge: Curve, walls: readonly WallBand[]): Curve[] {
  const walledIntervals = walls.flatMap(wall => {
    const overlap = findParallelOverlap(edge, wall.curve);
    const middle = overlap && getCurveMidpoint(sliceCurve(edge, overlap.start, overlap.end));
    return middle && getBandDistance(wall, middle) <= SCAN_JOIN_TOLERANCE_MM / 2 ? [overlap] : [];
  });
  return listRemainders(edge, walledIntervals, 1).map(({ start, end }) =>
    sliceCurve(edge, start, end),
  );
}

function findNearestWall(
  point: Point2,
  walls: readonly WallBand[],
  tolerance: number,
): WallBand | undefined {
  const wall = findMinimumBy(walls, candidate => getBandDistance(candidate, point));
  return wall && getBandDistance(wall, point) <= tolerance ? wall : undefined;
}

function snapToWall(point: Point2, walls: readonly WallBand[]): Point2 {
  const wall = findNearestWall(point, walls, SCAN_JOIN_TOLERANCE_MM);
  if (!wall) {
    return point;
  }
  const inset = Math.min(END_INSET_MM, (wall.leftOffset - wall.rightOffset) / 2);
  const { distanceAlong, leftOffset } = projectOntoCurve(wall.curve, point);
  return getCurvePoint(
    wall.curve,
    clamp(distanceAlong, inset, getCurveLength(wall.curve) - inset),
    clamp(leftOffset, wall.rightOffset + inset, wall.leftOffset - inset),
  );
}
