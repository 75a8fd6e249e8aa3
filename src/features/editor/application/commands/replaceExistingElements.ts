import { getPhaseOrder, getPhaseStatus, listReferencedIds } from '#features/model/domain';
import type { Command, Id, RecordChange, RecordEntry, RecordReader } from '#features/model/domain';
import type { ExistingElementEdit } from '../findExistingElementEdit';
import { insertCopy } from './copy/insertCopy';
import { replaceReferencedIds } from './copy/replaceReferencedIds';
import { listHostedIds } from './listHostedIds';
import { revertChange } from './revertChange';

/**
 * Turns `edit` into work of its phase: the elements get their old shape back and are demolished, and
 * new ones take the edited shape. Returns the ids of the replacements of `edit.elementIds`.
 */
export function replaceExistingElements(edit: ExistingElementEdit): Command<Id[]> {
  return transaction => {
    const { model, putRecord, updateRecord } = transaction;
    const { phaseId, elementIds, recordChanges } = edit;
    const ids = new Set(elementIds.concat(listHostedIds(transaction, elementIds)));
    const elements = Array.from(ids)
      .flatMap(id => model.findRecord('elements', id) ?? [])
      .filter(element => getPhaseStatus(model, element, phaseId) === 'existing');
    const copyIds = elements.map(() => transaction.createId());
    const newIds = new Map(elements.map(({ id }, index) => [id, copyIds[index]]));
    const redirectedEntries = elements
      .flatMap(({ id }) => model.listDependents(id))
      .flatMap(entry => redirectDependent(model, entry, phaseId, newIds) ?? []);

    recordChanges
      .filter(change => ids.has(change.id) || isAnnotationOf(change, ids))
      .forEach(change => revertChange(transaction, change));
    elements.forEach((element, index) => {
      const record = { ...replaceReferencedIds(element, newIds), phaseCreatedId: phaseId };
      insertCopy(transaction, { table: 'elements', record }, copyIds[index]);
      updateRecord('elements', element, draft => {
        draft.phaseDemolishedId = phaseId;
      });
    });
    redirectedEntries.forEach(({ table, record }) => putRecord(table, record));
    return copyIds.slice(0, elementIds.length);
  };
}

function isAnnotationOf({ table, before }: RecordChange, elementIds: ReadonlySet<Id>): boolean {
  return (
    table === 'annotations' &&
    before !== undefined &&
    listReferencedIds(table, before).some(id => elementIds.has(id))
  );
}

/** Returns `entry` with references to the replacements, or undefined if it stays with the originals. */
function redirectDependent(
  records: RecordReader,
  entry: RecordEntry,
  phaseId: Id,
  newIds: ReadonlyMap<Id, Id>,
): RecordEntry | undefined {
  const isEarlier = (otherPhaseId: Id): boolean =>
    getPhaseOrder(records, otherPhaseId) < getPhaseOrder(records, phaseId);
  const { table, record } = entry;
  if (table === 'annotations') {
    const view = records.getRecord('views', record.viewId);
    const isDemolitionPlan =
      view.phaseId === phaseId && view.phaseFilter === 'previousAndDemolished';
    return isEarlier(view.phaseId) || isDemolitionPlan
      ? undefined
      : replaceReferencedIds(entry, newIds);
  }
  if (table !== 'elements') {
    return undefined;
  }
  if (!isEarlier(record.phaseCreatedId)) {
    return replaceReferencedIds(entry, newIds);
  }
  if (record.category !== 'wall') {
    return undefined;
  }
  const attachedTopIds = record.attachedTopIds?.flatMap(id => [id].concat(newIds.get(id) ?? []));
  return { table, record: { ...record, attachedTopIds } };
}
