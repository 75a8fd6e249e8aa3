import { findDefinition } from '#features/model/domain';
import type { Id, Model, RecordChange, Transaction } from '#features/model/domain';

const MAXIMUM_PASS_COUNT = 16;

/** Runs `updateFromDependencies` for the dependents of changed records, until nothing changes. */
export function updateDependents(model: Model, transaction: Transaction): void {
  const processedChanges = new Set<RecordChange>();
  for (let passIndex = 0; passIndex < MAXIMUM_PASS_COUNT; passIndex++) {
    const changes = model
      .getPendingChange()
      .recordChanges.filter(change => !processedChanges.has(change));
    if (changes.length === 0) {
      return;
    }
    const dependentIds = new Set<Id>();
    for (const change of changes) {
      processedChanges.add(change);
      model.indexes.references.listDependentIds(change.id).forEach(id => dependentIds.add(id));
    }
    dependentIds.forEach(id => {
      const entry = model.locateRecord(id);
      if (entry) {
        findDefinition(model.definitions, entry)?.updateFromDependencies?.(
          entry.record,
          transaction,
        );
      }
    });
  }
  throw new Error(`dependent records still change after ${MAXIMUM_PASS_COUNT} passes`);
}
