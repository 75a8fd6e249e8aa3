import { produce } from 'immer';
import { createBulkCommand, findDefinition, mapEditItems } from '#features/model/domain';
import type { Command, Id, ModelTransform, RecordEntry, Transaction } from '#features/model/domain';
import { scaleProgress, type Job } from '#shared/domain/job';
import { copyToClipboard } from './copyToClipboard';
import { insertCopy } from './insertCopy';
import { replaceReferencedIds } from './replaceReferencedIds';
import { validateCopyCount } from './validateCopyCount';

/** Copies the records with everything that they host, and returns the ids of all copies. */
export function copyRecords(ids: readonly Id[], transform: ModelTransform): Command<Id[]> {
  return createBulkCommand(transaction =>
    insertTransformedCopies(
      transaction,
      copyToClipboard(transaction, ids).entries,
      () => transform,
    ),
  );
}

/** References among `entries` become references among their copies. */
export function* insertTransformedCopies(
  transaction: Transaction,
  entries: readonly RecordEntry[],
  getTransform: (entry: RecordEntry) => ModelTransform,
): Job<Id[]> {
  validateCopyCount(transaction, entries, 1);
  const { model, definitions } = transaction;
  const context = { model, transformedIds: new Set(entries.map(({ record }) => record.id)) };
  const transforms = mapEditItems(entries, entry =>
    produce(entry, draft => {
      findDefinition(definitions, entry)?.transform?.(draft.record, getTransform(entry), context);
    }),
  );
  const transformedEntries = yield* scaleProgress(transforms, 0, 0.3);

  const copyIds = entries.map(() => transaction.createId());
  const newIds = new Map(entries.map(({ record }, index) => [record.id, copyIds[index]]));
  const insertions = mapEditItems(transformedEntries, (entry, index) =>
    insertCopy(transaction, replaceReferencedIds(entry, newIds), copyIds[index]),
  );
  const copies = yield* scaleProgress(insertions, 0.3, 0.7);
  yield* scaleProgress(transaction.updateIndexInSteps(), 0.7, 0.9);

  const completions = mapEditItems(entries, (entry, index) =>
    findDefinition(definitions, entry)?.completeCopy?.(copies[index], transaction),
  );
  yield* scaleProgress(completions, 0.9, 1);
  return copyIds;
}
