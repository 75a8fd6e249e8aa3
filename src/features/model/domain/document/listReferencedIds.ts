import type { Id, ModelRecord, TableName } from '../schema';

/** Fields that hold user-defined keys or only coordinates. */
const SKIPPED_FIELDS = new Set([
  'params',
  'titleFields',
  'baseLine',
  'boundary',
  'path',
  'matrix',
  'lineIndices',
]);

type ReferenceVisitor = (id: Id, fieldName: string) => void;

/** Returns the values of the fields named `…Id` and `…Ids`, at any depth of `record`. */
export function listReferencedIds(table: TableName, record: ModelRecord | undefined): Id[] {
  const ids: Id[] = [];
  if (record) {
    visitReferences(table, record, id => ids.push(id));
  }
  return ids;
}

export function visitReferences(
  table: TableName,
  record: ModelRecord,
  visit: ReferenceVisitor,
): void {
  // The project's ids name a bundled template, and default types that may be deleted.
  if (table !== 'project') {
    visitFields(record, visit);
  }
}

function visitFields(fields: object, visit: ReferenceVisitor): void {
  for (const name in fields) {
    const value: unknown = fields[name as keyof typeof fields];
    if (typeof value === 'string') {
      if (name.endsWith('Id')) {
        visit(value, name);
      }
    } else if (typeof value === 'object' && value !== null && !SKIPPED_FIELDS.has(name)) {
      if (name.endsWith('Ids')) {
        for (const id of value as Id[]) {
          visit(id, name);
        }
      } else {
        visitFields(value, visit);
      }
    }
  }
}
