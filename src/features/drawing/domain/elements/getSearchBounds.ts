import type { Id, ModelReader } from '#features/model/domain';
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

/** Returns model bounds that contain the solids of an element, without building them. */
export function getElementReach(model: ModelReader, id: Id): Bounds3 {
  const element = model.findRecord('elements', id);
  const bounds = model.measureElements(element ? [element] : []);
  return extrudeBounds(expandBounds2(bounds, SEARCH_MARGIN_MM), bounds.minZ, bounds.maxZ);
}
