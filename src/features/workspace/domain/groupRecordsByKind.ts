import { findDefinition } from '#features/model/domain';
import type { DefinitionTable, Id, RecordReader } from '#features/model/domain';

interface RecordGroup {
  /** The translation key of the kind's name. It takes a `count`. */
  readonly labelKey: string;
  readonly ids: Id[];
}

/** Groups by category, or by table for other records. The largest group is first. */
export function groupRecordsByKind(
  records: RecordReader,
  definitions: DefinitionTable,
  ids: readonly Id[],
): RecordGroup[] {
  const groups = new Map<string, RecordGroup>();
  for (const id of ids) {
    const entry = records.locateRecord(id);
    const labelKey = entry && findDefinition(definitions, entry)?.labelKey;
    if (labelKey) {
      const group = groups.get(labelKey) ?? { labelKey, ids: [] };
      group.ids.push(id);
      groups.set(labelKey, group);
    }
  }
  return Array.from(groups.values()).sort((a, b) => b.ids.length - a.ids.length);
}
