import { z } from 'zod';
import { createModelError } from '../modelErrors';
import type { ModelRecord, TableName } from '../schema';
import { encodeLengths } from './encodeLengths';
import { selectRecordSchema } from './selectRecordSchema';

/**
 * Returns `record` as it would read back from a file: checked by its schema, with lengths rounded.
 * Throws a `RuleError` if a field is invalid.
 */
export function normalizeRecord(table: TableName, record: ModelRecord): ModelRecord {
  const schema = selectRecordSchema(table, record);
  const result = schema.safeParse(encodeLengths(schema, record));
  if (!result.success) {
    throw createModelError(
      'valueOutOfRange',
      `record "${record.id}" of table "${table}" is invalid: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/** Returns the fields of the normalised `record` as a file has them. */
export function encodeRecord(table: TableName, record: ModelRecord): unknown {
  return encodeLengths(selectRecordSchema(table, record), normalizeRecord(table, record));
}
