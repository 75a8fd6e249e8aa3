import { getEmbeddingHostId } from '#features/elements/domain';
import type { CameraView, Id, ModelReader } from '#features/model/domain';
import { findShownElement } from '../findShownElement';
import type { SeamInput } from './SeamInput';

/** Builds the element's solids if `view` shows it. Returns undefined if it has no edges there. */
export function findSeamInput(model: ModelReader, view: CameraView, id: Id): SeamInput | undefined {
  const shownElement = findShownElement(model, view, id);
  // Edges would cover a thin bar entirely, and comparing hundreds of bars in pairs is slow.
  if (!shownElement || getEmbeddingHostId(shownElement.element)) {
    return undefined;
  }
  const { element, appearance, geometry, instance } = shownElement;
  // Without the category, each wall edit would compare a floor with the walls that stand on it.
  const groupKey = `${element.category}/${appearance.model.scope.stage ?? 'end'}`;
  return { groupKey, geometry, offset: instance?.offset };
}
