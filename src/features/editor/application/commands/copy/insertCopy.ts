import { produce } from 'immer';
import { findDefinition } from '#features/model/domain';
import type { Id, IfcData, ModelRecord, RecordEntry, Transaction } from '#features/model/domain';

/** Writes the record of `entry` as a new, unpinned record with its own mark or name. */
export function insertCopy(transaction: Transaction, entry: RecordEntry, id: Id): ModelRecord {
  const definition = findDefinition(transaction.definitions, entry);
  const copy = produce<ModelRecord>(entry.record, draft => {
    draft.id = id;
    if ('pinned' in draft) {
      draft.pinned = false;
    }
    if ('ifc' in draft && draft.ifc) {
      clearSourceIdentity(draft.ifc);
    }
    definition?.initializeCopy?.(draft, transaction);
  });
  transaction.putRecord(entry.table, copy);
  return copy;
}

function clearSourceIdentity(draft: IfcData): void {
  draft.guid = null;
  delete draft.tag;
  delete draft.parentGuid;
  delete draft.assemblies;
  delete draft.openings;
  delete draft.openingGuid;
}
