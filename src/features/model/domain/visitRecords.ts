import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import { RecordReader, type Document } from './document';
import { TABLE_NAMES, type RecordEntry } from './schema';

/** Visits the tables in the order of `TABLE_NAMES`. */
export function* visitRecords(document: Document, visit: (entry: RecordEntry) => void): Job<void> {
  const records = new RecordReader(document);
  const recordCount = TABLE_NAMES.reduce((count, table) => count + document[table].size, 0);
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
