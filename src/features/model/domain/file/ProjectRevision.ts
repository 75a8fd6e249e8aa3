import type { Document } from '../document';

/** The content of a project file. */
export interface ProjectRevision {
  readonly document: Document;
  /** Differs for every write, so that a change by another writer can be detected. */
  readonly revisionId: string;
}
