import { getElementGeometry, getEmbeddingHostId } from '#features/elements/domain';
import type { Id, ModelReader, View } from '#features/model/domain';
import { findAppearance } from '#features/views/domain';
import { canBuildGeometry } from '../canBuildGeometry';
import type { SeamInput } from './SeamTable';

/** Builds the element's solids if `view` shows it. Returns undefined if it has no edges there. */
export function findSeamInput(records: ModelReader, view: View, id: Id): SeamInput | undefined {
  const element = records.findRecord('elements', id);
  const model = element && findAppearance(records, view, element)?.model;
  // Edges would cover a thin bar entirely, and comparing hundreds of bars in pairs is slow.
  if (!model || !canBuildGeometry(model, id) || getEmbeddingHostId(element)) {
    return undefined;
  }
  return {
    // Without the category, each wall edit would compare a floor with the walls that stand on it.
    groupKey: `${element.category}/${model.scope.stage ?? 'end'}`,
    geometry: getElementGeometry(model, id),
  };
}
