import { findArc, getCurveLength, getCurvePoint, projectOntoCurve } from './curve';
import type { Arc, Curve } from './curve';
import {
  addScaled2,
  cross2,
  getDirection2,
  getDistance2,
  subtract2,
  type Point2,
} from '../coordinates/point2';
import { PARALLEL_TOLERANCE, POINT_TOLERANCE_MM } from '../tolerances';

/** Intersects the infinite lines or full circles on which `a` and `b` lie. */
export function intersectExtendedCurves(a: Curve, b: Curve): Point2[] {
  const arcA = findArc(a);
  const arcB = findArc(b);
  if (arcA && arcB) {
    return intersectCircles(arcA, arcB);
  }
  if (arcA) {
    return intersectLineWithCircle(b, arcA);
  }
  return arcB ? intersectLineWithCircle(a, arcB) : intersectLines(a, b);
}

/** Returns the points where `a` and `b` cross or touch. Parallel lines have none. */
export function intersectCurves(a: Curve, b: Curve, tolerance = POINT_TOLERANCE_MM): Point2[] {
  return intersectExtendedCurves(a, b).filter(
    point => isBetweenEnds(a, point, tolerance) && isBetweenEnds(b, point, tolerance),
  );
}

function isBetweenEnds(curve: Curve, point: Point2, tolerance: number): boolean {
  const { distanceAlong } = projectOntoCurve(curve, point);
  return distanceAlong >= -tolerance && distanceAlong <= getCurveLength(curve) + tolerance;
}

function intersectLines(a: Curve, b: Curve): Point2[] {
  const directionA = getDirection2(a.start, a.end);
  const directionB = getDirection2(b.start, b.end);
  const sine = cross2(directionA, directionB);
  if (Math.abs(sine) < PARALLEL_TOLERANCE) {
    return [];
  }
  return [addScaled2(a.start, directionA, cross2(subtract2(b.start, a.start), directionB) / sine)];
}

function intersectLineWithCircle(line: Curve, { centre, radius }: Arc): Point2[] {
  const { distanceAlong, leftOffset } = projectOntoCurve(line, centre);
  return getChordOffsets(radius, leftOffset).map(offset =>
    getCurvePoint(line, distanceAlong + offset),
  );
}

function intersectCircles(a: Arc, b: Arc): Point2[] {
  const centreDistance = getDistance2(a.centre, b.centre);
  if (centreDistance < POINT_TOLERANCE_MM) {
    return [];
  }
  const chordDistance =
    (centreDistance ** 2 + a.radius ** 2 - b.radius ** 2) / (2 * centreDistance);
  return getChordOffsets(a.radius, chordDistance).map(offset =>
    getCurvePoint({ start: a.centre, end: b.centre }, chordDistance, offset),
  );
}

/** Returns the offsets of a chord's ends from its midpoint: two, one for a tangent, or none. */
function getChordOffsets(radius: number, chordDistance: number): number[] {
  const gap = Math.abs(chordDistance) - radius;
  if (gap >= 0) {
    return gap > POINT_TOLERANCE_MM ? [] : [0];
  }
  const halfLength = Math.sqrt(radius ** 2 - chordDistance ** 2);
  return [-halfLength, halfLength];
}
