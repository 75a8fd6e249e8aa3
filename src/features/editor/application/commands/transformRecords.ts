import { createBulkCommand, runCommandInSteps } from '#features/model/domain';
import type { Command, Id, ModelTransform } from '#features/model/domain';
import { editRecords } from './editRecords';
import { listHostedIds } from './listHostedIds';

/** Moves, rotates, mirrors or scales the records together with everything that they host. */
export function transformRecords(ids: readonly Id[], transform: ModelTransform): Command {
  return createBulkCommand(transaction => {
    const transformedIds = new Set(ids.concat(listHostedIds(transaction, ids)));
    const context = { model: transaction.model, transformedIds };
    const command = editRecords(Array.from(transformedIds), (draft, _record, definition) =>
      definition?.transform?.(draft, transform, context),
    );
    return runCommandInSteps(command, transaction);
  });
}
