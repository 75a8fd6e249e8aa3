import type { StoreApi } from 'zustand/vanilla';
import type {
  Command,
  DefinitionTable,
  Document,
  Id,
  ModelChange,
  ModelReader,
  ObservableModel,
  RecordChange,
} from '#features/model/domain';
import type { RuleError } from '#shared/domain/errors';
import type { LargeEditQueue } from './LargeEditQueue';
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

export interface StartOptions<Value> extends TransactionOptions {
  /** Called at once for a small edit, later for a large one, and never without a commit. */
  readonly onCommit?: (value: Value, recordChanges: readonly RecordChange[]) => void;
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
  readonly largeEdits: Pick<LargeEditQueue, 'store' | 'isRunning' | 'cancelEdits'>;
  /** Commits `command` as one undo step, or changes nothing and returns the refusal. */
  runTransaction<Value>(
    command: Command<Value>,
    options?: TransactionOptions,
  ): TransactionResult<Value>;
  /**
   * Like `runTransaction`, but a large edit continues in `largeEdits`, as a large undo or redo does.
   * Returns the refusal of a small edit.
   */
  startTransaction<Value>(
    command: Command<Value>,
    options?: StartOptions<Value>,
  ): RuleError | undefined;
  /** Runs and validates `command`, calls `readPreview`, and rolls back without any notification. */
  previewTransaction<Value, Result>(
    command: Command<Value>,
    readPreview: (preview: TransactionPreview<Value>) => Result,
  ): TransactionResult<Result>;
  /** Increases with each undoable edit, undo and redo. */
  getHistoryVersion(): number;
  undo(): void;
  redo(): void;
  setSelection(ids: readonly Id[]): void;
}
