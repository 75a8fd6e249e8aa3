import { produce, type Draft } from 'immer';
import { findDefinition } from '#features/model/domain';
import type { Command, Id, ModelRecord, RecordDefinition } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';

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
  return transaction => {
    const edits = ids
      .flatMap(id => transaction.model.locateRecord(id) ?? [])
      .map(entry => {
        const definition = findDefinition(transaction.definitions, entry);
        const before: ModelRecord = entry.record;
        const after = produce(before, draft => {
          recipe(draft, before, definition);
        });
        return { table: entry.table, definition, before, after };
      })
      .filter(edit => edit.after !== edit.before);

    edits.forEach(edit => transaction.putRecord(edit.table, edit.after));
    const editedIds = new Set(ids);
    edits.forEach(edit => edit.definition?.updateNeighbours?.(edit.before, transaction, editedIds));
    groupBy(edits, edit => edit.definition).forEach((group, definition) =>
      definition?.updateSharedNeighbours?.(
        group.map(edit => edit.before),
        transaction,
        editedIds,
      ),
    );
  };
}
