import {
  getRingPerimeter,
  getSignedArea,
  JOIN_TOLERANCE_MM,
  type Ring,
} from '#shared/domain/geometry';

/** Tells whether `ring` is, on average, no wider than the gaps that a trace ignores. */
export function isSliver(ring: Ring): boolean {
  return Math.abs(getSignedArea(ring)) <= (getRingPerimeter(ring) * JOIN_TOLERANCE_MM) / 2;
}
