import { type ElementGeometry } from '#features/elements/domain';
import type { Element } from '#features/model/domain';
import { clipToSectionBox, getStyledGeometry, type Appearance } from '#features/views/domain';
import type { ViewSetup } from '../ViewSetup';
import { clipGeometry } from './clipGeometry';

/** Returns the part of an element that is inside the section box, or not buried in the ground. */
export function getShownGeometry(
  appearance: Appearance,
  { view, groundElevation }: ViewSetup,
  element: Element,
): ElementGeometry {
  const geometry = clipToSectionBox(getStyledGeometry(appearance, element), view);
  return groundElevation === undefined
    ? geometry
    : clipGeometry(geometry, { normal: { x: 0, y: 0, z: -1 }, distance: -groundElevation });
}
