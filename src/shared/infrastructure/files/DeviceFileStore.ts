import type { NativeFiles } from 'lintel-native';
import {
  createFileError,
  MAXIMUM_FILE_SIZE_BYTES,
  type FileEntry,
  type FileErrorCode,
  type FilePath,
  type FileStore,
  type FileText,
} from '#shared/application/ports';
import { createSingleDocumentAccess } from './createSingleDocumentAccess';
import { createTreeDocumentAccess } from './createTreeDocumentAccess';
import type { FileAccess } from './FileAccess';
import { mapFileErrors } from './fileErrors';
import { createChildPath, type AppDirectory, type FileLocator } from './FileLocator';
import { appendFileName, isContentUri } from './uris';
import { writeFileText } from './writeFileText';

export class DeviceFileStore implements FileStore {
  readonly documentsDirectory: AppDirectory = 'documents';
  readonly privateDirectory: AppDirectory = 'private';
  private readonly lastOperations = new Map<FilePath, Promise<unknown>>();

  constructor(
    private readonly nativeFiles: NativeFiles,
    private readonly locator: FileLocator,
    private readonly appendToUri: (fileUri: string, text: string) => Promise<void>,
    private readonly decodeBase64: (base64: string) => Uint8Array,
  ) {}

  read(path: FilePath): Promise<string> {
    return this.accessFile(path, 'fileUnreadable', uri =>
      this.nativeFiles.readText(uri, MAXIMUM_FILE_SIZE_BYTES),
    );
  }

  readBytes(path: FilePath): Promise<Uint8Array> {
    return this.accessFile(path, 'fileUnreadable', async uri =>
      this.decodeBase64(await this.nativeFiles.readBase64(uri, MAXIMUM_FILE_SIZE_BYTES)),
    );
  }

  readPrefix(path: FilePath, byteCount: number): Promise<string> {
    return this.accessFile(path, 'fileUnreadable', uri =>
      this.nativeFiles.readPrefix(uri, byteCount),
    );
  }

  write(path: FilePath, text: FileText): Promise<void> {
    return this.accessFile(path, 'writeFailed', async (uri, access) => {
      await this.validateExistence(uri);
      await access.replaceText(uri, text);
    });
  }

  appendText(path: FilePath, text: string): Promise<void> {
    return this.accessFile(path, 'writeFailed', async uri => {
      await this.validateExistence(uri);
      await this.appendToUri(uri, text);
    });
  }

  createFile(directory: FilePath, fileName: string, text: FileText): Promise<FileEntry> {
    return mapFileErrors('writeFailed', async () => {
      const directoryUri = await this.locator.resolveRoot(directory);
      const uri = await this.nativeFiles.createFile(directoryUri, fileName);
      try {
        await writeFileText(this.nativeFiles, uri, text);
      } catch (error) {
        await Promise.allSettled([this.nativeFiles.deleteFile(uri)]);
        throw error;
      }
      return { path: createChildPath(directory, fileName), name: fileName };
    });
  }

  async list(directory: FilePath): Promise<FileEntry[]> {
    const files = await mapFileErrors('fileUnreadable', () => this.locator.listFiles(directory));
    return files.map(({ path, name }) => ({ path, name }));
  }

  /** A file on a disconnected drive, or whose grant was revoked, counts as missing. */
  exists(path: FilePath): Promise<boolean> {
    return this.accessFile(path, 'fileUnreadable', uri => this.nativeFiles.fileExists(uri)).catch(
      () => false,
    );
  }

  deleteFile(path: FilePath): Promise<void> {
    return this.accessFile(path, 'writeFailed', async uri => {
      if (await this.nativeFiles.fileExists(uri)) {
        await this.nativeFiles.deleteFile(uri);
      }
    });
  }

  private async validateExistence(uri: string): Promise<void> {
    if (!(await this.nativeFiles.fileExists(uri))) {
      throw createFileError('fileMissing', `${uri} does not exist`);
    }
  }

  /** Operations on one path run in order, or recovery would roll back a write in progress. */
  private accessFile<Result>(
    path: FilePath,
    fallbackCode: FileErrorCode,
    operation: (uri: string, access: FileAccess) => Promise<Result>,
  ): Promise<Result> {
    const previousOperation = this.lastOperations.get(path);
    const result = mapFileErrors(fallbackCode, async () => {
      await previousOperation;
      const access = await this.createAccess(path);
      return operation(await access.recoverUri(), access);
    });
    const discardOutcome = (): void => {};
    this.lastOperations.set(path, result.then(discardOutcome, discardOutcome));
    return result;
  }

  private async createAccess(path: FilePath): Promise<FileAccess> {
    const { nativeFiles, locator } = this;
    const { rootUri, fileName } = await locator.resolvePath(path);
    if (!isContentUri(rootUri)) {
      return {
        recoverUri: async () => (fileName ? appendFileName(rootUri, fileName) : rootUri),
        replaceText: (uri, text) => writeFileText(nativeFiles, uri, text),
      };
    }
    const privateDirectoryUri = await locator.resolveRoot(this.privateDirectory);
    const createInPlaceAccess = (uri: string): FileAccess =>
      createSingleDocumentAccess(nativeFiles, uri, privateDirectoryUri);
    return fileName
      ? createTreeDocumentAccess(nativeFiles, rootUri, fileName, createInPlaceAccess)
      : createInPlaceAccess(rootUri);
  }
}
