import { z } from 'zod';
import { createModelError } from '../modelErrors';
import type { ModelRecord, TableName } from '../schema';
import { selectRecordSchema } from './selectRecordSchema';

/** Returns `record` as it would read back from a file: checked by its schema, with lengths rounded. */
export function normalizeRecord(table: TableName, record: ModelRecord): ModelRecord {
  const schema = selectRecordSchema(table, record);
  const encoding = z.safeEncode(schema, record);
  if (!encoding.success) {
    throw createModelError(
      'valueOutOfRange',
      `record "${record.id}" of table "${table}" is invalid: ${z.prettifyError(encoding.error)}`,
    );
  }
  return schema.parse(encoding.data);
}
