import type { Command, Id } from '#features/model/domain';
import { editRecords } from './editRecords';

/** Records that cannot be pinned are left as they are. */
export function setPinned(ids: readonly Id[], isPinned: boolean): Command {
  return editRecords(ids, draft => {
    if ('pinned' in draft) {
      draft.pinned = isPinned;
    }
  });
}
