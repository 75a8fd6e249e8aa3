import {
  convertToRadians,
  dot2,
  getClosestCurvePoint,
  getCurveLength,
  getCurvePoint,
  getNearestTangent,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Curve } from '#shared/domain/geometry';
import { MINIMUM_FACE_LENGTH_MM, SAME_FACE_TOLERANCE_MM } from '../scanTolerances';

const MINIMUM_PARALLEL_COSINE = Math.cos(convertToRadians(8));

/** A range of distances along a curve. */
export interface Interval {
  readonly start: number;
  readonly end: number;
}

export interface ParallelOverlap extends Interval {
  /** Of the other curve, in the middle of the interval. */
  readonly leftOffset: number;
  readonly isOpposite: boolean;
}

/** The result can reach beyond the ends of `base`. */
export function projectInterval(base: Curve, other: Curve): Interval {
  const distances = [other.start, other.end].map(end => projectOntoCurve(base, end).distanceAlong);
  return { start: Math.min(...distances), end: Math.max(...distances) };
}

/** Returns the part of `base` that `other` runs beside at a nearly constant distance. */
export function findParallelOverlap(base: Curve, other: Curve): ParallelOverlap | undefined {
  const projection = projectInterval(base, other);
  const start = Math.max(projection.start, 0);
  const end = Math.min(projection.end, getCurveLength(base));
  if (end - start < MINIMUM_FACE_LENGTH_MM / 2) {
    return undefined;
  }
  const points = [start, (start + end) / 2, end].map(distance => getCurvePoint(base, distance));
  const offsets = points.map(
    point => projectOntoCurve(base, getClosestCurvePoint(other, point)).leftOffset,
  );
  const cosine = dot2(getNearestTangent(base, points[1]), getNearestTangent(other, points[1]));
  const isParallel =
    Math.abs(cosine) >= MINIMUM_PARALLEL_COSINE &&
    Math.max(...offsets) - Math.min(...offsets) <= 2 * SAME_FACE_TOLERANCE_MM;
  return isParallel ? { start, end, leftOffset: offsets[1], isOpposite: cosine < 0 } : undefined;
}

/** Returns the parts of `curve` outside `intervals` that are longer than `minimumLength`. */
export function listRemainders(
  curve: Curve,
  intervals: readonly Interval[],
  minimumLength: number,
): Interval[] {
  const remainders: Interval[] = [];
  let start = 0;
  for (const interval of intervals.slice().sort((a, b) => a.start - b.start)) {
    remainders.push({ start, end: interval.start });
    start = Math.max(start, interval.end);
  }
  remainders.push({ start, end: getCurveLength(curve) });
  return remainders.filter(remainder => remainder.end - remainder.start > minimumLength);
}
