import {
  createModelError,
  findDefinition,
  listReferencedIds,
  validateElementCount,
} from '#features/model/domain';
import type { Model, RecordChange, Transaction } from '#features/model/domain';
import { validatePinning } from './validatePinning';

/** Throws a `RuleError` if the pending edit breaks a rule of a changed or dependent record. */
export function validateTransaction(model: Model, transaction: Transaction): void {
  const { recordChanges } = model.getPendingChange();
  validateElementCount(model.getDocument().elements.size);
  recordChanges.forEach(change => validateReferences(model, change));

  const affectedIds = model.indexes.references.collectAffectedIds(
    recordChanges.map(change => change.id),
  );
  affectedIds.forEach(id => validatePinning(transaction, id));
  affectedIds.forEach(id => {
    const entry = model.locateRecord(id);
    if (entry) {
      findDefinition(model.definitions, entry)?.validate?.(entry.record, model);
    }
  });
}

function validateReferences(model: Model, { table, id, after }: RecordChange): void {
  if (!after) {
    const count = model.indexes.references.listDependentIds(id).length;
    if (count > 0) {
      throw createModelError('recordInUse', `record "${id}" has ${count} dependents`, { count });
    }
  }
  for (const referencedId of listReferencedIds(table, after)) {
    if (!model.locateRecord(referencedId)) {
      throw createModelError('recordInUse', `record "${id}" refers to missing "${referencedId}"`, {
        count: 1,
      });
    }
  }
}
