import { getDistance2, type Point2 } from '../coordinates/point2';

/** A closed polygon. The first point is not repeated at the end. */
export type Ring = readonly Point2[];

/** A connected area: a counterclockwise outer ring followed by clockwise holes. */
export type Region = readonly Ring[];

/** Positive for a counterclockwise ring. */
export function getSignedArea(ring: Ring): number {
  let doubleArea = 0;
  // Coordinates relative to the first point keep their precision far from the origin.
  const origin = ring[0];
  for (let index = 2; index < ring.length; index++) {
    const a = ring[index - 1];
    const b = ring[index];
    doubleArea += (a.x - origin.x) * (b.y - origin.y) - (b.x - origin.x) * (a.y - origin.y);
  }
  return doubleArea / 2;
}

export function getRegionArea(region: Region): number {
  return region.reduce((area, ring) => area + getSignedArea(ring), 0);
}

export function getTotalArea(regions: readonly Region[]): number {
  return regions.reduce((area, region) => area + getRegionArea(region), 0);
}

export function getRingPerimeter(ring: Ring): number {
  return ring.reduce(
    (length, point, index) => length + getDistance2(point, ring[(index + 1) % ring.length]),
    0,
  );
}

/** Returns a region whose rings have the orientations that `Region` requires. */
export function createRegion(outerRing: Ring, holes: readonly Ring[] = []): Region {
  const region = [orientRing(outerRing, 1)];
  for (const hole of holes) {
    region.push(orientRing(hole, -1));
  }
  return region;
}

function orientRing(ring: Ring, areaSign: 1 | -1): Ring {
  return getSignedArea(ring) * areaSign < 0 ? ring.slice().reverse() : ring;
}

/** The result is unspecified for a point on the boundary. */
export function isPointInRing({ x, y }: Point2, ring: Ring): boolean {
  const pointCount = ring.length;
  let isInside = false;
  let start = ring[pointCount - 1];
  for (let index = 0; index < pointCount; index++) {
    const end = ring[index];
    if (
      start.y > y !== end.y > y &&
      x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)
    ) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

export function isPointInRegion(point: Point2, region: Region): boolean {
  return region.every((ring, index) => isPointInRing(point, ring) === (index === 0));
}

export function isPointInRegions(point: Point2, regions: readonly Region[]): boolean {
  return regions.some(region => isPointInRegion(point, region));
}
