import { findArc, getCurvePoint, sliceCurve, type Curve } from '#shared/domain/geometry';
import type { CurveRange, Flight } from './WalkwayLayout';

export function getRangeLength({ startDistance, endDistance }: CurveRange): number {
  return endDistance - startDistance;
}

/** Returns `range` as curves of at most half a turn, since a `Curve` cannot describe a full one. */
export function listRangeCurves(range: CurveRange): Curve[] {
  const { curve, startDistance } = range;
  const radius = findArc(curve)?.radius ?? Infinity;
  const count = Math.max(1, Math.ceil(getRangeLength(range) / (Math.PI * radius)));
  const length = getRangeLength(range) / count;
  return Array.from({ length: count }, (_, index) =>
    sliceCurve(curve, startDistance + index * length, startDistance + (index + 1) * length),
  );
}

/** Returns the distance of each riser along the curve of `flight`. A ramp has only its two ends. */
export function listRiserDistances(flight: Flight): number[] {
  const count = Math.max(2, flight.riserCount);
  const spacing = getRangeLength(flight) / (count - 1);
  return Array.from({ length: count }, (_, index) => flight.startDistance + index * spacing);
}

export function getCrossLine(curve: Curve, distance: number, width: number): Curve {
  return {
    start: getCurvePoint(curve, distance, -width / 2),
    end: getCurvePoint(curve, distance, width / 2),
  };
}
