import { listReferencedIds } from '#features/model/domain';
import type { Id, RecordChange, RecordReader } from '#features/model/domain';

/**
 * Tracks the records that a journal holds since its last revision marker. A journal that includes
 * every record that its edits refer to can be applied to any revision of the project.
 */
export class JournaledRecords {
  private readonly ids = new Set<Id>();

  constructor(private readonly records: RecordReader) {}

  /** Returns `changes`, followed by the records that they depend on and the journal lacks. */
  addReferencedRecords(changes: readonly RecordChange[]): RecordChange[] {
    const result = changes.slice();
    changes.forEach(({ id }) => this.ids.add(id));
    for (let index = 0; index < result.length; index++) {
      const { table, after } = result[index];
      for (const id of listReferencedIds(table, after)) {
        const entry = this.ids.has(id) ? undefined : this.records.locateRecord(id);
        if (entry) {
          this.ids.add(id);
          result.push({ table: entry.table, id, after: entry.record });
        }
      }
    }
    return result;
  }
}
