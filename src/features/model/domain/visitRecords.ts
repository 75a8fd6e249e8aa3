import { sumBy } from '#shared/domain/collections';
import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import { RecordReader, type Document } from './document';
import { TABLE_NAMES, type RecordEntry } from './schema';

/** Visits the tables in the order of `TABLE_NAMES`. */
export function* visitRecords(document: Document, visit: (entry: RecordEntry) => void): Job<void> {
  const records = new RecordReader(document);
  const recordCount = sumBy(TABLE_NAMES, table => document[table].size);
  let progress = 0;
  for (const table of TABLE_NAMES) {
    const endProgress = progress + document[table].size / recordCount;
    const tableJob = runInBatches(records.listRecords(table), record =>
      visit({ table, record } as RecordEntry),
    );
    yield* scaleProgress(tableJob, progress, endProgress);
    progress = endProgress;
  }
}
