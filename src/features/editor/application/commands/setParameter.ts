import type { Command, Id, ParameterValue } from '#features/model/domain';
import { applyParameterValue, createBulkCommand, runCommandInSteps } from '#features/model/domain';
import { editRecords } from './editRecords';

/** Sets the parameter `key` on each of the records that has it. */
export function setParameter(ids: readonly Id[], key: string, value: ParameterValue): Command {
  return createBulkCommand(transaction => {
    const command = editRecords(ids, (draft, record, definition) => {
      const parameter = definition?.parameters.find(
        candidate =>
          candidate.key === key && (candidate.isAvailable?.(record, transaction.model) ?? true),
      );
      if (parameter) {
        applyParameterValue(parameter, draft, value, transaction.model);
      }
    });
    return runCommandInSteps(command, transaction);
  });
}
