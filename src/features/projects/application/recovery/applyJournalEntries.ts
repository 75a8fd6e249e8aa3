import {
  applyRecordChange,
  createDocument,
  listReferencedIds,
  RecordReader,
  visitRecords,
} from '#features/model/domain';
import type { Document, JournalEntry, RecordEntry } from '#features/model/domain';
import type { Job } from '#shared/domain/job';

export function applyJournalEntries(
  document: Document,
  entries: readonly JournalEntry[],
): Document {
  return entries
    .flatMap(entry => ('changes' in entry ? entry.changes : []))
    .reduce(applyRecordChange, document);
}

/**
 * Applies `entries` to a revision other than the one that they were recorded on. A record that they
 * delete is kept if a remaining record of `otherRevision` refers to it.
 */
export function* mergeJournalEntries(
  otherRevision: Document,
  entries: readonly JournalEntry[],
): Job<Document> {
  let document = applyJournalEntries(otherRevision, entries);
  let missingEntries: RecordEntry[];
  do {
    missingEntries = yield* listMissingEntries(document, new RecordReader(otherRevision));
    document = createDocument(missingEntries, document);
  } while (missingEntries.length > 0);
  return document;
}

/** Returns the records of `source` that `document` refers to but does not contain. */
function* listMissingEntries(document: Document, source: RecordReader): Job<RecordEntry[]> {
  const records = new RecordReader(document);
  const missingEntries: RecordEntry[] = [];
  yield* visitRecords(document, ({ table, record }) => {
    const missingIds = listReferencedIds(table, record).filter(id => !records.locateRecord(id));
    missingEntries.push(...missingIds.flatMap(id => source.locateRecord(id) ?? []));
  });
  return missingEntries;
}
