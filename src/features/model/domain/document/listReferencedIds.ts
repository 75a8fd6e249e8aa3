import type { Id, ModelRecord, TableName } from '../schema';

/** Fields that hold user-defined keys or only coordinates. */
const SKIPPED_FIELDS = new Set(['params', 'titleFields', 'baseLine', 'boundary', 'path']);

/** Returns the values of the fields named `…Id` and `…Ids`, at any depth of `record`. */
export function listReferencedIds(table: TableName, record: ModelRecord | undefined): Id[] {
  const ids: Id[] = [];
  // `Project.templateId` names a bundled template.
  if (record && table !== 'project') {
    collectReferencedIds(record, ids);
  }
  return ids;
}

function collectReferencedIds(fields: object, ids: Id[]): void {
  for (const name in fields) {
    const value: unknown = fields[name as keyof typeof fields];
    if (typeof value === 'string') {
      if (name.endsWith('Id')) {
        ids.push(value);
      }
    } else if (typeof value === 'object' && value !== null && !SKIPPED_FIELDS.has(name)) {
      if (name.endsWith('Ids')) {
        (value as Id[]).forEach(id => ids.push(id));
      } else {
        collectReferencedIds(value, ids);
      }
    }
  }
}
