import { applyElementType } from '#features/elements/domain';
import { createBulkCommand, runCommandInSteps } from '#features/model/domain';
import type { Command, Id } from '#features/model/domain';
import { editRecords } from './editRecords';

/** Gives the type to each of the elements that has its category. */
export function setElementType(ids: readonly Id[], typeId: Id): Command {
  return createBulkCommand(transaction => {
    const { category } = transaction.model.getRecord('elementTypes', typeId);
    const command = editRecords(ids, draft => {
      if ('typeId' in draft && draft.category === category) {
        applyElementType(draft, typeId, transaction.model);
      }
    });
    return runCommandInSteps(command, transaction);
  });
}
