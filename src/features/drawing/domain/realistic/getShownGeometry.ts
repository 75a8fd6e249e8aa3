import { getElementGeometry, type ElementGeometry } from '#features/elements/domain';
import type { Id, ModelReader } from '#features/model/domain';
import { clipToSectionBox } from '#features/views/domain';
import type { ViewSetup } from '../ViewSetup';
import { clipGeometry } from './clipGeometry';

/** Returns the part of an element that is inside the section box, or not buried in the ground. */
export function getShownGeometry(
  model: ModelReader,
  { view, groundElevation }: ViewSetup,
  elementId: Id,
): ElementGeometry {
  const geometry = clipToSectionBox(getElementGeometry(model, elementId), view);
  return groundElevation === undefined
    ? geometry
    : clipGeometry(geometry, { normal: { x: 0, y: 0, z: -1 }, distance: -groundElevation });
}
