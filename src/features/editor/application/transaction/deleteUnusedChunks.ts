import { listReferencedIds, type Model, type Transaction } from '#features/model/domain';

/** Deletes each chunk whose last user the pending edit deletes, so that the file shrinks with it. */
export function deleteUnusedChunks(model: Model, { deleteRecord }: Transaction): void {
  const releasedIds = model
    .getPendingChange()
    .recordChanges.flatMap(({ table, before, after }) =>
      after ? [] : listReferencedIds(table, before),
    );
  for (const id of new Set(releasedIds)) {
    if (
      model.findRecord('chunks', id) &&
      model.indexes.references.listDependentIds(id).length === 0
    ) {
      deleteRecord(id);
    }
  }
}
