import type { Point2 } from '../coordinates/point2';
import type { Point3 } from '../coordinates/point3';

export interface Bounds2 {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

export interface Bounds3 extends Bounds2 {
  readonly minZ: number;
  readonly maxZ: number;
}

/** The identity of `mergeBounds2` and `mergeBounds3`. It overlaps no finite bounds. */
export const EMPTY_BOUNDS: Bounds3 = {
  minX: Infinity,
  minY: Infinity,
  minZ: Infinity,
  maxX: -Infinity,
  maxY: -Infinity,
  maxZ: -Infinity,
};

export const INFINITE_BOUNDS: Bounds3 = {
  minX: -Infinity,
  minY: -Infinity,
  minZ: -Infinity,
  maxX: Infinity,
  maxY: Infinity,
  maxZ: Infinity,
};

export function isEmptyBounds(bounds: Bounds2): boolean {
  return bounds.minX > bounds.maxX;
}

export function calculateBounds2(points: readonly Point2[]): Bounds2 {
  let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    minX = x < minX ? x : minX;
    minY = y < minY ? y : minY;
    maxX = x > maxX ? x : maxX;
    maxY = y > maxY ? y : maxY;
  }
  return { minX, minY, maxX, maxY };
}

export function calculateBounds3(points: readonly Point3[]): Bounds3 {
  let { minZ, maxZ } = EMPTY_BOUNDS;
  for (let index = 0; index < points.length; index++) {
    const { z } = points[index];
    minZ = z < minZ ? z : minZ;
    maxZ = z > maxZ ? z : maxZ;
  }
  return extrudeBounds(calculateBounds2(points), minZ, maxZ);
}

export function extrudeBounds(bounds: Bounds2, minZ: number, maxZ: number): Bounds3 {
  return { minX: bounds.minX, minY: bounds.minY, minZ, maxX: bounds.maxX, maxY: bounds.maxY, maxZ };
}

export function expandBounds2(bounds: Bounds2, margin: number): Bounds2 {
  return {
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
  };
}

export function expandBounds3(bounds: Bounds3, margin: number): Bounds3 {
  return extrudeBounds(expandBounds2(bounds, margin), bounds.minZ - margin, bounds.maxZ + margin);
}

export function translateBounds3(bounds: Bounds3, { x, y, z }: Point3): Bounds3 {
  return {
    minX: bounds.minX + x,
    minY: bounds.minY + y,
    minZ: bounds.minZ + z,
    maxX: bounds.maxX + x,
    maxY: bounds.maxY + y,
    maxZ: bounds.maxZ + z,
  };
}

export function mergeBounds2(a: Bounds2, b: Bounds2): Bounds2 {
  return {
    minX: Math.min(a.minX, b.minX),
    minY: Math.min(a.minY, b.minY),
    maxX: Math.max(a.maxX, b.maxX),
    maxY: Math.max(a.maxY, b.maxY),
  };
}

export function mergeBounds3(a: Bounds3, b: Bounds3): Bounds3 {
  return extrudeBounds(mergeBounds2(a, b), Math.min(a.minZ, b.minZ), Math.max(a.maxZ, b.maxZ));
}

/** Bounds that only touch also overlap. */
export function hasBoundsOverlap2(a: Bounds2, b: Bounds2): boolean {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
}

/** Like `hasBoundsOverlap2`, and several times faster on Hermes for many bounds in a row. */
export function createOverlapTest({
  minX,
  minY,
  maxX,
  maxY,
}: Bounds2): (other: Bounds2) => boolean {
  return other =>
    other.minX <= maxX && minX <= other.maxX && other.minY <= maxY && minY <= other.maxY;
}

export function hasBoundsOverlap3(a: Bounds3, b: Bounds3): boolean {
  return a.minZ <= b.maxZ && b.minZ <= a.maxZ && hasBoundsOverlap2(a, b);
}

/** Returns the corners in counterclockwise order, starting at the minimum. */
export function getBoundsCorners({ minX, minY, maxX, maxY }: Bounds2): Point2[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

/** 0 for empty bounds. */
export function getBoundsArea({ minX, minY, maxX, maxY }: Bounds2): number {
  return Math.max(maxX - minX, 0) * Math.max(maxY - minY, 0);
}

export function getBoundsCentre2({ minX, minY, maxX, maxY }: Bounds2): Point2 {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function getLongestSide({ minX, minY, maxX, maxY }: Bounds2): number {
  return Math.max(maxX - minX, maxY - minY);
}
