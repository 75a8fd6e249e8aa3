import type { Editor, TransactionResult } from '#features/editor/application';
import type { Command, RecordChange, RecordReader, Transaction } from '#features/model/domain';
import type { Commit } from '../ToolHost';

/** Commits `command`. With `replacedCommit`, it takes that commit's place in the last undo step. */
export function runCommit<Value>(
  editor: Editor,
  command: Command<Value>,
  replacedCommit?: Commit,
): TransactionResult<Commit<Value>> {
  const replacedChanges = replacedCommit?.recordChanges ?? [];
  let recordChanges = replacedChanges;
  const unsubscribe = editor.model.subscribe(change => {
    recordChanges = mergeChanges(replacedChanges, change.recordChanges);
  });
  try {
    const result = editor.runTransaction(
      transaction => {
        revertChanges(transaction, replacedChanges);
        return command(transaction);
      },
      { shouldExtendLastStep: replacedChanges.length > 0 },
    );
    return result.isSuccess
      ? { isSuccess: true, value: { value: result.value, recordChanges } }
      : result;
  } finally {
    unsubscribe();
  }
}

/** False once `commit` is undone, or one of its records is edited. */
export function isCommitCurrent(records: RecordReader, commit: Commit): boolean {
  return commit.recordChanges.every(
    ({ table, id, after }) => records.findRecord(table, id) === after,
  );
}

function revertChanges(transaction: Transaction, changes: readonly RecordChange[]): void {
  for (const { table, id, before } of changes) {
    if (before) {
      transaction.putRecord(table, before);
    } else {
      transaction.deleteRecord(id);
    }
  }
}

function mergeChanges(
  earlier: readonly RecordChange[],
  later: readonly RecordChange[],
): RecordChange[] {
  const changesById = new Map(earlier.map(change => [change.id, change]));
  for (const change of later) {
    const { before } = changesById.get(change.id) ?? change;
    changesById.set(change.id, { ...change, before });
  }
  return Array.from(changesById.values()).filter(change => change.before !== change.after);
}
