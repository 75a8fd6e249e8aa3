import { createScaling, type Point2, type Region } from '../geometry';
import { clipLineFamily } from './clipLineFamily';
import { createInsulationLines } from './createInsulationLines';
import { CUT_PATTERN_FAMILIES } from './cutPatternFamilies';
import { findLayerBand, type PatternLayer } from './findLayerBand';
import {
  estimateSegmentCount,
  MAXIMUM_SEGMENT_COUNT,
  measureRegions,
  roundUpToPowerOfTwo,
} from './LineFamily';
import type { CutPattern } from './patternNames';

interface CutPatternInput {
  readonly pattern: CutPattern;
  /** In view coordinates. They must not overlap. */
  readonly regions: readonly Region[];
  /** View mm per paper mm. */
  readonly scale: number;
  /** The layer that `regions` are cut from. Only insulation uses it. */
  readonly layer?: PatternLayer;
}

/** Returns open polylines, anchored to the view's origin so that neighbours continue each other. */
export function createCutPatternLines({
  pattern,
  regions,
  scale,
  layer,
}: CutPatternInput): Point2[][] {
  if (regions.length === 0) {
    return [];
  }
  if (pattern !== 'insulation' || !layer) {
    return createHatchLines(pattern, regions, scale);
  }
  return regions.flatMap(region => {
    const band = findLayerBand(region, layer);
    return band
      ? createInsulationLines(region, band, scale)
      : createHatchLines(pattern, [region], scale);
  });
}

/** The pattern is enlarged where it would exceed `MAXIMUM_SEGMENT_COUNT`. */
function createHatchLines(
  pattern: CutPattern,
  regions: readonly Region[],
  scale: number,
): Point2[][] {
  const families = CUT_PATTERN_FAMILIES[pattern];
  const origin = { x: 0, y: 0 };
  const regionSize = measureRegions(regions);
  const segmentCounts = families.map(({ spacing, dash }) =>
    estimateSegmentCount(regionSize, spacing * scale, (dash?.period ?? Infinity) * scale),
  );
  const enlargement = roundUpToPowerOfTwo(Math.max(0, ...segmentCounts) / MAXIMUM_SEGMENT_COUNT);
  const transform = createScaling(origin, scale * enlargement);
  const rings = regions.flat();
  const segments: Point2[][] = [];
  families.forEach(family => clipLineFamily(family, transform, rings, segments));
  return segments;
}
