import { applyElementType } from '#features/elements/domain';
import type { Command, Id } from '#features/model/domain';
import { editRecords } from './editRecords';

/** Gives the type to each of the elements that has its category. */
export function setElementType(ids: readonly Id[], typeId: Id): Command {
  return transaction => {
    const { category } = transaction.model.getRecord('elementTypes', typeId);
    editRecords(ids, draft => {
      if ('typeId' in draft && draft.category === category) {
        applyElementType(draft, typeId, transaction.model);
      }
    })(transaction);
  };
}
