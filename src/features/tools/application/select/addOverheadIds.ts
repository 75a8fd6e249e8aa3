import { getRepresentedCategory } from '#features/elements/domain';
import type { Category, Id } from '#features/model/domain';
import { isElementDimmed, isElementVisible } from '#features/views/domain';
import { extrudeBounds, isBoundsInside2, type Bounds2 } from '#shared/domain/geometry';
import type { ToolHost } from '../ToolHost';
import { findHostId } from './selectionQueries';

/** A box with one of these holds a part of the building, and not only furniture or notes. */
const BUILDING_CATEGORIES: readonly Category[] = ['wall', 'curtainWall', 'column', 'room'];

/**
 * Returns `ids` together with the elements of a floor plan's level that lie above its cut and within
 * `bounds`, such as ceilings and their lights. The plan does not show them, so no box could pick them.
 */
export function addOverheadIds(host: ToolHost, ids: readonly Id[], bounds: Bounds2): readonly Id[] {
  const { model } = host.editor;
  const view = host.view.getView();
  const hasBuildingPart = ids.some(id => {
    const element = model.findRecord('elements', id);
    return element && BUILDING_CATEGORIES.includes(getRepresentedCategory(element));
  });
  if (view.kind !== 'plan' || !hasBuildingPart) {
    return ids;
  }
  const cutElevation = host.view.getFrame().origin.z;
  const overheadIds = model
    .searchAllScopes(extrudeBounds(bounds, cutElevation, Infinity))
    .filter(element => element.levelId === view.levelId && !findHostId(host, element.id))
    .filter(element => {
      const elementBounds = model.measureElements([element]);
      return (
        elementBounds.minZ > cutElevation &&
        isBoundsInside2(elementBounds, bounds) &&
        isBoundsInside2(elementBounds, view.cropBox ?? bounds)
      );
    })
    .filter(element => isElementVisible(model, view, element) && !isElementDimmed(view, element))
    .map(element => element.id);
  return Array.from(new Set([...ids, ...overheadIds]));
}
