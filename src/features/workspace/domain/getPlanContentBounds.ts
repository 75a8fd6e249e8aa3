import { PAINT_ORDER, type DisplayList } from '#shared/domain/display-list';
import { mergeBounds2, type Bounds2 } from '#shared/domain/geometry';

const MARKER_PAINT_ORDERS: readonly number[] = [PAINT_ORDER.datum, PAINT_ORDER.cameraMarker];

/** Omits grids and view markers, which can lie far from the building, unless nothing else is drawn. */
export function getPlanContentBounds({ groups, bounds }: DisplayList): Bounds2 {
  const contentBounds = groups
    .filter(group => !MARKER_PAINT_ORDERS.includes(group.paintOrder))
    .map(group => group.bounds);
  return contentBounds.length > 0 ? contentBounds.reduce(mergeBounds2) : bounds;
}
