import type { StoreApi } from 'zustand/vanilla';
import type { Editor } from '#features/editor/application';
import type { FileEntry, FilePath } from '#shared/application/ports';
import type { Recovery } from './recovery/recoverProject';

export interface SaveState {
  /** `failed` lasts until the next attempt, also through edits. */
  readonly status: 'saved' | 'unsaved' | 'saving' | 'failed';
  /** The ISO 8601 time of the last successful write. */
  readonly savedAt: string;
  /** The cause of the last attempt's failure; undefined after a success. */
  readonly error: unknown;
}

/**
 * An open project. Its saves run one after the other and never reject: each resolves to false on
 * failure and puts the error in `store`.
 */
export interface ProjectSession {
  readonly editor: Editor;
  readonly file: FileEntry;
  readonly store: Omit<StoreApi<SaveState>, 'setState'>;
  /** Undefined unless an earlier session of this file ended with unsaved edits. */
  readonly recoveryOutcome: Recovery['outcome'] | undefined;
  /** The project that received those edits, if `recoveryOutcome` is `savedAsCopy`. */
  readonly recoveredCopyName: string | undefined;
  /** Writes nothing if there is no unsaved edit. */
  save(): Promise<boolean>;
  /** Completes this save and those before it without timers, which stop in the background. */
  saveImmediately(): Promise<boolean>;
  /** Continues in a new file in `directory`, and leaves the previous file as it is. */
  saveToDirectory(directory: FilePath): Promise<boolean>;
  /** Saves until no edit is unsaved. After a failure the session stays usable. */
  close(): Promise<boolean>;
  /** Closes without saving: no later save writes anything. */
  discard(): void;
}
