import { getDistance2, type Point2 } from '../coordinates/point2';
import type { Ring } from './region';

/** True if one of the points is within `tolerance` of the segment between the other two. */
export function isCollinear(a: Point2, b: Point2, c: Point2, tolerance: number): boolean {
  const doubleArea = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  const longestSide = Math.max(getDistance2(a, b), getDistance2(b, c), getDistance2(c, a));
  return Math.abs(doubleArea) <= tolerance * longestSide;
}

/** Tests each point once, against its remaining neighbours. Keeps at least two points. */
export function removeRingPoints(
  ring: Ring,
  isRedundant: (previous: Point2, point: Point2, next: Point2) => boolean,
): Point2[] {
  const points = ring.slice();
  for (let index = points.length - 1; index >= 0 && points.length > 2; index--) {
    const previous = points[(index + points.length - 1) % points.length];
    if (isRedundant(previous, points[index], points[(index + 1) % points.length])) {
      points.splice(index, 1);
    }
  }
  return points;
}

/** Also removes the tips of spikes without width. */
export function removeCollinearPoints(ring: Ring, tolerance: number): Point2[] {
  const points = removeRingPoints(ring, (a, b, c) => isCollinear(a, b, c, tolerance));
  return points.length < ring.length ? removeCollinearPoints(points, tolerance) : points;
}
