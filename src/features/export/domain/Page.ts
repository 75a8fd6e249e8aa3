import type { DisplayList } from '#shared/domain/display-list';
import { expandBounds2, isEmptyBounds, type Bounds2 } from '#shared/domain/geometry';
import { createExportError } from './exportErrors';

const PAGE_MARGIN_MM = 10;

/** The paper that holds one drawing at its scale. */
export interface Page {
  /** In paper mm. */
  readonly width: number;
  readonly height: number;
  /** The edges of the page, in view coordinates. */
  readonly bounds: Bounds2;
}

export function createPage({ bounds: drawingBounds, scale }: DisplayList): Page {
  if (isEmptyBounds(drawingBounds)) {
    throw createExportError('emptyDrawing', 'displayList.bounds is empty');
  }
  const bounds = expandBounds2(drawingBounds, PAGE_MARGIN_MM * scale);
  return {
    width: (bounds.maxX - bounds.minX) / scale,
    height: (bounds.maxY - bounds.minY) / scale,
    bounds,
  };
}
