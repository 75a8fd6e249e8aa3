import { getSpatialDefinition } from '#features/model/domain';
import type { Id, Model } from '#features/model/domain';
import { expandBounds3, isEmptyBounds } from '#shared/domain/geometry';

/** Covers a join, which can trim an element that its neighbour's bounds do not touch. */
const NEIGHBOUR_DISTANCE_MM = 1500;

/** Returns the elements whose rules the pending edit can break without any reference. */
export function listNeighbourIds(model: Model): Id[] {
  const { definitions } = model;
  const categories = model.indexes.elements
    .listCategories()
    .filter(category => getSpatialDefinition(definitions, category).isValidatedWithNeighbours);
  const editedBounds = model.getPendingBounds();
  if (isEmptyBounds(editedBounds)) {
    return [];
  }
  const searchBounds = expandBounds3(editedBounds, NEIGHBOUR_DISTANCE_MM);
  return model.indexes.elements.search(searchBounds, categories);
}
