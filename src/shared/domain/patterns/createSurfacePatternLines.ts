import { PARALLEL_TOLERANCE, type Point2, type Region, type Transform2 } from '../geometry';
import { clipLineFamily } from './clipLineFamily';
import {
  MAXIMUM_SEGMENT_COUNT,
  measureLineFamily,
  measureRegions,
  roundUpToPowerOfTwo,
  type LineFamily,
} from './LineFamily';
import type { SurfacePattern } from './patternNames';

export interface SurfacePatternInput {
  readonly pattern: SurfacePattern;
  /** The visible parts of the face, in view coordinates. They must not overlap. */
  readonly regions: readonly Region[];
  /** View mm per paper mm. */
  readonly scale: number;
  /** From the face's plane, in mm with x horizontal and y up, to the view. */
  readonly transform: Transform2;
}

/** In paper mm. Closer lines print as a grey tone. */
const MINIMUM_SPACING = 0.55;

/** Bed joints, and head joints that are staggered by half a unit. */
function createRunningBond(unitLength: number, courseHeight: number): LineFamily[] {
  const dash = { length: courseHeight, period: 2 * courseHeight, shift: courseHeight };
  return [
    { angle: 0, spacing: courseHeight },
    { angle: 90, spacing: unitLength / 2, dash },
  ];
}

function createTileGrid(width: number, height: number): LineFamily[] {
  return [
    { angle: 0, spacing: height },
    { angle: 90, spacing: width },
  ];
}

/** In model mm, joints included. */
const SURFACE_PATTERN_FAMILIES: Record<SurfacePattern, readonly LineFamily[]> = {
  none: [],
  brickCourses: createRunningBond(225, 75),
  blockCourses: createRunningBond(450, 225),
  horizontalBoards: [{ angle: 0, spacing: 150 }],
  verticalBoards: [{ angle: 90, spacing: 150 }],
  tiles300: createTileGrid(300, 300),
  tiles600: createTileGrid(600, 600),
  tiles600x1200: createTileGrid(1200, 600),
  roofTiles: createRunningBond(300, 340),
};

/**
 * Returns line segments at true size. Where they would be too dense on paper or too many, head
 * joints are omitted and only every 2nd, 4th, … continuous line is kept.
 */
export function createSurfacePatternLines({
  pattern,
  regions,
  scale,
  transform,
}: SurfacePatternInput): Point2[][] {
  const isEdgeOn =
    Math.abs(transform.a * transform.d - transform.b * transform.c) < PARALLEL_TOLERANCE;
  if (isEdgeOn || regions.length === 0) {
    return [];
  }
  const regionSize = measureRegions(regions);
  const rings = regions.flat();
  const segments: Point2[][] = [];
  SURFACE_PATTERN_FAMILIES[pattern].forEach(family => {
    const size = measureLineFamily(family, transform, regionSize);
    const lineStep = roundUpToPowerOfTwo(
      Math.max(
        (MINIMUM_SPACING * scale) / Math.min(size.spacing, size.dashLength),
        size.estimatedSegmentCount / MAXIMUM_SEGMENT_COUNT,
      ),
    );
    if (!family.dash || lineStep === 1) {
      clipLineFamily({ ...family, spacing: family.spacing * lineStep }, transform, rings, segments);
    }
  });
  return segments;
}
