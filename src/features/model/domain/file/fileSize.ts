import { sumBy } from '#shared/domain/collections';
import { MAXIMUM_FILE_SIZE_BYTES } from '#shared/domain/files';
import { RecordReader, type Document } from '../document';
import { createProjectFileError } from './fileErrors';
import { LINE_TABLE_NAMES, serializeRecordLine } from './recordLines';

/** What an import must leave free for the header and for later modelling. */
const RESERVED_BYTE_COUNT = 5_000_000;

/** UTF-8 takes at most 3 bytes for one UTF-16 code unit. */
const MAXIMUM_BYTES_PER_CODE_UNIT = 3;

/** Refuses `lines` if their file would be too large to open again. */
export function validateFileSize(
  lines: readonly string[],
  maximumByteCount = MAXIMUM_FILE_SIZE_BYTES,
): void {
  const length = sumBy(lines, line => line.length + 1);
  if (length * MAXIMUM_BYTES_PER_CODE_UNIT <= maximumByteCount) {
    return;
  }
  if (length > maximumByteCount || length + sumBy(lines, countExtraBytes) > maximumByteCount) {
    throw createProjectFileError(
      'projectTooLarge',
      `the file must have at most ${maximumByteCount} bytes, received ${length} characters`,
    );
  }
}

/** Refuses a document whose file would be close to the size limit. */
export function validateDocumentSize(document: Document): void {
  const records = new RecordReader(document);
  const lines = LINE_TABLE_NAMES.flatMap(table =>
    records.listRecords(table).map(record => serializeRecordLine(table, record)),
  );
  validateFileSize(lines, MAXIMUM_FILE_SIZE_BYTES - RESERVED_BYTE_COUNT);
}

/** Returns an upper bound for the UTF-8 bytes of `line` beyond one for each code unit. */
function countExtraBytes(line: string): number {
  const nonAsciiLength = sumBy(line.match(/[^ -~]+/g) ?? [], run => run.length);
  return nonAsciiLength * (MAXIMUM_BYTES_PER_CODE_UNIT - 1);
}
