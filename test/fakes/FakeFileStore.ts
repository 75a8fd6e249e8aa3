import { createFileError } from '#shared/application/ports';

/** An in-memory `FileStore`. Set `readErrorCode` or `writeErrorCode` to make it fail. */
export class FakeFileStore {
  documentsDirectory = 'documents';
  privateDirectory = 'private';
  files = new Map();
  writtenPaths = [];
  readErrorCode = undefined;
  writeErrorCode = undefined;
  /** The space for the temporary file of a write. */
  freeByteCount = Infinity;

  async read(path) {
    if (this.readErrorCode || !this.files.has(path)) {
      throw createFileError(this.readErrorCode ?? 'fileMissing', `cannot read "${path}"`);
    }
    return this.files.get(path);
  }

  async readBytes(path) {
    return new Uint8Array(Buffer.from(await this.read(path)));
  }

  async readPrefix(path, byteCount) {
    return Buffer.from(await this.read(path)).toString('utf8', 0, byteCount);
  }

  async write(path, text) {
    if (!this.files.has(path)) {
      throw createFileError('fileMissing', `cannot replace "${path}"`);
    }
    this.storeFile(path, text);
  }

  async appendText(path, text) {
    if (!this.files.has(path)) {
      throw createFileError('fileMissing', `cannot append to "${path}"`);
    }
    this.storeFile(path, this.files.get(path) + text);
  }

  storeFile(path, fileText) {
    const text = [fileText].flat().join('');
    if (this.writeErrorCode) {
      throw createFileError(this.writeErrorCode, `cannot write "${path}"`);
    }
    if (Buffer.byteLength(text) > this.freeByteCount) {
      throw createFileError('diskFull', `the write failed after ${this.freeByteCount} bytes`);
    }
    this.files.set(path, text);
    this.writtenPaths.push(path);
  }

  async createFile(directory, name, text) {
    const path = `${directory}/${name}`;
    if (this.files.has(path)) {
      throw createFileError('writeFailed', `"${path}" already exists`);
    }
    this.storeFile(path, text);
    return { path, name };
  }

  async list(directory) {
    return [...this.files.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => ({ path, name: path.slice(directory.length + 1) }));
  }

  async exists(path) {
    return this.files.has(path);
  }

  async deleteFile(path) {
    this.files.delete(path);
  }
}
