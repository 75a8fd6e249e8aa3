import type { Bounds2 } from './bounds';
import type { Point2 } from '../coordinates/point2';

/** A point on the boundary is inside. */
export function isPointInBounds2({ x, y }: Point2, bounds: Bounds2): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}

export function isBoundsInside2(inner: Bounds2, outer: Bounds2): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

/** Returns undefined if `a` and `b` have no area in common. */
export function intersectBounds2(a: Bounds2, b: Bounds2): Bounds2 | undefined {
  const minX = Math.max(a.minX, b.minX);
  const minY = Math.max(a.minY, b.minY);
  const maxX = Math.min(a.maxX, b.maxX);
  const maxY = Math.min(a.maxY, b.maxY);
  return minX < maxX && minY < maxY ? { minX, minY, maxX, maxY } : undefined;
}
