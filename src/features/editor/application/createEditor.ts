import { createStore } from 'zustand/vanilla';
import type { Command, Id, Model, RecordChange } from '#features/model/domain';
import { RuleError } from '#shared/domain/errors';
import { completeJob } from '#shared/domain/job';
import type { Editor, EditorState, TransactionOptions } from './Editor';
import { History } from './History';
import { LargeEditQueue, type Edit } from './LargeEditQueue';
import { applyChanges } from './transaction/applyChanges';
import { applyCommand } from './transaction/applyCommand';
import type { TransactionResult } from './transaction/TransactionResult';

interface EditorOptions {
  /** For an editor on screen. Otherwise every edit, undo and redo is complete when its call returns. */
  readonly shouldSliceLargeEdits?: boolean;
}

export function createEditor(
  model: Model,
  createId: () => Id,
  { shouldSliceLargeEdits = false }: EditorOptions = {},
): Editor {
  const history = new History();
  let historyVersion = 0;
  const largeEdits = new LargeEditQueue(model);
  const store = createStore<EditorState>(() => ({
    document: model.getDocument(),
    selectedIds: [],
    canUndo: false,
    canRedo: false,
  }));

  /** Leaves a pending edit on success, and none on failure. */
  function attemptEdit<Value>(applyEdit: () => Value): TransactionResult<Value> {
    model.beginEdit();
    try {
      return { isSuccess: true, value: applyEdit() };
    } catch (error) {
      model.rollBackEdit();
      if (error instanceof RuleError) {
        return { isSuccess: false, error };
      }
      throw error;
    }
  }

  function attemptCommand<Value>(command: Command<Value>): TransactionResult<Value> {
    return attemptEdit(() => completeJob(applyCommand(model, command, createId)));
  }

  /** An edit that does not end in its first step is large, and starts again in the queue. */
  function startEdit<Value>(edit: Edit<Value>): RuleError | undefined {
    if (largeEdits.isRunning) {
      largeEdits.addEdit(edit);
      return undefined;
    }
    const result = attemptEdit<IteratorResult<unknown, Value>>(() => {
      const job = edit.applyTo(model);
      return shouldSliceLargeEdits ? job.next() : { done: true, value: completeJob(job) };
    });
    if (!result.isSuccess) {
      return result.error;
    }
    const firstStep = result.value;
    if (firstStep.done) {
      edit.commitResult(firstStep.value);
    } else {
      model.rollBackEdit();
      largeEdits.addEdit(edit);
    }
    return undefined;
  }

  function commitTransaction({
    shouldExtendLastStep = false,
    isUndoable = true,
  }: TransactionOptions = {}): readonly RecordChange[] {
    const { recordChanges } = model.getPendingChange();
    if (recordChanges.length === 0) {
      model.rollBackEdit();
      return recordChanges;
    }
    if (!isUndoable) {
      recordChanges.forEach(change => history.rebaseSteps(change));
    } else if (shouldExtendLastStep) {
      history.extendLastStep(recordChanges);
    } else {
      history.addStep(recordChanges);
    }
    if (isUndoable) {
      historyVersion++;
    }
    commitEdit();
    return recordChanges;
  }

  function commitEdit(): void {
    model.commitEdit();
    const { selectedIds } = store.getState();
    const existingIds = selectedIds.filter(id => model.locateRecord(id));
    store.setState({
      document: model.getDocument(),
      selectedIds: existingIds.length === selectedIds.length ? selectedIds : existingIds,
      canUndo: history.canUndo,
      canRedo: history.canRedo,
    });
  }

  /** `listChanges` is called when the replay starts, which can be after a large edit has ended. */
  function startReplay(listChanges: () => readonly RecordChange[], recordReplay: () => void): void {
    startEdit({
      *applyTo(target) {
        const changes = listChanges();
        yield* applyChanges(target, changes);
        return changes.length > 0;
      },
      commitResult: hasChanges => {
        if (hasChanges) {
          recordReplay();
          historyVersion++;
          commitEdit();
        } else {
          model.rollBackEdit();
        }
      },
    });
  }

  return {
    model,
    definitions: model.definitions,
    store,
    largeEdits,
    runTransaction: (command, options) => {
      const result = attemptCommand(command);
      if (result.isSuccess) {
        commitTransaction(options);
      }
      return result;
    },
    startTransaction: (command, options) =>
      startEdit({
        applyTo: target => applyCommand(target, command, createId),
        commitResult: value => {
          const recordChanges = commitTransaction(options);
          options?.onCommit?.(value, recordChanges);
        },
      }),
    previewTransaction: (command, readPreview) => {
      const result = attemptCommand(command);
      if (!result.isSuccess) {
        return result;
      }
      try {
        const change = model.getPendingChange();
        return { isSuccess: true, value: readPreview({ model, change, value: result.value }) };
      } finally {
        model.rollBackEdit();
      }
    },
    getHistoryVersion: () => historyVersion,
    undo: () =>
      startReplay(
        () => history.listUndoChanges(),
        () => history.recordUndo(),
      ),
    redo: () =>
      startReplay(
        () => history.listRedoChanges(),
        () => history.recordRedo(),
      ),
    setSelection: selectedIds => store.setState({ selectedIds }),
  };
}
