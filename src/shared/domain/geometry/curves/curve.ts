import { createUnitVector, FULL_TURN, getVectorAngle, normalizeAngle } from '../coordinates/angle';
import { clamp } from '../clamp';
import {
  addScaled2,
  cross2,
  dot2,
  getDirection2,
  getDistance2,
  getLeftNormal,
  interpolate2,
  subtract2,
  type Point2,
  type Vector2,
} from '../coordinates/point2';
import { ARC_TOLERANCE_MM, PARALLEL_TOLERANCE } from '../tolerances';

/**
 * A line segment or a circular arc. `bulge` is the tangent of a quarter of the sweep angle, as in
 * DXF: 0 or absent for a line, positive for a counterclockwise arc, 1 for a semicircle.
 */
export interface Curve {
  readonly start: Point2;
  readonly end: Point2;
  readonly bulge?: number;
}

/** Angles are in radians. `sweepAngle` is negative for a clockwise arc. */
export interface Arc {
  readonly centre: Point2;
  readonly radius: number;
  readonly startAngle: number;
  readonly sweepAngle: number;
}

/** A position relative to a curve: the length from its start, and the offset to its left. */
export interface CurveCoordinates {
  readonly distanceAlong: number;
  readonly leftOffset: number;
}

const MAXIMUM_CHORD_ANGLE = FULL_TURN / 24;

/** Returns the arc of `curve`, or undefined if it is straight. */
export function findArc({ start, end, bulge = 0 }: Curve): Arc | undefined {
  if (Math.abs(bulge) < PARALLEL_TOLERANCE) {
    return undefined;
  }
  const centre = addScaled2(
    interpolate2(start, end, 0.5),
    getLeftNormal(subtract2(end, start)),
    (1 - bulge * bulge) / (4 * bulge),
  );
  return {
    centre,
    radius: getDistance2(centre, start),
    startAngle: getVectorAngle(subtract2(start, centre)),
    sweepAngle: 4 * Math.atan(bulge),
  };
}

export function getCurveLength(curve: Curve): number {
  const arc = findArc(curve);
  return arc ? arc.radius * Math.abs(arc.sweepAngle) : getDistance2(curve.start, curve.end);
}

/** Returns the point at the given `CurveCoordinates`. The curve continues beyond its ends. */
export function getCurvePoint(curve: Curve, distanceAlong: number, leftOffset = 0): Point2 {
  const arc = findArc(curve);
  const tangent = arc ? getArcTangent(arc, distanceAlong) : getDirection2(curve.start, curve.end);
  const normal = getLeftNormal(tangent);
  return arc
    ? addScaled2(arc.centre, normal, leftOffset - Math.sign(arc.sweepAngle) * arc.radius)
    : addScaled2(addScaled2(curve.start, tangent, distanceAlong), normal, leftOffset);
}

export function getCurveMidpoint(curve: Curve): Point2 {
  return getCurvePoint(curve, getCurveLength(curve) / 2);
}

export function getCurveTangent(curve: Curve, distanceAlong: number): Vector2 {
  const arc = findArc(curve);
  return arc ? getArcTangent(arc, distanceAlong) : getDirection2(curve.start, curve.end);
}

function getArcTangent(arc: Arc, distanceAlong: number): Vector2 {
  const turnSign = Math.sign(arc.sweepAngle);
  return createUnitVector(arc.startAngle + turnSign * (distanceAlong / arc.radius + Math.PI / 2));
}

/** The inverse of `getCurvePoint`. `distanceAlong` is outside [0, length] beyond the ends. */
export function projectOntoCurve(curve: Curve, point: Point2): CurveCoordinates {
  const arc = findArc(curve);
  if (!arc) {
    const direction = getDirection2(curve.start, curve.end);
    const vector = subtract2(point, curve.start);
    return { distanceAlong: dot2(direction, vector), leftOffset: cross2(direction, vector) };
  }
  const turnSign = Math.sign(arc.sweepAngle);
  const pointAngle = getVectorAngle(subtract2(point, arc.centre));
  const angleFromStart = normalizeAngle(turnSign * (pointAngle - arc.startAngle));
  const isBeforeStart = angleFromStart > Math.abs(arc.sweepAngle) / 2 + Math.PI;
  return {
    distanceAlong: arc.radius * (isBeforeStart ? angleFromStart - FULL_TURN : angleFromStart),
    leftOffset: turnSign * (arc.radius - getDistance2(arc.centre, point)),
  };
}

export function getNearestTangent(curve: Curve, point: Point2): Vector2 {
  return getCurveTangent(curve, projectOntoCurve(curve, point).distanceAlong);
}

export function getClosestCurvePoint(curve: Curve, point: Point2): Point2 {
  const { distanceAlong } = projectOntoCurve(curve, point);
  return getCurvePoint(curve, clamp(distanceAlong, 0, getCurveLength(curve)));
}

export function getCurveDistance(curve: Curve, point: Point2): number {
  return getDistance2(getClosestCurvePoint(curve, point), point);
}

/** For an arc, `leftOffset` must not reach its centre. */
export function offsetCurve(curve: Curve, leftOffset: number): Curve {
  return {
    start: getCurvePoint(curve, 0, leftOffset),
    end: getCurvePoint(curve, getCurveLength(curve), leftOffset),
    bulge: curve.bulge,
  };
}

export function reverseCurve({ start, end, bulge }: Curve): Curve {
  return { start: end, end: start, bulge: bulge && -bulge };
}

/** Returns the bulge of the arc through three points, or 0 if they are collinear. */
export function calculateBulge(start: Point2, through: Point2, end: Point2): number {
  const incoming = getDirection2(start, through);
  const outgoing = getDirection2(through, end);
  const sine = cross2(incoming, outgoing);
  return Math.abs(sine) < PARALLEL_TOLERANCE ? 0 : sine / (1 + dot2(incoming, outgoing));
}

/** Returns a polyline within `tolerance` of `curve`, including both ends. */
export function tessellateCurve(curve: Curve, tolerance = ARC_TOLERANCE_MM): Point2[] {
  const arc = findArc(curve);
  const points = [curve.start];
  if (arc) {
    const toleranceAngle = 2 * Math.acos(Math.max(0, 1 - tolerance / arc.radius));
    const chordAngle = Math.min(MAXIMUM_CHORD_ANGLE, toleranceAngle);
    const chordCount = Math.ceil(Math.abs(arc.sweepAngle) / chordAngle);
    for (let index = 1; index < chordCount; index++) {
      const angle = arc.startAngle + (arc.sweepAngle * index) / chordCount;
      points.push(addScaled2(arc.centre, createUnitVector(angle), arc.radius));
    }
  }
  points.push(curve.end);
  return points;
}
