import { getPageBounds, type DisplayList } from '#shared/domain/display-list';
import { isEmptyBounds, type Bounds2 } from '#shared/domain/geometry';
import { createExportError } from './exportErrors';

/** The paper that holds one drawing at its scale. */
export interface Page {
  /** In paper mm. */
  readonly width: number;
  readonly height: number;
  /** The edges of the page, in view coordinates. */
  readonly bounds: Bounds2;
}

export function createPage(displayList: DisplayList): Page {
  const { scale } = displayList;
  if (isEmptyBounds(displayList.bounds)) {
    throw createExportError('emptyDrawing', 'displayList.bounds is empty');
  }
  const bounds = getPageBounds(displayList);
  return {
    width: (bounds.maxX - bounds.minX) / scale,
    height: (bounds.maxY - bounds.minY) / scale,
    bounds,
  };
}
