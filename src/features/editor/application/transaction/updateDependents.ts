import { findDefinition, processEditItems } from '#features/model/domain';
import type { Id, Model, RecordChange, Transaction } from '#features/model/domain';
import { scaleProgress, type Job } from '#shared/domain/job';

const MAXIMUM_PASS_COUNT = 16;

/** Runs `updateFromDependencies` for the dependents of changed records, until nothing changes. */
export function* updateDependents(model: Model, transaction: Transaction): Job<void> {
  const processedChanges = new Set<RecordChange>();
  for (let passIndex = 0; passIndex < MAXIMUM_PASS_COUNT; passIndex++) {
    // The first pass does nearly all of the work.
    const [start, middle] = passIndex === 0 ? [0, 0.7] : [1, 1];
    yield* scaleProgress(model.updateIndexInSteps(), start, middle);
    const changes = model
      .getPendingChange()
      .recordChanges.filter(change => !processedChanges.has(change));
    if (changes.length === 0) {
      return;
    }
    changes.forEach(change => processedChanges.add(change));
    const updates = processEditItems(listDependentIds(model, changes), id =>
      updateDependent(transaction, id),
    );
    yield* scaleProgress(updates, middle, 1);
  }
  throw new Error(`dependent records still change after ${MAXIMUM_PASS_COUNT} passes`);
}

function listDependentIds(model: Model, changes: readonly RecordChange[]): Id[] {
  const ids = changes.flatMap(change => model.indexes.references.listDependentIds(change.id));
  return Array.from(new Set(ids));
}

function updateDependent(transaction: Transaction, id: Id): void {
  const { model, definitions } = transaction;
  const entry = model.locateRecord(id);
  if (entry) {
    findDefinition(definitions, entry)?.updateFromDependencies?.(entry.record, transaction);
  }
}
