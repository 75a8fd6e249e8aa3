import { listReferencedIds, processEditItems } from '#features/model/domain';
import type { Model, Transaction } from '#features/model/domain';
import type { Job } from '#shared/domain/job';

/** Deletes each chunk whose last user the pending edit deletes, so that the file shrinks with it. */
export function deleteUnusedChunks(model: Model, { deleteRecord }: Transaction): Job<void> {
  const deletions = model.getPendingChange().recordChanges.filter(({ after }) => !after);
  return processEditItems(deletions, ({ table, before }) => {
    for (const id of listReferencedIds(table, before)) {
      if (
        model.findRecord('chunks', id) &&
        model.indexes.references.listDependentIds(id).length === 0
      ) {
        deleteRecord(id);
      }
    }
  });
}
