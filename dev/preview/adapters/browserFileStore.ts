import { createFileError, MAXIMUM_FILE_SIZE_BYTES } from '#shared/application/ports';
import type {
  FileEntry,
  FileErrorCode,
  FilePath,
  FileStore,
  FileText,
} from '#shared/application/ports';

const ERROR_CODES: Record<string, FileErrorCode> = {
  NotFoundError: 'fileMissing',
  NotAllowedError: 'permissionDenied',
  QuotaExceededError: 'diskFull',
};

function convertError(error: Error, defaultCode: FileErrorCode): Error {
  return createFileError(ERROR_CODES[error.name] ?? defaultCode, error.message);
}

async function getDirectoryHandle(name: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

async function getFileHandle(
  path: FilePath,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const [directoryName, fileName] = path.split('/');
  return (await getDirectoryHandle(directoryName)).getFileHandle(fileName, options);
}

async function getFile(path: FilePath): Promise<File> {
  try {
    return await (await getFileHandle(path)).getFile();
  } catch (error) {
    throw convertError(error as Error, 'fileUnreadable');
  }
}

async function getFileWithinLimit(path: FilePath): Promise<File> {
  const file = await getFile(path);
  if (file.size > MAXIMUM_FILE_SIZE_BYTES) {
    throw createFileError('fileTooLarge', `"${path}" has ${file.size} bytes`);
  }
  return file;
}

/** The browser writes to a temporary file, and replaces the original on `close`. */
export async function writeFile(path: FilePath, content: string | Blob): Promise<void> {
  try {
    const stream = await (await getFileHandle(path, { create: true })).createWritable();
    await stream.write(content);
    await stream.close();
  } catch (error) {
    throw convertError(error as Error, 'writeFailed');
  }
}

function writeText(path: FilePath, text: FileText): Promise<void> {
  return writeFile(path, new Blob([text].flat()));
}

async function appendText(path: FilePath, text: string): Promise<void> {
  const { size } = await getFile(path);
  try {
    const stream = await (await getFileHandle(path)).createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: size, data: text });
    await stream.close();
  } catch (error) {
    throw convertError(error as Error, 'writeFailed');
  }
}

function hasFile(path: FilePath): Promise<boolean> {
  return getFileHandle(path).then(
    () => true,
    () => false,
  );
}

/** Files in the origin private file system. A path is `<directory>/<file name>`. */
export const browserFileStore: FileStore = {
  documentsDirectory: 'Documents',
  privateDirectory: 'Private',
  read: async path => (await getFileWithinLimit(path)).text(),
  readBytes: async path => new Uint8Array(await (await getFileWithinLimit(path)).arrayBuffer()),
  readPrefix: async (path, byteCount) => (await getFile(path)).slice(0, byteCount).text(),
  write: writeText,
  appendText,
  exists: hasFile,
  createFile: async (directory, name, text) => {
    const path = `${directory}/${name}`;
    if (await hasFile(path)) {
      throw createFileError('writeFailed', `"${path}" already exists`);
    }
    await writeText(path, text);
    return { path, name };
  },
  list: async directory => {
    const entries: FileEntry[] = [];
    for await (const name of (await getDirectoryHandle(directory)).keys()) {
      entries.push({ path: `${directory}/${name}`, name });
    }
    return entries;
  },
  deleteFile: async path => {
    const [directoryName, fileName] = path.split('/');
    if (await hasFile(path)) {
      await (await getDirectoryHandle(directoryName)).removeEntry(fileName);
    }
  },
};
