import type { Command, Id } from '#features/model/domain';
import { copyToClipboard } from './copyToClipboard';
import { pasteClipboard } from './pasteClipboard';
import { validateCopyCount } from './validateCopyCount';

/** Copies the elements to the same place on each level, and returns the ids of the copies. */
export function copyToLevels(ids: readonly Id[], levelIds: readonly Id[]): Command<Id[]> {
  return transaction => {
    const elementIds = ids.filter(id => transaction.model.findRecord('elements', id));
    const clipboard = copyToClipboard(transaction, elementIds);
    validateCopyCount(transaction, clipboard.entries, levelIds.length);
    return levelIds.flatMap(levelId =>
      pasteClipboard({ clipboard, levelId, offset: { x: 0, y: 0 } })(transaction),
    );
  };
}
