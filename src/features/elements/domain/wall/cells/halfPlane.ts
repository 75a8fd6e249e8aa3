import { getDirection2, interpolate2, POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import type { Point2, Ring, Vector2 } from '#shared/domain/geometry';

/** The points to the left of the line through `origin` along the unit vector `direction`. */
export interface HalfPlane {
  readonly origin: Point2;
  readonly direction: Vector2;
}

interface RingParts {
  readonly inside?: Ring;
  readonly outside?: Ring;
}

export function createHalfPlane(start: Point2, end: Point2): HalfPlane {
  return { origin: start, direction: getDirection2(start, end) };
}

/** Returns `halfPlane` for a positive `sign`, and otherwise its complement. */
export function orientHalfPlane(halfPlane: HalfPlane, sign: number): HalfPlane {
  const { origin, direction } = halfPlane;
  return sign > 0 ? halfPlane : { origin, direction: { x: -direction.x, y: -direction.y } };
}

/** Positive inside `halfPlane`. */
export function getSignedDistance({ origin, direction }: HalfPlane, point: Point2): number {
  return direction.x * (point.y - origin.y) - direction.y * (point.x - origin.x);
}

/** Splits a convex ring. A vertex within the point tolerance of the line belongs to both parts. */
export function splitRing(ring: Ring, halfPlane: HalfPlane): RingParts {
  const distances: number[] = [];
  let hasInside = false;
  let hasOutside = false;
  for (let index = 0; index < ring.length; index++) {
    const distance = getSignedDistance(halfPlane, ring[index]);
    const isInside = distance > POINT_TOLERANCE_MM;
    const isOutside = distance < -POINT_TOLERANCE_MM;
    hasInside ||= isInside;
    hasOutside ||= isOutside;
    distances[index] = isInside || isOutside ? distance : 0;
  }
  if (!hasInside || !hasOutside) {
    return hasInside ? { inside: ring } : { outside: ring };
  }

  const inside: Point2[] = [];
  const outside: Point2[] = [];
  for (let index = 0; index < ring.length; index++) {
    const nextIndex = (index + 1) % ring.length;
    const distance = distances[index];
    if (distance >= 0) {
      inside.push(ring[index]);
    }
    if (distance <= 0) {
      outside.push(ring[index]);
    }
    if (distance * distances[nextIndex] < 0) {
      const ratio = distance / (distance - distances[nextIndex]);
      const crossing = interpolate2(ring[index], ring[nextIndex], ratio);
      inside.push(crossing);
      outside.push(crossing);
    }
  }
  return { inside, outside };
}
