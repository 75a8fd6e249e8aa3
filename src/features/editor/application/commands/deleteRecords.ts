import { createBulkCommand, processEditItems, type Command, type Id } from '#features/model/domain';
import { listHostedIds } from './listHostedIds';

/** Deletes the records together with everything that they host. */
export function deleteRecords(ids: readonly Id[]): Command {
  return createBulkCommand(transaction =>
    processEditItems(listHostedIds(transaction, ids).concat(ids), transaction.deleteRecord),
  );
}
