import type { FileEntry } from './FileStore';

/** Each method resolves to undefined if the user cancels. */
export interface DocumentPicker {
  pickFile(): Promise<FileEntry | undefined>;
  pickDirectory(): Promise<FileEntry | undefined>;
}
