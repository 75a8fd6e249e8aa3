import { MAXIMUM_SMALL_EDIT_SIZE, type Id } from '#features/model/domain';
import type { RuleError } from '#shared/domain/errors';
import { deleteRecords } from './commands/deleteRecords';
import { listHostedIds } from './commands/listHostedIds';
import type { Editor } from './Editor';

/**
 * Returns the error with which deleting `ids` would be refused. A large deletion is not previewed,
 * because a preview cannot be interrupted. The large edit itself reports its refusal.
 */
export function findDeletionRefusal(editor: Editor, ids: readonly Id[]): RuleError | undefined {
  if (ids.length + listHostedIds(editor, ids).length > MAXIMUM_SMALL_EDIT_SIZE) {
    return undefined;
  }
  const preview = editor.previewTransaction(deleteRecords(ids), () => undefined);
  return preview.isSuccess ? undefined : preview.error;
}
