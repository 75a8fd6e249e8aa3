import { createStore } from 'zustand/vanilla';
import type { Command, Id, Model, RecordChange } from '#features/model/domain';
import { RuleError } from '#shared/domain/errors';
import type { Editor, EditorState } from './Editor';
import { History } from './History';
import { createTransaction } from './transaction/createTransaction';
import { deleteUnusedChunks } from './transaction/deleteUnusedChunks';
import type { TransactionResult } from './transaction/TransactionResult';
import { updateDependents } from './transaction/updateDependents';
import { validateTransaction } from './transaction/validateTransaction';

export function createEditor(model: Model, createId: () => Id): Editor {
  const history = new History();
  const store = createStore<EditorState>(() => ({
    document: model.getDocument(),
    selectedIds: [],
    canUndo: false,
    canRedo: false,
  }));

  /** Leaves a pending edit on success, and none on failure. */
  function applyCommand<Value>(command: Command<Value>): TransactionResult<Value> {
    model.beginEdit();
    try {
      const transaction = createTransaction(model, createId);
      const value = command(transaction);
      updateDependents(model, transaction);
      deleteUnusedChunks(model, transaction);
      validateTransaction(model, transaction);
      return { isSuccess: true, value };
    } catch (error) {
      model.rollBackEdit();
      if (error instanceof RuleError) {
        return { isSuccess: false, error };
      }
      throw error;
    }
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

  function replayChanges(changes: readonly RecordChange[]): void {
    if (changes.length > 0) {
      model.beginEdit();
      changes.forEach(change => model.applyChange(change));
      commitEdit();
    }
  }

  return {
    model,
    definitions: model.definitions,
    store,
    runTransaction: (command, { shouldExtendLastStep = false, isUndoable = true } = {}) => {
      const result = applyCommand(command);
      if (!result.isSuccess) {
        return result;
      }
      const { recordChanges } = model.getPendingChange();
      if (recordChanges.length === 0) {
        model.rollBackEdit();
        return result;
      }
      if (!isUndoable) {
        recordChanges.forEach(change => history.rebaseSteps(change));
      } else if (shouldExtendLastStep) {
        history.extendLastStep(recordChanges);
      } else {
        history.addStep(recordChanges);
      }
      commitEdit();
      return result;
    },
    previewTransaction: (command, readPreview) => {
      const result = applyCommand(command);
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
    undo: () => replayChanges(history.undo()),
    redo: () => replayChanges(history.redo()),
    setSelection: selectedIds => store.setState({ selectedIds }),
  };
}
