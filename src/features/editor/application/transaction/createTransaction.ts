import isEqual from 'fast-deep-equal';
import { produce } from 'immer';
import { findDefinition, normalizeRecord, RecordReader } from '#features/model/domain';
import type { Id, Model, ModelRecord, TableName, Transaction } from '#features/model/domain';

/** `model` must have a pending edit. */
export function createTransaction(model: Model, createId: () => Id): Transaction {
  function putRecord(table: TableName, record: ModelRecord): void {
    const before = model.findRecord(table, record.id);
    if (record === before) {
      return;
    }
    const after = normalizeRecord(table, record);
    // An edit that rounds to the stored value must not invalidate geometry or add an undo step.
    if (!before || !isEqual(before, after)) {
      model.applyChange({ table, id: record.id, before, after });
    }
  }

  const transaction: Transaction = {
    model,
    previous: new RecordReader(model.getDocument()),
    definitions: model.definitions,
    createId,
    putRecord,
    updateIndexInSteps: () => model.updateIndexInSteps(),
    updateRecord: (table, record, recipe) => {
      const currentRecord = model.getRecord(table, record.id) as typeof record;
      putRecord(
        table,
        produce(currentRecord, draft => {
          recipe(draft);
        }),
      );
    },
    deleteRecord: id => {
      const entry = model.locateRecord(id);
      if (entry) {
        model.applyChange({ table: entry.table, id, before: entry.record });
        findDefinition(model.definitions, entry)?.completeDeletion?.(entry.record, transaction);
      }
    },
  };
  return transaction;
}
