import {
  expandBounds2,
  getBoundsCentre2,
  hasBoundsOverlap2,
  isBoundsInside2,
} from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';

/** In paper mm. */
const SPACING = 10;

/**
 * Returns the centre of the first position, in reading order, where `bounds` fits in `area` clear
 * of `obstacles`. Without one it returns the centre of `area`.
 */
export function findFreeCentre(
  bounds: Bounds2,
  area: Bounds2,
  obstacles: readonly Bounds2[],
): Point2 {
  const width = bounds.maxX - bounds.minX;
  const height = bounds.maxY - bounds.minY;
  const centre = getBoundsCentre2(area);
  const lefts = [area.minX, ...obstacles.map(({ maxX }) => maxX)]
    .map(x => x + SPACING)
    .sort((a, b) => a - b);
  const tops = [area.maxY, ...obstacles.map(({ minY }) => minY)]
    .map(y => y - SPACING)
    .sort((a, b) => b - a);
  const freeBounds = tops
    .flatMap(maxY => lefts.map(minX => ({ minX, minY: maxY - height, maxX: minX + width, maxY })))
    .find(
      candidate =>
        isBoundsInside2(candidate, area) &&
        !obstacles.some(obstacle =>
          hasBoundsOverlap2(expandBounds2(obstacle, SPACING / 2), candidate),
        ),
    );
  return freeBounds ? getBoundsCentre2(freeBounds) : centre;
}
