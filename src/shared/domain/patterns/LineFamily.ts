import { calculateBounds2, convertToRadians, getTotalArea } from '../geometry';
import type { Point2, Region, Transform2 } from '../geometry';

/** Equally spaced parallel lines, like one row of a PAT hatch definition. */
export interface LineFamily {
  /** In degrees. */
  readonly angle: number;
  readonly spacing: number;
  /** The start of a dash on line 0. The default is the pattern's origin. */
  readonly origin?: Point2;
  /** Absent for continuous lines. `shift` moves the dashes of each line along the previous one. */
  readonly dash?: { readonly length: number; readonly period: number; readonly shift: number };
}

/** The output limit of one line family in one call. */
export const MAXIMUM_SEGMENT_COUNT = 20_000;

/** Returns the map to the view from (distance along the lines, line index). */
export function getFamilyTransform(
  { angle, spacing, origin = { x: 0, y: 0 } }: LineFamily,
  { a, b, c, d, e, f }: Transform2,
): Transform2 {
  const radians = convertToRadians(angle);
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return {
    a: a * cosine + c * sine,
    b: b * cosine + d * sine,
    c: (c * cosine - a * sine) * spacing,
    d: (d * cosine - b * sine) * spacing,
    e: a * origin.x + c * origin.y + e,
    f: b * origin.x + d * origin.y + f,
  };
}

interface RegionSize {
  readonly area: number;
  readonly diagonal: number;
}

export function measureRegions(regions: readonly Region[]): RegionSize {
  const { minX, minY, maxX, maxY } = calculateBounds2(regions.flatMap(region => region[0]));
  return { area: Math.abs(getTotalArea(regions)), diagonal: Math.hypot(maxX - minX, maxY - minY) };
}

/** Lengths are in view mm. */
interface FamilySize {
  readonly spacing: number;
  readonly dashLength: number;
  readonly estimatedSegmentCount: number;
}

export function measureLineFamily(
  family: LineFamily,
  patternTransform: Transform2,
  regionSize: RegionSize,
): FamilySize {
  const { a, b, c, d } = getFamilyTransform(family, patternTransform);
  const lengthFactor = Math.hypot(a, b);
  const spacing = Math.abs(a * d - b * c) / lengthFactor;
  const { length = Infinity, period = Infinity } = family.dash ?? {};
  return {
    spacing,
    dashLength: length * lengthFactor,
    estimatedSegmentCount: estimateSegmentCount(regionSize, spacing, period * lengthFactor),
  };
}

/** `spacing` and `period` are in view mm. A continuous line has an infinite `period`. */
export function estimateSegmentCount(
  { area, diagonal }: RegionSize,
  spacing: number,
  period: number,
): number {
  return diagonal / spacing + area / (spacing * period);
}

/** Returns the least power of two that is at least `ratio` and at least 1. */
export function roundUpToPowerOfTwo(ratio: number): number {
  return 2 ** Math.max(0, Math.ceil(Math.log2(ratio)));
}
