import type { FileEntry } from './FileStore';

export interface IncomingFile extends FileEntry {
  /** The file is read-only, or its `path` is valid only until the app quits. */
  readonly isTemporary: boolean;
}

/** The files that other apps ask this app to open. */
export interface IncomingFiles {
  /**
   * Also delivers a file that arrived earlier, such as the one that launched the app. Returns the
   * function that ends the subscription.
   */
  subscribeToFiles(
    onFile: (file: IncomingFile) => void,
    onError: (error: unknown) => void,
  ): () => void;
}
