import {
  getRingPerimeter,
  getSignedArea,
  JOIN_TOLERANCE_MM,
  type Ring,
} from '#shared/domain/geometry';

/** Tells whether `ring` is on average no wider than `width`, by default a gap that a trace ignores. */
export function isSliver(ring: Ring, width = JOIN_TOLERANCE_MM): boolean {
  return Math.abs(getSignedArea(ring)) <= (getRingPerimeter(ring) * width) / 2;
}
