import type { DirectoryEntry, NativeFiles } from 'lintel-native';

interface FakeFile {
  uri: string;
  name: string;
  directoryUri: string;
  text: string;
}

function createNativeError(code: string): object {
  return { code, message: `The native module reported ${code}` };
}

/**
 * Follows the platforms' limits: a `content://` write truncates first, a rename changes the
 * document's id and refuses a used name, and a URI must be percent-encoded.
 */
export class FakeNativeFiles implements NativeFiles {
  files: FakeFile[] = [];
  readonly bookmarks = new Map<string, { uri: string; bookmark: string }>();
  canRename = true;
  isProviderReadOnly = false;
  maximumTextLength = Infinity;
  /** At 0 every change fails, as if the process had ended. */
  remainingChangeCount = Infinity;
  private documentCount = 0;
  private readonly buffers = new Map<string, string>();

  addFile(directoryUri: string, name: string, text: string): FakeFile {
    const file = { uri: this.createUri(directoryUri, name), name, directoryUri, text };
    this.files.push(file);
    return file;
  }

  async readText(uri: string, maximumByteCount: number): Promise<string> {
    const { text } = this.getFile(uri);
    if (text.length > maximumByteCount) {
      throw createNativeError('fileTooLarge');
    }
    return text;
  }

  async readBase64(uri: string, maximumByteCount: number): Promise<string> {
    return Buffer.from(await this.readText(uri, maximumByteCount)).toString('base64');
  }

  async readPrefix(uri: string, byteCount: number): Promise<string> {
    return this.getFile(uri).text.slice(0, byteCount);
  }

  async writeText(uri: string, text: string): Promise<void> {
    if (uri.startsWith('content:')) {
      if (this.isProviderReadOnly) {
        throw createNativeError('permissionDenied');
      }
      this.countChange();
      this.getFile(uri).text = '';
    }
    if (text.length > this.maximumTextLength) {
      throw createNativeError('diskFull');
    }
    this.countChange();
    const separatorIndex = uri.lastIndexOf('/');
    const name = decodeURIComponent(uri.slice(separatorIndex + 1));
    const file = this.findFile(uri) ?? this.addFile(uri.slice(0, separatorIndex), name, '');
    file.text = text;
  }

  async appendToBuffer(bufferId: string, text: string): Promise<void> {
    this.buffers.set(bufferId, (this.buffers.get(bufferId) ?? '') + text);
  }

  async writeBuffer(uri: string, bufferId: string): Promise<void> {
    const text = this.buffers.get(bufferId);
    if (text === undefined) {
      throw createNativeError('ioFailure');
    }
    this.buffers.delete(bufferId);
    await this.writeText(uri, text);
  }

  async createFile(directoryUri: string, name: string): Promise<string> {
    this.checkNameIsUnused(directoryUri, name);
    this.countChange();
    return this.addFile(directoryUri, name, '').uri;
  }

  async deleteFile(uri: string): Promise<void> {
    const deletedFile = this.getFile(uri);
    this.countChange();
    this.files = this.files.filter(file => file !== deletedFile);
  }

  async fileExists(uri: string): Promise<boolean> {
    return this.findFile(uri) !== undefined;
  }

  async listDirectory(directoryUri: string): Promise<DirectoryEntry[]> {
    return this.files
      .filter(file => file.directoryUri === directoryUri)
      .map(({ name, uri }) => ({ name, uri }));
  }

  async getDisplayName(uri: string): Promise<string> {
    return this.findFile(uri)?.name ?? decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  }

  async renameDocument(uri: string, name: string): Promise<void> {
    if (!this.canRename || !uri.startsWith('content:')) {
      throw createNativeError('unsupported');
    }
    const file = this.getFile(uri);
    this.checkNameIsUnused(file.directoryUri, name);
    this.countChange();
    file.name = name;
    file.uri = this.createUri(file.directoryUri, name);
  }

  async resolveBookmark(bookmark: string): Promise<{ uri: string; bookmark: string }> {
    return this.bookmarks.get(bookmark) ?? Promise.reject(createNativeError('fileMissing'));
  }

  private createUri(directoryUri: string, name: string): string {
    return directoryUri.startsWith('content:')
      ? `${directoryUri}/document/${++this.documentCount}`
      : `${directoryUri}/${encodeURIComponent(name)}`;
  }

  private findFile(uri: string): FakeFile | undefined {
    if (/[^!-~]|[#?]/.test(uri)) {
      throw createNativeError('ioFailure');
    }
    const removeTree = (value: string) => value.replace(/\/tree\/[^/]+/, '');
    return this.files.find(file => removeTree(file.uri) === removeTree(uri));
  }

  private getFile(uri: string): FakeFile {
    const file = this.findFile(uri);
    if (!file) {
      throw createNativeError('fileMissing');
    }
    return file;
  }

  private checkNameIsUnused(directoryUri: string, name: string): void {
    if (this.files.some(file => file.directoryUri === directoryUri && file.name === name)) {
      throw createNativeError('ioFailure');
    }
  }

  private countChange(): void {
    if (this.remainingChangeCount === 0) {
      throw createNativeError('ioFailure');
    }
    this.remainingChangeCount--;
  }
}
