import { sumBy } from '../../collections';
import { interpolate2 } from '../coordinates/point2';
import { createRegion, getSignedArea, isPointInRing, type Region, type Ring } from './region';

/** Sorts rings into regions. Holes run opposite to outer rings, and the largest ring is outer. */
export function groupRings(rings: readonly Ring[]): Region[] {
  if (rings.length <= 1) {
    return rings.map(ring => createRegion(ring));
  }
  const totalArea = sumBy(rings, getSignedArea);
  const entries = rings.map(ring => ({
    ring,
    area: getSignedArea(ring) * Math.sign(totalArea),
    holes: [] as Ring[],
  }));
  const outerEntries = entries.filter(({ area }) => area > 0).sort((a, b) => a.area - b.area);
  for (const hole of entries.filter(({ area }) => area < 0)) {
    // A hole can touch its outer ring at a vertex, but not along an edge.
    const point = interpolate2(hole.ring[0], hole.ring[1], 0.5);
    outerEntries
      .find(({ ring, area }) => area > -hole.area && isPointInRing(point, ring))
      ?.holes.push(hole.ring);
  }
  return outerEntries.map(({ ring, holes }) => createRegion(ring, holes));
}
