import { findElementInstance, getElementGeometry } from '#features/elements/domain';
import type { ElementGeometry, ElementInstance } from '#features/elements/domain';
import type { CameraView, Element, Id, ModelReader } from '#features/model/domain';
import { findAppearance, type Appearance } from '#features/views/domain';
import { expandBounds3, hasBoundsOverlap3 } from '#shared/domain/geometry';

/** Mitres extend beyond the bounds by which an element is indexed. */
const SECTION_BOX_MARGIN_MM = 1500;

export interface ShownElement {
  readonly element: Element;
  readonly appearance: Appearance;
  /** For an instance this is its prototype, so the scene needs no solids in model coordinates. */
  readonly geometry: ElementGeometry;
  readonly instance: ElementInstance | undefined;
}

/** Builds no solids. Returns undefined if `view` hides the element or its section box is far away. */
export function findSceneAppearance(
  model: ModelReader,
  view: CameraView,
  element: Element,
): Appearance | undefined {
  const area = view.sectionBox && expandBounds3(view.sectionBox, SECTION_BOX_MARGIN_MM);
  const isOutside = area && !hasBoundsOverlap3(model.measureElements([element]), area);
  return isOutside ? undefined : findAppearance(model, view, element);
}

/** The scene leaves out an element whose geometry fails. Drawings show a marker in its place. */
export function findShownElement(
  model: ModelReader,
  view: CameraView,
  id: Id,
): ShownElement | undefined {
  const element = model.findRecord('elements', id);
  const appearance = element && findSceneAppearance(model, view, element);
  if (!appearance) {
    return undefined;
  }
  try {
    const instance = findElementInstance(appearance.model, element);
    const geometry = instance?.prototype ?? getElementGeometry(appearance.model, id);
    return { element, appearance, geometry, instance };
  } catch {
    return undefined;
  }
}
