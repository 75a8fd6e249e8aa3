import { TABLE_NAMES } from '../schema';
import type { Id, Project, RecordEntry, RecordOf, TableName } from '../schema';
import type { Scope } from '../scope/Scope';
import type { Document } from './Document';

/** `locateRecord` searches the largest table first. */
const SEARCH_ORDER: TableName[] = ['elements', ...TABLE_NAMES.filter(name => name !== 'elements')];

export class MissingRecordError extends Error {}

/** Reads the records of one document. */
export class RecordReader {
  constructor(
    protected document: Document,
    readonly scope: Scope = {},
  ) {}

  findRecord<Table extends TableName>(table: Table, id: Id): RecordOf<Table> | undefined {
    return this.document[table].get(id);
  }

  /** Returns the records in unspecified order. */
  listRecords<Table extends TableName>(table: Table): RecordOf<Table>[] {
    return this.document[table].valueSeq().toArray();
  }

  countRecords(table: TableName): number {
    return this.document[table].size;
  }

  getRecord<Table extends TableName>(table: Table, id: Id): RecordOf<Table> {
    const record = this.findRecord(table, id);
    if (!record) {
      throw new MissingRecordError(`table "${table}" has no record with id "${id}"`);
    }
    return record;
  }

  /** Finds `id` in any table. Ids are unique across tables. */
  locateRecord(id: Id): RecordEntry | undefined {
    for (const table of SEARCH_ORDER) {
      const record = this.findRecord(table, id);
      if (record) {
        return { table, record } as RecordEntry;
      }
    }
    return undefined;
  }

  getProject(): Project {
    return this.listRecords('project')[0];
  }
}
