import { z } from 'zod';
import { createModelError } from '../modelErrors';
import type { ModelRecord, TableName } from '../schema';
import { selectRecordSchema } from './selectRecordSchema';

/** Returns `record` as it would read back from a file: checked by its schema, with lengths rounded. */
export function normalizeRecord(table: TableName, record: ModelRecord): ModelRecord {
  return selectRecordSchema(table, record).parse(encodeRecord(table, record));
}

/** Returns the fields of `record` as a file has them. Throws a `RuleError` if one is invalid. */
export function encodeRecord(table: TableName, record: ModelRecord): unknown {
  const encoding = z.safeEncode(selectRecordSchema(table, record), record);
  if (!encoding.success) {
    throw createModelError(
      'valueOutOfRange',
      `record "${record.id}" of table "${table}" is invalid: ${z.prettifyError(encoding.error)}`,
    );
  }
  return encoding.data;
}
