import type { Point2 } from '../coordinates/point2';
import type { Ring } from './region';

/** True if one of the points is within `tolerance` of the segment between the other two. */
export function isCollinear(a: Point2, b: Point2, c: Point2, tolerance: number): boolean {
  const abX = b.x - a.x;
  const abY = b.y - a.y;
  const bcX = c.x - b.x;
  const bcY = c.y - b.y;
  const acX = abX + bcX;
  const acY = abY + bcY;
  const doubleArea = abX * bcY - abY * bcX;
  const longestSideSquared = Math.max(
    abX * abX + abY * abY,
    bcX * bcX + bcY * bcY,
    acX * acX + acY * acY,
  );
  return doubleArea * doubleArea <= tolerance * tolerance * longestSideSquared;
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
