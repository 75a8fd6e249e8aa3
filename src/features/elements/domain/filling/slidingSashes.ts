import { expandBounds2, type Bounds2, type Point2 } from '#shared/domain/geometry';
import type { FillingPart } from './FillingPart';
import { convertToPlanPoint, type FillingLayout } from './getFillingLayout';

const TRACK_DEPTH_RATIO = 0.4;

/** From the wall's face. */
const ARROW_DISTANCE_MM = 150;
const MAXIMUM_ARROWHEAD_LENGTH_MM = 100;

/** Returns two sashes on separate tracks, whose stiles overlap in the middle. The first slides. */
export function buildSlidingSashes(
  { minZ, maxZ }: FillingPart,
  opening: Bounds2,
  { slot, stileWidth }: { slot: FillingPart['slot']; stileWidth: number },
): FillingPart[] {
  const middleZ = (minZ + maxZ) / 2;
  const trackDepth = (maxZ - minZ) * TRACK_DEPTH_RATIO;
  return [
    { outline: { ...opening, maxX: stileWidth / 2 }, minZ: middleZ, maxZ: middleZ + trackDepth },
    { outline: { ...opening, minX: -stileWidth / 2 }, minZ: middleZ - trackDepth, maxZ: middleZ },
  ].map(box => ({ ...box, role: 'leaf', slot, holes: [expandBounds2(box.outline, -stileWidth)] }));
}

/** Returns the polylines of an arrow at `y`, along the sliding sash of an opening of `width`. */
export function createSlideArrow(width: number, y: number): Point2[][] {
  const tip = { x: -0.12 * width, y };
  const headLength = Math.min(MAXIMUM_ARROWHEAD_LENGTH_MM, width / 12);
  const [upperBarb, lowerBarb] = [1, -1].map(sign => ({
    x: tip.x - headLength,
    y: y + (sign * headLength) / 2,
  }));
  return [
    [{ x: -0.36 * width, y }, tip],
    [upperBarb, tip, lowerBarb],
  ];
}

export function getPlanSlideArrow(layout: FillingLayout): Point2[][] {
  const { width, wallThickness } = layout.shape;
  return createSlideArrow(width, wallThickness / 2 + ARROW_DISTANCE_MM).map(points =>
    points.map(({ x, y }) => convertToPlanPoint(layout, x, y)),
  );
}
