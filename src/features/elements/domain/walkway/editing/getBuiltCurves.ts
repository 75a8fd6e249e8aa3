import type { Walkway } from '#features/model/domain';
import {
  findArc,
  FULL_TURN,
  getCurveLength,
  getPathCurves,
  isSamePoint2,
  sliceCurve,
  type Curve,
} from '#shared/domain/geometry';
import { listLegs } from '../listLegs';
import type { WalkwayLayout } from '../WalkwayLayout';

/** An arc that is nearly closed loses its centre when its ends are rounded. */
const MAXIMUM_SWEEP_ANGLE = 0.97 * FULL_TURN;

/** Returns the curves of the path, trimmed or extended to where the last flight ends. */
export function getBuiltCurves(walkway: Walkway, { flights }: WalkwayLayout): Curve[] {
  const flight = flights[flights.length - 1];
  const lastIndex = listLegs(walkway).findIndex(
    ({ curve }) =>
      isSamePoint2(curve.start, flight.curve.start) && isSamePoint2(curve.end, flight.curve.end),
  );
  const curves = getPathCurves(walkway.path);
  const lastCurve = curves[lastIndex];
  const arc = findArc(lastCurve);
  const centreRadius = findArc(flight.curve)?.radius;
  const extension = flight.endDistance - getCurveLength(flight.curve);
  const length =
    arc && centreRadius
      ? arc.radius *
        Math.min(Math.abs(arc.sweepAngle) + extension / centreRadius, MAXIMUM_SWEEP_ANGLE)
      : getCurveLength(lastCurve) + extension;
  return [...curves.slice(0, lastIndex), sliceCurve(lastCurve, 0, length)];
}
