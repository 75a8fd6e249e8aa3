import type { StoreApi } from 'zustand/vanilla';
import type {
  Command,
  DefinitionTable,
  Document,
  Id,
  ModelChange,
  ModelReader,
  ObservableModel,
} from '#features/model/domain';
import type { TransactionResult } from './transaction/TransactionResult';

export interface EditorState {
  readonly document: Document;
  readonly selectedIds: readonly Id[];
  readonly canUndo: boolean;
  readonly canRedo: boolean;
}

export interface TransactionOptions {
  /** Adds the edit to the last undo step, as when a typed length corrects the last wall. */
  readonly shouldExtendLastStep?: boolean;
  /** False for an edit of fields that undo and redo must leave alone, such as a 3D view's camera. */
  readonly isUndoable?: boolean;
}

/** The outcome of a command that will be rolled back. `model` is valid only during the callback. */
export interface TransactionPreview<Value> {
  readonly model: ModelReader;
  readonly change: ModelChange;
  readonly value: Value;
}

/** The open document: the only way to edit it, its undo history and the selection. */
export interface Editor {
  readonly model: ObservableModel;
  readonly definitions: DefinitionTable;
  readonly store: Omit<StoreApi<EditorState>, 'setState'>;
  /** Commits `command` as one undo step, or changes nothing and returns the refusal. */
  runTransaction<Value>(
    command: Command<Value>,
    options?: TransactionOptions,
  ): TransactionResult<Value>;
  /** Runs and validates `command`, calls `readPreview`, and rolls back without any notification. */
  previewTransaction<Value, Result>(
    command: Command<Value>,
    readPreview: (preview: TransactionPreview<Value>) => Result,
  ): TransactionResult<Result>;
  undo(): void;
  redo(): void;
  setSelection(ids: readonly Id[]): void;
}
