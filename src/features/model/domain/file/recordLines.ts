import { z } from 'zod';
import { encodeRecord, selectRecordSchema } from '../document';
import { TABLE_NAMES } from '../schema';
import type { ModelRecord, RecordEntry, TableName } from '../schema';
import { createProjectFileError } from './fileErrors';
import { parseJsonLine } from './jsonLines';

/** The project record is part of the header. */
export const LINE_TABLE_NAMES = TABLE_NAMES.filter(table => table !== 'project');

export const ELEMENT_LINE_PATTERN = /^\{\s*"table"\s*:\s*"elements"/;

const lineSchema = z.object({ table: z.enum(LINE_TABLE_NAMES), record: z.unknown() });

/** Records are immutable, so a line stays valid for as long as its record is in memory. */
const linesByRecord = new WeakMap<ModelRecord, string>();

export function serializeRecordLine(table: TableName, record: ModelRecord): string {
  let line = linesByRecord.get(record);
  if (line === undefined) {
    line = JSON.stringify({ table, record: encodeRecord(table, record) });
    linesByRecord.set(record, line);
  }
  return line;
}

export function parseRecordLine(line: string): RecordEntry {
  const { table, record: fields } = parseFields(lineSchema, parseJsonLine(line), line);
  const schema = selectRecordSchema(table, fields);
  const record = parseFields<ModelRecord>(schema, fields, line);
  linesByRecord.set(record, line);
  return { table, record } as RecordEntry;
}

function parseFields<Output>(schema: z.ZodType<Output>, fields: unknown, line: string): Output {
  const result = schema.safeParse(fields);
  if (!result.success) {
    throw createProjectFileError(
      'damagedFile',
      `invalid line starting with ${line.slice(0, 60)}: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
