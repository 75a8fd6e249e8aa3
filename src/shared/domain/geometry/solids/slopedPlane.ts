import { calculateBounds2, expandBounds2, getBoundsCorners } from '../bounds/bounds';
import { clipSolid } from './clipSolid';
import { getLoopCurves } from '../paths/path';
import { dot2, interpolate2, subtract2, type Point2, type Vector2 } from '../coordinates/point2';
import { scale3, type Plane } from '../coordinates/point3';
import type { Region } from '../regions/region';
import { intersectRegions } from '../regions/regionOperations';
import type { Solid } from './solid';
import { JOIN_TOLERANCE_MM } from '../tolerances';

/** A plane that is not vertical: `z = originZ + gradient · (x, y)`. */
export interface SlopedPlane {
  readonly gradient: Vector2;
  readonly originZ: number;
}

export function createSlopedPlane(point: Point2, z: number, gradient: Vector2): SlopedPlane {
  return { gradient, originZ: z - dot2(gradient, point) };
}

export function createHorizontalPlane(z: number): SlopedPlane {
  return { gradient: { x: 0, y: 0 }, originZ: z };
}

export function getPlaneZ({ gradient, originZ }: SlopedPlane, point: Point2): number {
  return originZ + dot2(gradient, point);
}

/** Returns 1 / cos(slope): the ratio of an area on the plane to its area in plan. */
export function getSlopeFactor({ gradient }: SlopedPlane): number {
  return Math.sqrt(1 + dot2(gradient, gradient));
}

/** Moves the plane by `distance` along its upward normal. */
export function offsetPlane(plane: SlopedPlane, distance: number): SlopedPlane {
  return { gradient: plane.gradient, originZ: plane.originZ + distance * getSlopeFactor(plane) };
}

/** Returns the plane whose z is the height of `a` above `b`. */
export function subtractPlanes(a: SlopedPlane, b: SlopedPlane): SlopedPlane {
  return { gradient: subtract2(a.gradient, b.gradient), originZ: a.originZ - b.originZ };
}

/** The normal points up for a `normalSign` of 1, and down for -1. */
export function orientPlane(plane: SlopedPlane, normalSign: 1 | -1): Plane {
  const factor = normalSign / getSlopeFactor(plane);
  const normal = scale3({ x: -plane.gradient.x, y: -plane.gradient.y, z: 1 }, factor);
  return { normal, distance: plane.originZ * factor };
}

/** Returns the parts of `solids` that are above every `bottoms` plane and below every `tops` plane. */
export function clipSolidsBetween(
  solids: readonly Solid[],
  bottoms: readonly SlopedPlane[],
  tops: readonly SlopedPlane[],
): Solid[] {
  return bottoms
    .map(plane => orientPlane(plane, -1))
    .concat(tops.map(plane => orientPlane(plane, 1)))
    .reduce((parts, plane) => parts.flatMap(part => clipSolid(part, plane) ?? []), solids.slice());
}

/** Returns the parts of `regions` where the z of `plane` is positive. */
export function clipRegionsToPositiveZ(regions: readonly Region[], plane: SlopedPlane): Region[] {
  if (regions.length === 0) {
    return [];
  }
  const bounds = expandBounds2(calculateBounds2(regions.flat(2)), JOIN_TOLERANCE_MM);
  const ring = getLoopCurves(getBoundsCorners(bounds)).flatMap(({ start, end }) => {
    const startZ = getPlaneZ(plane, start);
    const endZ = getPlaneZ(plane, end);
    const crossings =
      startZ > 0 === endZ > 0 ? [] : [interpolate2(start, end, startZ / (startZ - endZ))];
    return startZ > 0 ? [start, ...crossings] : crossings;
  });
  return ring.length > 0 ? intersectRegions(regions, [[ring]]) : [];
}
