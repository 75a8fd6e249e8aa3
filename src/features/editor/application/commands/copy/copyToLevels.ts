import { createBulkCommand, runCommandInSteps } from '#features/model/domain';
import type { Command, Id } from '#features/model/domain';
import { copyToClipboard } from './copyToClipboard';
import { pasteClipboard } from './pasteClipboard';
import { repeatCopy } from './repeatCopy';

/**
 * Copies the elements and what they host, except for `excludedIds`, to the same place on each level.
 * Returns the ids of the copies.
 */
export function copyToLevels(
  ids: readonly Id[],
  levelIds: readonly Id[],
  excludedIds: ReadonlySet<Id> = new Set(),
): Command<Id[]> {
  return createBulkCommand(transaction => {
    const elementIds = ids.filter(id => transaction.model.findRecord('elements', id));
    const { entries } = copyToClipboard(transaction, elementIds);
    const clipboard = { entries: entries.filter(({ record }) => !excludedIds.has(record.id)) };
    return repeatCopy(transaction, clipboard.entries, levelIds, levelId =>
      runCommandInSteps(
        pasteClipboard({ clipboard, levelId, offset: { x: 0, y: 0 } }),
        transaction,
      ),
    );
  });
}
