import { clamp, createRegion, getBoundsCorners } from '#shared/domain/geometry';
import type { Bounds2, Region } from '#shared/domain/geometry';
import type { FillingStyle, MaterialSlot } from './fillingFamilies';
import type { FillingTypeValues } from './readFillingType';

const MINIMUM_FRAME_SIZE_MM = 10;
const MAXIMUM_FRAME_WIDTH_RATIO = 1 / 10;
const GLASS_THICKNESS_MM = 24;

/**
 * A prism in the coordinates of a door or window: x from the centre of the opening away from the
 * hinge, y up from the sill, and z from the wall's centre line to the side that the leaf opens to.
 */
export interface FillingPart {
  readonly role: 'frame' | 'leaf' | 'glass' | 'bar' | 'handle' | 'sill';
  readonly slot: MaterialSlot;
  readonly outline: Bounds2;
  /** Sorted by x. A single hole may reach the bottom of `outline`. */
  readonly holes?: readonly Bounds2[];
  readonly minZ: number;
  readonly maxZ: number;
}

export interface OpeningSize {
  readonly width: number;
  readonly height: number;
  readonly wallThickness: number;
}

export interface FillingShape extends OpeningSize {
  readonly style: FillingStyle;
  readonly frameWidth: number;
  readonly frameDepth: number;
  readonly verticalBarCount: number;
  readonly horizontalBarCount: number;
}

/** Limits the type's frame to the opening, so that no value produces an inverted part. */
export function createFillingShape(
  { style, frameWidth, frameDepth, verticalBarCount, horizontalBarCount }: FillingTypeValues,
  { width, height, wallThickness }: OpeningSize,
): FillingShape {
  const maximumFrameWidth = Math.min(width, height) * MAXIMUM_FRAME_WIDTH_RATIO;
  return {
    style,
    width,
    height,
    wallThickness,
    verticalBarCount,
    horizontalBarCount,
    frameWidth: clamp(frameWidth, MINIMUM_FRAME_SIZE_MM, maximumFrameWidth),
    frameDepth: clamp(frameDepth, MINIMUM_FRAME_SIZE_MM, wallThickness),
  };
}

/** Divides `bounds` into `columnCount` equal columns that are `gap` apart. */
export function divideIntoColumns(bounds: Bounds2, columnCount: number, gap: number): Bounds2[] {
  const pitch = (bounds.maxX - bounds.minX + gap) / columnCount;
  return Array.from({ length: columnCount }, (_value, index) => ({
    minX: bounds.minX + index * pitch,
    minY: bounds.minY,
    maxX: bounds.minX + (index + 1) * pitch - gap,
    maxY: bounds.maxY,
  }));
}

/** Returns a pane for each hole of `part`, in the middle of its depth. */
export function createGlassParts({ holes = [], minZ, maxZ }: FillingPart): FillingPart[] {
  const inset = Math.max((maxZ - minZ - GLASS_THICKNESS_MM) / 2, (maxZ - minZ) / 3);
  return holes.map(outline => ({
    role: 'glass',
    slot: 'glass',
    outline,
    minZ: minZ + inset,
    maxZ: maxZ - inset,
  }));
}

/** Returns the part's elevation. An `xSign` of -1 mirrors it. */
export function getPartRegion({ outline, holes = [] }: FillingPart, xSign = 1): Region {
  const [outerRing, ...holeRings] = [outline, ...holes].map(bounds =>
    getBoundsCorners(bounds).map(({ x, y }) => ({ x: x * xSign, y })),
  );
  if (holes[0]?.minY !== outline.minY) {
    return createRegion(outerRing, holeRings);
  }
  const [bottomLeft, bottomRight, topRight, topLeft] = holeRings[0];
  return createRegion([
    outerRing[0],
    bottomLeft,
    topLeft,
    topRight,
    bottomRight,
    ...outerRing.slice(1),
  ]);
}

/** Returns a horizontal cut through the part and its holes. The y of each rectangle is its z. */
export function getPartSections({ outline, holes = [], minZ, maxZ }: FillingPart): Bounds2[] {
  return [outline.minX, ...holes.map(hole => hole.maxX)].map((minX, index) => ({
    minX,
    minY: minZ,
    maxX: holes[index]?.minX ?? outline.maxX,
    maxY: maxZ,
  }));
}
