import type { Command, Id } from '#features/model/domain';
import { copyToClipboard } from './copyToClipboard';
import { pasteClipboard } from './pasteClipboard';
import { validateCopyCount } from './validateCopyCount';

/**
 * Copies the elements and what they host, except for `excludedIds`, to the same place on each level.
 * Returns the ids of the copies.
 */
export function copyToLevels(
  ids: readonly Id[],
  levelIds: readonly Id[],
  excludedIds: ReadonlySet<Id> = new Set(),
): Command<Id[]> {
  return transaction => {
    const elementIds = ids.filter(id => transaction.model.findRecord('elements', id));
    const { entries } = copyToClipboard(transaction, elementIds);
    const clipboard = { entries: entries.filter(({ record }) => !excludedIds.has(record.id)) };
    validateCopyCount(transaction, clipboard.entries, levelIds.length);
    return levelIds.flatMap(levelId =>
      pasteClipboard({ clipboard, levelId, offset: { x: 0, y: 0 } })(transaction),
    );
  };
}
