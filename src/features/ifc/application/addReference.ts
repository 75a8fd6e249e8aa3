import type { Command, RecordEntry } from '#features/model/domain';

/** Inserts the records from `readIfcReference` as one undo step. */
export function addReference(entries: readonly RecordEntry[]): Command {
  return transaction => {
    entries.forEach(({ table, record }) => transaction.putRecord(table, record));
  };
}
