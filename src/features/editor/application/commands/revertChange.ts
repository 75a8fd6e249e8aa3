import type { RecordChange, Transaction } from '#features/model/domain';

export function revertChange(transaction: Transaction, { table, id, before }: RecordChange): void {
  if (before) {
    transaction.putRecord(table, before);
  } else {
    transaction.deleteRecord(id);
  }
}
