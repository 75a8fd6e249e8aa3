import { calculateBounds2, type Bounds2, type Point2, type Ring } from '#shared/domain/geometry';
import { clipRing } from '../projection/clipRing';

/** Keeps the part of a fill where the linear function `getExcess` is not positive. */
export function clipRings<Point extends Point2>(
  rings: readonly (readonly Point[])[],
  getExcess: (point: Point) => number,
): Ring[] {
  return rings.map(ring => clipRing(ring, getExcess)).filter(hasArea);
}

export function cropRings(rings: readonly Ring[], bounds: Bounds2): Ring[] {
  return rings.map(ring => cropRing(ring, bounds)).filter(hasArea);
}

function cropRing(uncroppedRing: Ring, { minX, minY, maxX, maxY }: Bounds2): Ring {
  const bounds = calculateBounds2(uncroppedRing);
  let ring = uncroppedRing;
  ring = bounds.minX < minX ? clipRing(ring, ({ x }) => minX - x) : ring;
  ring = bounds.maxX > maxX ? clipRing(ring, ({ x }) => x - maxX) : ring;
  ring = bounds.minY < minY ? clipRing(ring, ({ y }) => minY - y) : ring;
  return bounds.maxY > maxY ? clipRing(ring, ({ y }) => y - maxY) : ring;
}

function hasArea(ring: Ring): boolean {
  return ring.length > 2;
}
