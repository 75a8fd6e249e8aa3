import { POINT_TOLERANCE_MM } from '#shared/domain/geometry';

/** Rounds to whole mm. An exact half, as beside a wall of 125, stays so that a chain adds up. */
export function roundMeasuredLength(length: number): number {
  const nearestHalf = Math.round(2 * length) / 2;
  return Math.abs(length - nearestHalf) <= POINT_TOLERANCE_MM ? nearestHalf : Math.round(length);
}
