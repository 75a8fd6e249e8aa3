import { sumBy } from '#shared/domain/collections';
import { collectInBatches, runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import type { Document } from './document';
import { TABLE_NAMES, type ModelRecord, type RecordEntry } from './schema';

/** Visits the tables in the order of `TABLE_NAMES`. */
export function* visitRecords(document: Document, visit: (entry: RecordEntry) => void): Job<void> {
  const recordCount = sumBy(TABLE_NAMES, table => document[table].size);
  let progress = 0;
  for (const table of TABLE_NAMES) {
    const endProgress = progress + document[table].size / recordCount;
    const records = yield* collectInBatches<ModelRecord>(document[table].values());
    const tableJob = runInBatches(records, record => visit({ table, record } as RecordEntry));
    yield* scaleProgress(tableJob, progress, endProgress);
    progress = endProgress;
  }
}
