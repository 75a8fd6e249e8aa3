import { z } from 'zod';
import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import { createDocument, type Document } from '../document';
import { MAXIMUM_ELEMENT_COUNT, validateElementCount } from '../modelErrors';
import type { Id, Project, RecordEntry } from '../schema';
import { createProjectFileError } from './fileErrors';
import { parseHeader } from './fileHeader';
import { parseJsonLine, splitLines } from './jsonLines';
import type { ProjectRevision } from './ProjectRevision';
import { ELEMENT_LINE_PATTERN, parseRecordLine } from './recordLines';

const CHARACTERS_PER_STEP = 12_000;
const COUNTED_LINES_PER_STEP = 1000;

const trailerSchema = z.object({ recordCount: z.int() });

/** Checks the file's structure and each record's schema. `loadProjectFile` checks the rest. */
export function* parseProjectFile(text: string): Job<ProjectRevision> {
  const lines = yield* splitLines(text);
  if (lines.length === 0) {
    throw createProjectFileError('emptyFile', 'the file has only blank lines');
  }
  const { project, revisionId } = parseHeader(lines[0]);
  const recordLines = lines.slice(1, -1);
  validateTrailer(lines[lines.length - 1], recordLines.length);
  if (recordLines.length > MAXIMUM_ELEMENT_COUNT) {
    validateElementCount(yield* scaleProgress(countElementLines(recordLines), 0, 0));
  }
  const document = yield* parseDocument(project, recordLines);
  validateElementCount(document.elements.size);
  return { document, revisionId };
}

function validateTrailer(line: string, recordCount: number): void {
  const trailer = trailerSchema.safeParse(parseJsonLine(line));
  if (!trailer.success) {
    throw createProjectFileError('truncatedFile', 'the last line is not a trailer');
  }
  if (trailer.data.recordCount !== recordCount) {
    throw createProjectFileError(
      'damagedFile',
      `recordCount is ${trailer.data.recordCount}, but the file has ${recordCount} record lines`,
    );
  }
}

/** Does not parse the lines, and so misses those that another program wrote in another key order. */
function* countElementLines(lines: readonly string[]): Job<number> {
  let elementCount = 0;
  yield* runInBatches(
    lines,
    line => {
      elementCount += ELEMENT_LINE_PATTERN.test(line) ? 1 : 0;
    },
    COUNTED_LINES_PER_STEP,
  );
  return elementCount;
}

function* parseDocument(project: Project, lines: readonly string[]): Job<Document> {
  let document = createDocument([{ table: 'project', record: project }]);
  const ids = new Set([project.id]);
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    yield lineIndex / lines.length;
    const entries = parseBatch(lines, lineIndex);
    entries.forEach(({ record }) => addUniqueId(ids, record.id));
    document = createDocument(entries, document);
    lineIndex += entries.length;
  }
  return document;
}

/** A batch is limited by its length, since a chunk record is hundreds of times an element's size. */
function parseBatch(lines: readonly string[], startIndex: number): RecordEntry[] {
  const entries: RecordEntry[] = [];
  let length = 0;
  for (let index = startIndex; index < lines.length && length < CHARACTERS_PER_STEP; index++) {
    entries.push(parseRecordLine(lines[index]));
    length += lines[index].length;
  }
  return entries;
}

function addUniqueId(ids: Set<Id>, id: Id): void {
  if (ids.has(id)) {
    throw createProjectFileError('damagedFile', `more than one record has the id "${id}"`);
  }
  ids.add(id);
}
