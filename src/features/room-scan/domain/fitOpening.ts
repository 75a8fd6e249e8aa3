import { getMaximumBy } from '#shared/domain/collections';
import { clamp, getBoundsArea, intersectBounds2, type Bounds2 } from '#shared/domain/geometry';

const MINIMUM_OPENING_SIZE_MM = 200;

/** Openings that share more than this part of the smaller one are two scans of one opening. */
const DUPLICATE_AREA_FRACTION = 0.5;

/** A rectangle in the elevation of a wall: x along its base line, and y above its level. */
export type WallRectangle = Bounds2;

export function isSameOpening(a: WallRectangle, b: WallRectangle): boolean {
  const overlap = intersectBounds2(a, b);
  return (
    overlap !== undefined &&
    getBoundsArea(overlap) > DUPLICATE_AREA_FRACTION * Math.min(getBoundsArea(a), getBoundsArea(b))
  );
}

/**
 * Slides `opening` into `wall`, then trims it to the wall and clear of `neighbours`. Returns
 * undefined if too little of it remains.
 */
export function fitOpening(
  opening: WallRectangle,
  wall: WallRectangle,
  neighbours: readonly WallRectangle[],
): WallRectangle | undefined {
  const width = Math.min(opening.maxX - opening.minX, wall.maxX - wall.minX);
  const minX = clamp(opening.minX, wall.minX, wall.maxX - width);
  const insideWall = intersectBounds2({ ...opening, minX, maxX: minX + width }, wall);
  if (!insideWall) {
    return undefined;
  }
  const fitted = neighbours.reduce(trimRectangle, insideWall);
  const smallerSize = Math.min(fitted.maxX - fitted.minX, fitted.maxY - fitted.minY);
  return smallerSize >= MINIMUM_OPENING_SIZE_MM ? fitted : undefined;
}

/** Returns the largest part of `rectangle` on one side of `obstacle`. */
function trimRectangle(rectangle: WallRectangle, obstacle: WallRectangle): WallRectangle {
  if (!intersectBounds2(rectangle, obstacle)) {
    return rectangle;
  }
  return getMaximumBy(
    [
      { ...rectangle, maxX: obstacle.minX },
      { ...rectangle, minX: obstacle.maxX },
      { ...rectangle, maxY: obstacle.minY },
      { ...rectangle, minY: obstacle.maxY },
    ],
    getBoundsArea,
  );
}
