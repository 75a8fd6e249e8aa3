import {
  canReshapeDependents,
  createModelError,
  findDefinition,
  listReferencedIds,
  processEditItems,
  validateDocumentSize,
  validateElementCount,
} from '#features/model/domain';
import type { Id, Model, RecordChange, Transaction } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import type { RuleError } from '#shared/domain/errors';
import { scaleProgress, type Job } from '#shared/domain/job';
import { validatePinning } from './validatePinning';
import { validateRules } from './validateRules';

/** Throws a `RuleError` if the pending edit breaks a rule of a changed or dependent record. */
export function* validateTransaction(model: Model, transaction: Transaction): Job<void> {
  const { recordChanges } = model.getPendingChange();
  validateElementCount(model.getDocument().elements.size);
  if (recordChanges.some(({ table, after }) => table === 'chunks' && after)) {
    validateDocumentSize(model.getDocument());
  }
  const references = processEditItems(recordChanges, change => validateReferences(model, change));
  const deletions = processEditItems(recordChanges, change =>
    validateDeletion(transaction, change),
  );
  yield* scaleProgress(references, 0, 0.1);
  yield* scaleProgress(deletions, 0.1, 0.15);
  const affectedIds = listAffectedIds(model, recordChanges);
  const pins = processEditItems(affectedIds, id => validatePinning(transaction, id));
  yield* scaleProgress(pins, 0.15, 0.2);
  yield* scaleProgress(validateRules(model, transaction.previous, affectedIds), 0.2, 1);
}

function listAffectedIds(model: Model, changes: readonly RecordChange[]): Id[] {
  const ids = model.indexes.references.collectAffectedIds(
    changes.filter(canReshapeDependents).map(change => change.id),
  );
  changes.forEach(change => ids.add(change.id));
  return Array.from(ids);
}

function validateDeletion(
  { model, previous, definitions }: Transaction,
  { id, after }: RecordChange,
): void {
  const entry = after ? undefined : previous.locateRecord(id);
  if (entry) {
    findDefinition(definitions, entry)?.validateDeletion?.(entry.record, model);
  }
}

function validateReferences(model: Model, { table, id, after }: RecordChange): void {
  if (!after && model.indexes.references.listDependentIds(id).length > 0) {
    throw createRecordInUseError(model, id);
  }
  for (const referencedId of listReferencedIds(table, after)) {
    if (!model.locateRecord(referencedId)) {
      throw createRecordInUseError(model, referencedId);
    }
  }
}

function createRecordInUseError(model: Model, id: Id): RuleError {
  const dependents = model.listDependents(id);
  const groups = groupBy(dependents, entry => findDefinition(model.definitions, entry)?.labelKey);
  const counts = Array.from(groups)
    .flatMap(([labelKey, entries]) => (labelKey ? { labelKey, count: entries.length } : []))
    .sort((a, b) => b.count - a.count);
  return createModelError(
    'recordInUse',
    `missing record "${id}" has ${dependents.length} dependents`,
    {
      count: dependents.length,
      dependents: { counts },
    },
  );
}
