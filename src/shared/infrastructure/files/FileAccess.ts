import type { FileText } from '#shared/application/ports';

/** The way to read and replace one file, which depends on the kind of its location. */
export interface FileAccess {
  /** Rolls back an interrupted replacement, then returns the URI to read. */
  recoverUri(): Promise<string>;
  /** Takes the result of `recoverUri`. After a failure, `recoverUri` gives the old content. */
  replaceText(uri: string, text: FileText): Promise<void>;
}
