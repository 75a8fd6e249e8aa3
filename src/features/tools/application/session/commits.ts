import { revertChange, type Editor, type TransactionResult } from '#features/editor/application';
import { createBulkCommand, processEditItems, runCommandInSteps } from '#features/model/domain';
import type { Command, RecordChange, RecordReader } from '#features/model/domain';
import { scaleProgress } from '#shared/domain/job';
import type { Commit } from '../ToolHost';

/** Commits `command`. With `replacedCommit`, it takes that commit's place in the last undo step. */
export function runCommit<Value>(
  editor: Editor,
  command: Command<Value>,
  replacedCommit?: Commit,
  onCommit?: (value: Value) => void,
): TransactionResult<Commit<Value>> {
  const replacedChanges = replacedCommit?.result?.recordChanges ?? [];
  const replacement = createBulkCommand(function* (transaction) {
    const reversion = processEditItems(replacedChanges, change =>
      revertChange(transaction, change),
    );
    yield* scaleProgress(reversion, 0, 0.2);
    return yield* scaleProgress(runCommandInSteps(command, transaction), 0.2, 1);
  });
  const commit: Commit<Value> = {};
  const error = editor.startTransaction(replacement, {
    shouldExtendLastStep: replacedChanges.length > 0,
    onCommit: (value, changes) => {
      commit.result = { value, recordChanges: mergeChanges(replacedChanges, changes) };
      onCommit?.(value);
    },
  });
  return error ? { isSuccess: false, error } : { isSuccess: true, value: commit };
}

/** False until `commit` has a result, and once it is undone or one of its records is edited. */
export function isCommitCurrent(records: RecordReader, { result }: Commit): boolean {
  return (
    result !== undefined &&
    result.recordChanges.every(({ table, id, after }) => records.findRecord(table, id) === after)
  );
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
