import {
  createBulkCommand,
  findDefinition,
  listLevels,
  listReferencedIds,
} from '#features/model/domain';
import type { Command, Id, ModelReader, RecordEntry } from '#features/model/domain';
import { createTranslation, type Vector2 } from '#shared/domain/geometry';
import { createModifyError } from '../modifyErrors';
import { insertTransformedCopies } from './copyRecords';
import type { Clipboard } from './copyToClipboard';
import { createLevelShift } from './createLevelShift';

interface PasteInput {
  readonly clipboard: Clipboard;
  /** Takes the place of the lowest level of the copied elements. */
  readonly levelId: Id;
  /** The view that receives copied annotations. The default is the one that they came from. */
  readonly viewId?: Id;
  readonly offset: Vector2;
}

/** Returns the ids of the pasted records. */
export function pasteClipboard({
  clipboard: { entries },
  levelId,
  viewId,
  offset,
}: PasteInput): Command<Id[]> {
  return createBulkCommand(transaction => {
    const { model, definitions } = transaction;
    const copiedIds = new Set(entries.map(({ record }) => record.id));
    entries.forEach(entry => validateReferences(model, entry, copiedIds));

    const levels = listLevels(model);
    const target = model.getRecord('levels', levelId);
    const copiedLevelIds = new Set(
      entries.flatMap(({ table, record }) => (table === 'elements' ? record.levelId : [])),
    );
    const source = levels.find(level => copiedLevelIds.has(level.id)) ?? target;
    const shiftLevels = createLevelShift(model, levels.indexOf(target) - levels.indexOf(source));

    // A record that was copied without its host is moved up instead, so that it finds a host there.
    const isHostMissing = (entry: RecordEntry): boolean => {
      const hostId = findDefinition(definitions, entry)?.getHostId?.(entry.record);
      return typeof hostId === 'string' && !copiedIds.has(hostId);
    };
    const shiftedEntries = entries.map((entry): RecordEntry => {
      if (entry.table === 'annotations' && viewId) {
        return { table: entry.table, record: { ...entry.record, viewId } };
      }
      return entry.table === 'elements' && !isHostMissing(entry)
        ? { table: entry.table, record: shiftLevels(entry.record) }
        : entry;
    });
    return insertTransformedCopies(transaction, shiftedEntries, entry => ({
      plan: createTranslation(offset),
      offsetZ: isHostMissing(entry) ? target.elevation - source.elevation : 0,
    }));
  });
}

function validateReferences(
  model: ModelReader,
  entry: RecordEntry,
  copiedIds: ReadonlySet<Id>,
): void {
  const missingId = listReferencedIds(entry.table, entry.record).find(
    id => !copiedIds.has(id) && !model.locateRecord(id),
  );
  if (missingId) {
    throw createModifyError(
      'clipboardOutdated',
      `copied record "${entry.record.id}" refers to missing "${missingId}"`,
    );
  }
}
