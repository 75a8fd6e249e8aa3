import { createRuleErrorFactory } from '#shared/domain/errors';

/**
 * An opaque location that stays valid after a relaunch. Only the adapter interprets it. A file has
 * the same path whether it was created, listed or picked, so paths can be compared.
 */
export type FilePath = string;

/** The text of a file, whole or as consecutive segments. An adapter never joins the segments. */
export type FileText = string | readonly string[];

export interface FileEntry {
  readonly path: FilePath;
  /** The name that the user sees, with its extension. */
  readonly name: string;
}

export type FileErrorCode =
  | 'fileChanged'
  | 'fileMissing'
  | 'fileUnreadable'
  | 'fileTooLarge'
  | 'permissionDenied'
  | 'diskFull'
  | 'writeFailed';

export const createFileError = createRuleErrorFactory<FileErrorCode>('files');

export { MAXIMUM_FILE_SIZE_BYTES } from '#shared/domain/files';

/** Every method rejects with an error from `createFileError`. */
export interface FileStore {
  /** The default location of new projects. */
  readonly documentsDirectory: FilePath;
  /** The location of files that the user does not see, such as thumbnails. */
  readonly privateDirectory: FilePath;
  /** Reads UTF-8 text. A file above `MAXIMUM_FILE_SIZE_BYTES` is refused before it is read. */
  read(path: FilePath): Promise<string>;
  /** Reads binary content, with the same size limit as `read`. */
  readBytes(path: FilePath): Promise<Uint8Array>;
  /** Reads at most the first `byteCount` bytes. Only their ASCII characters must be correct. */
  readPrefix(path: FilePath, byteCount: number): Promise<string>;
  /**
   * Replaces an existing file through a temporary file, so a failure leaves the old content intact.
   * It also runs while the app moves to the background, so it must not wait for a timer.
   */
  write(path: FilePath, text: FileText): Promise<void>;
  /** Extends an existing file in `privateDirectory`. A failure can leave a prefix of `text` in it. */
  appendText(path: FilePath, text: string): Promise<void>;
  /** Writes a new file in `directory`. It never replaces an existing file. */
  createFile(directory: FilePath, fileName: string, text: FileText): Promise<FileEntry>;
  list(directory: FilePath): Promise<FileEntry[]>;
  exists(path: FilePath): Promise<boolean>;
  /** Deletes a file of a directory that can be listed. A missing file is not an error. */
  deleteFile(path: FilePath): Promise<void>;
}
