import { expandBounds2, extrudeBounds, type Bounds2, type Bounds3 } from '#shared/domain/geometry';
import { unprojectBounds } from '../projection/viewBounds';
import type { ViewSetup } from '../ViewSetup';

/** Mitres and door swings extend beyond the bounds by which an element is indexed. */
const SEARCH_MARGIN_MM = 1500;

/** Returns the model bounds in which to search for the elements that can appear in `bounds`. */
export function getSearchBounds({ view, projection }: ViewSetup, bounds: Bounds2): Bounds3 {
  const modelBounds = unprojectBounds(projection, bounds);
  const overheadHeight = view.kind === 'plan' ? view.viewRange.top - view.viewRange.cut : 0;
  return extrudeBounds(
    expandBounds2(modelBounds, SEARCH_MARGIN_MM),
    modelBounds.minZ,
    modelBounds.maxZ + overheadHeight,
  );
}
