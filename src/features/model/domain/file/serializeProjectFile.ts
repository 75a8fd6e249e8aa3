import { collectInBatches, runInBatches, type Job } from '#shared/domain/job';
import { RecordReader } from '../document';
import { serializeHeader } from './fileHeader';
import { validateFileSize } from './fileSize';
import type { ProjectRevision } from './ProjectRevision';
import { LINE_TABLE_NAMES, serializeRecordLine } from './recordLines';
import { sortIds } from './sortIds';

/** Keeps a step short even if none of its records has been serialised before. */
const RECORDS_PER_STEP = 20;

/** Orders the records by table and then by id, so equal documents give equal text. */
export function* serializeProjectFile({ document, revisionId }: ProjectRevision): Job<string> {
  const records = new RecordReader(document);
  const lines = [serializeHeader({ revisionId, project: records.getProject() })];
  for (const table of LINE_TABLE_NAMES) {
    const ids = yield* sortIds(yield* collectInBatches(document[table].keys()));
    yield* runInBatches(
      ids,
      id => lines.push(serializeRecordLine(table, records.getRecord(table, id))),
      RECORDS_PER_STEP,
    );
  }
  lines.push(`${JSON.stringify({ recordCount: lines.length - 1 })}\n`);
  validateFileSize(lines);
  return lines.join('\n');
}
