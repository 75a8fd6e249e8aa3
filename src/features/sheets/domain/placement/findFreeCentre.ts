import {
  addScaled2,
  calculateBounds2,
  clamp,
  expandBounds2,
  intersectBounds2,
} from '#shared/domain/geometry';
import type { Bounds2, Point2, Vector2 } from '#shared/domain/geometry';

/** In paper mm. */
const SPACING = 10;

/** Returns the first position, in reading order, at which `bounds` covers the least of `obstacles`. */
export function findFreeCentre(
  bounds: Bounds2,
  area: Bounds2,
  obstacles: readonly Bounds2[],
): Point2 {
  const size = getSize(bounds);
  const lefts = [area.minX, ...obstacles.map(({ maxX }) => maxX)].sort((a, b) => a - b);
  const tops = [area.maxY, ...obstacles.map(({ minY }) => minY)].sort((a, b) => b - a);
  const centres = tops
    .flatMap(top =>
      lefts.map(left => ({ x: left + SPACING + size.x / 2, y: top - SPACING - size.y / 2 })),
    )
    .map(centre => clampCentre(centre, bounds, area));
  const coveredAreas = centres.map(centre => {
    const candidate = calculateBounds2([-0.5, 0.5].map(factor => addScaled2(centre, size, factor)));
    return obstacles
      .flatMap(obstacle => intersectBounds2(obstacle, candidate) ?? [])
      .map(getSize)
      .reduce((sum, { x, y }) => sum + x * y, 0);
  });
  return centres[coveredAreas.indexOf(Math.min(...coveredAreas))];
}

/** Returns the nearest centre at which `bounds` is inside `area`, or in its middle if it is too large. */
export function clampCentre(centre: Point2, bounds: Bounds2, area: Bounds2): Point2 {
  const size = getSize(bounds);
  const { minX, minY, maxX, maxY } = expandBounds2(area, -SPACING);
  return {
    x: clampCoordinate(centre.x, size.x, minX, maxX),
    y: clampCoordinate(centre.y, size.y, minY, maxY),
  };
}

function clampCoordinate(value: number, length: number, minimum: number, maximum: number): number {
  const inset = Math.min(length, maximum - minimum) / 2;
  return clamp(value, minimum + inset, maximum - inset);
}

function getSize({ minX, minY, maxX, maxY }: Bounds2): Vector2 {
  return { x: maxX - minX, y: maxY - minY };
}
