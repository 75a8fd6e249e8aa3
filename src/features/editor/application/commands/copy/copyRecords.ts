import { produce } from 'immer';
import { findDefinition } from '#features/model/domain';
import type { Command, Id, ModelTransform, RecordEntry, Transaction } from '#features/model/domain';
import { copyToClipboard } from './copyToClipboard';
import { insertCopy } from './insertCopy';
import { replaceReferencedIds } from './replaceReferencedIds';
import { validateCopyCount } from './validateCopyCount';

/** Copies the records with everything that they host, and returns the ids of all copies. */
export function copyRecords(ids: readonly Id[], transform: ModelTransform): Command<Id[]> {
  return transaction =>
    insertTransformedCopies(
      transaction,
      copyToClipboard(transaction, ids).entries,
      () => transform,
    );
}

/** References among `entries` become references among their copies. */
export function insertTransformedCopies(
  transaction: Transaction,
  entries: readonly RecordEntry[],
  getTransform: (entry: RecordEntry) => ModelTransform,
): Id[] {
  validateCopyCount(transaction, entries, 1);
  const { model, definitions } = transaction;
  const context = { model, transformedIds: new Set(entries.map(({ record }) => record.id)) };
  const transformedEntries = entries.map(entry =>
    produce(entry, draft => {
      findDefinition(definitions, entry)?.transform?.(draft.record, getTransform(entry), context);
    }),
  );

  const copyIds = entries.map(() => transaction.createId());
  const newIds = new Map(entries.map(({ record }, index) => [record.id, copyIds[index]]));
  const copies = transformedEntries.map((entry, index) =>
    insertCopy(transaction, replaceReferencedIds(entry, newIds), copyIds[index]),
  );
  entries.forEach((entry, index) =>
    findDefinition(definitions, entry)?.completeCopy?.(copies[index], transaction),
  );
  return copyIds;
}
