import type { Command, Id } from '#features/model/domain';
import { listHostedIds } from './listHostedIds';

/** Deletes the records together with everything that they host. */
export function deleteRecords(ids: readonly Id[]): Command {
  return transaction => {
    [...listHostedIds(transaction, ids), ...ids].forEach(id => transaction.deleteRecord(id));
  };
}
