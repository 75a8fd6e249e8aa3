import { getSpatialDefinition } from '#features/model/domain';
import type { Id, Model, RecordReader } from '#features/model/domain';
import { expandBounds3, mergeBounds3, type Bounds3 } from '#shared/domain/geometry';

/** Covers a join, which can trim an element that its neighbour's bounds do not touch. */
const NEIGHBOUR_DISTANCE_MM = 1500;

/** Returns the elements whose rules an edit of `affectedIds` can break without any reference. */
export function listNeighbourIds(
  model: Model,
  previous: RecordReader,
  affectedIds: readonly Id[],
): Id[] {
  const { definitions } = model;
  const categories = model.indexes.elements
    .listCategories()
    .filter(category => getSpatialDefinition(definitions, category).isValidatedWithNeighbours);
  const listBounds = (records: RecordReader): Bounds3[] =>
    affectedIds
      .flatMap(id => records.findRecord('elements', id) ?? [])
      .map(element =>
        getSpatialDefinition(definitions, element.category).getBounds(element, records),
      );
  const editedBounds = categories.length > 0 ? [previous, model].flatMap(listBounds) : [];
  if (editedBounds.length === 0) {
    return [];
  }
  const searchBounds = expandBounds3(editedBounds.reduce(mergeBounds3), NEIGHBOUR_DISTANCE_MM);
  return model.indexes.elements.search(searchBounds, categories);
}
