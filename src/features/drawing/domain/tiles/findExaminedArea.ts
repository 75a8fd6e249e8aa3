import {
  EMPTY_BOUNDS,
  expandBounds2,
  intersectBounds2,
  mergeBounds2,
} from '#shared/domain/geometry';
import type { Bounds2 } from '#shared/domain/geometry';
import type { Projection } from '../projection/Projection';
import type { TileItem } from './Tile';

/** Keeps the outermost edges off the perimeter of the examined area, where no line is drawn. */
const CONTENT_MARGIN_MM = 10;

export function findExaminedArea(
  elements: readonly TileItem[],
  tileBounds: Bounds2,
  { cropBounds }: Projection,
): Bounds2 | undefined {
  const contentBounds = elements.map(element => element.bounds).reduce(mergeBounds2, EMPTY_BOUNDS);
  const area = intersectBounds2(tileBounds, expandBounds2(contentBounds, CONTENT_MARGIN_MM));
  return area && intersectBounds2(area, cropBounds);
}
