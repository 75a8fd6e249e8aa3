import { Map as ImmutableMap } from 'immutable';
import { TABLE_NAMES } from '../schema';
import type { Id, ModelRecord, RecordEntry, RecordOf, TableName } from '../schema';

/** Tables are persistent maps, so that replacing one record does not copy its table. */
export type Document = { readonly [Table in TableName]: ImmutableMap<Id, RecordOf<Table>> };

/** `before` is absent for an insertion and `after` for a deletion. */
export interface RecordChange {
  readonly table: TableName;
  readonly id: Id;
  readonly before?: ModelRecord;
  readonly after?: ModelRecord;
}

export const EMPTY_DOCUMENT = Object.fromEntries(
  TABLE_NAMES.map(table => [table, ImmutableMap()]),
) as Document;

/** Returns `baseDocument` with `entries` added or replaced. */
export function createDocument(
  entries: readonly RecordEntry[],
  baseDocument = EMPTY_DOCUMENT,
): Document {
  const tables: Record<TableName, ImmutableMap<Id, ModelRecord>> = { ...baseDocument };
  for (const { table, record } of entries) {
    tables[table] = tables[table].asMutable().set(record.id, record);
  }
  TABLE_NAMES.forEach(table => tables[table].asImmutable());
  return tables as Document;
}

export function applyRecordChange(
  document: Document,
  { table, id, after }: RecordChange,
): Document {
  const records: ImmutableMap<Id, ModelRecord> = document[table];
  return { ...document, [table]: after ? records.set(id, after) : records.delete(id) };
}

export function invertRecordChanges(changes: readonly RecordChange[]): RecordChange[] {
  return changes
    .map(change => ({ ...change, before: change.after, after: change.before }))
    .reverse();
}
