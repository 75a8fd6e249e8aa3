import { unwrapResult, type Editor } from '#features/editor/application';
import type { Command, RecordEntry } from '#features/model/domain';
import type { Job } from '#shared/domain/job';

const ENTRIES_PER_STEP = 25;

export function insertEntries(entries: readonly RecordEntry[]): Command {
  return ({ putRecord }) => entries.forEach(({ table, record }) => putRecord(table, record));
}

/** Inserts the records from `readIfcReference` as one undo step. No other edit may come between. */
export function* addReference(editor: Editor, entries: readonly RecordEntry[]): Job<void> {
  for (let index = 0; index < entries.length; index += ENTRIES_PER_STEP) {
    const command = insertEntries(entries.slice(index, index + ENTRIES_PER_STEP));
    unwrapResult(editor.runTransaction(command, { shouldExtendLastStep: index > 0 }));
    yield index / entries.length;
  }
}

/** Deletes what an `addReference` that failed or was cancelled has inserted. */
export function removePartialReference(editor: Editor, entries: readonly RecordEntry[]): void {
  const ids = entries.map(({ record }) => record.id).reverse();
  editor.runTransaction(({ deleteRecord }) => ids.forEach(id => deleteRecord(id)), {
    shouldExtendLastStep: true,
  });
}
