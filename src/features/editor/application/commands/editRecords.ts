import { produce, type Draft } from 'immer';
import {
  createBulkCommand,
  findDefinition,
  mapEditItems,
  processEditItems,
} from '#features/model/domain';
import type { Command, Id, ModelRecord, RecordDefinition } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { scaleProgress } from '#shared/domain/job';

type RecordRecipe = (
  draft: Draft<ModelRecord>,
  record: ModelRecord,
  definition: RecordDefinition<ModelRecord> | undefined,
) => void;

/**
 * Applies `recipe` to each record, then lets joined neighbours follow. Every recipe runs before the
 * first record is written, so each of them reads the same model.
 */
export function editRecords(ids: readonly Id[], recipe: RecordRecipe): Command {
  return createBulkCommand(function* (transaction) {
    const entries = ids.flatMap(id => transaction.model.locateRecord(id) ?? []);
    const recipes = mapEditItems(entries, entry => {
      const definition = findDefinition(transaction.definitions, entry);
      const before: ModelRecord = entry.record;
      const after = produce(before, draft => {
        recipe(draft, before, definition);
      });
      return { table: entry.table, definition, before, after };
    });
    const edits = (yield* scaleProgress(recipes, 0, 0.3)).filter(
      edit => edit.after !== edit.before,
    );

    const writes = processEditItems(edits, edit => transaction.putRecord(edit.table, edit.after));
    yield* scaleProgress(writes, 0.3, 0.6);
    yield* scaleProgress(transaction.updateIndexInSteps(), 0.6, 0.8);

    const editedIds = new Set(ids);
    const neighbourUpdates = processEditItems(edits, edit =>
      edit.definition?.updateNeighbours?.(edit.before, transaction, editedIds),
    );
    yield* scaleProgress(neighbourUpdates, 0.8, 1);
    groupBy(edits, edit => edit.definition).forEach((group, definition) =>
      definition?.updateSharedNeighbours?.(
        group.map(edit => edit.before),
        transaction,
        editedIds,
      ),
    );
  });
}
