import { collectInBatches, runInBatches, type Job } from '#shared/domain/job';
import { RecordReader } from '../document';
import { serializeHeader } from './fileHeader';
import { validateFileSize } from './fileSize';
import type { ProjectRevision } from './ProjectRevision';
import { LINE_TABLE_NAMES, serializeRecordLine } from './recordLines';
import { sortIds } from './sortIds';

/** Keeps a step short even if none of its records has been serialised before. */
const RECORDS_PER_STEP = 20;

/** Joining this many characters, or passing them to native code, takes a few ms. */
const SEGMENT_LENGTH = 1_000_000;

/**
 * Returns the file's text as consecutive segments, so that no step handles the whole of it. Orders
 * the records by table and then by id, so equal documents give equal text.
 */
export function* serializeProjectSegments({
  document,
  revisionId,
}: ProjectRevision): Job<string[]> {
  const records = new RecordReader(document);
  const segments: string[] = [];
  let lines = [serializeHeader({ revisionId, project: records.getProject() })];
  let length = 0;
  let recordCount = 0;

  function endSegment(): void {
    segments.push(lines.concat('').join('\n'));
    lines = [];
    length = 0;
  }

  function addRecordLine(line: string): void {
    lines.push(line);
    length += line.length;
    recordCount++;
    if (length >= SEGMENT_LENGTH) {
      endSegment();
    }
  }

  for (const table of LINE_TABLE_NAMES) {
    const ids = yield* sortIds(yield* collectInBatches(document[table].keys()));
    yield* runInBatches(
      ids,
      id => addRecordLine(serializeRecordLine(table, records.getRecord(table, id))),
      RECORDS_PER_STEP,
    );
  }
  lines.push(JSON.stringify({ recordCount }));
  endSegment();
  validateFileSize(segments);
  return segments;
}

/** For callers that need one string. Its last step grows with the document, so saving avoids it. */
export function* serializeProjectFile(revision: ProjectRevision): Job<string> {
  return (yield* serializeProjectSegments(revision)).join('');
}
