import { getCurveDistance, JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';

/** A point beyond an end of `line` is not on it. */
export function isPointOnLine(point: Point2, line: Curve): boolean {
  return getCurveDistance(line, point) <= JOIN_TOLERANCE_MM;
}
