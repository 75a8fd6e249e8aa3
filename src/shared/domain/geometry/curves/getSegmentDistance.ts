import type { Point2 } from '../coordinates/point2';

/** Returns the distance from `point` to the straight segment from `start` to `end`. */
export function getSegmentDistance(point: Point2, start: Point2, end: Point2): number {
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const x = point.x - start.x;
  const y = point.y - start.y;
  const ratio = (x * chordX + y * chordY) / (chordX * chordX + chordY * chordY || 1);
  const clampedRatio = ratio < 0 ? 0 : ratio > 1 ? 1 : ratio;
  const offsetX = x - chordX * clampedRatio;
  const offsetY = y - chordY * clampedRatio;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}
