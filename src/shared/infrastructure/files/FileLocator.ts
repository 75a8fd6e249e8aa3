import type { NativeFiles } from 'lintel-native';
import { createFileError, type FileEntry, type FilePath } from '#shared/application/ports';
import type { Grant, GrantStore } from './GrantStore';
import { getLocationKey } from './uris';

const TEMPORARY_PREFIX = 'temporary:';

export type AppDirectory = 'documents' | 'private';

/** A file named `fileName` in the directory at `rootUri`, or the root itself. */
interface FileLocation {
  readonly rootUri: string;
  readonly fileName?: string;
}

export function createChildPath(directory: FilePath, fileName: string): FilePath {
  return `${directory}/${encodeURIComponent(fileName.normalize())}`;
}

/** The path contains `uri`, so no grant has to be stored for it. */
export function createTemporaryPath(uri: string): FilePath {
  return TEMPORARY_PREFIX + encodeURIComponent(uri);
}

function createGrantId(uri: string): string {
  return encodeURIComponent(getLocationKey(uri));
}

/**
 * Converts between paths and URIs. A path is `<root>` or `<root>/<file name>`, where the root is an
 * `AppDirectory` or the id of a grant. URIs are not stable: iOS moves the app's container on update.
 */
export class FileLocator {
  constructor(
    private readonly nativeFiles: NativeFiles,
    private readonly grantStore: GrantStore,
    private readonly getAppDirectoryUri: (directory: AppDirectory) => Promise<string>,
  ) {}

  async resolvePath(path: FilePath): Promise<FileLocation> {
    const [root, encodedName] = path.split('/');
    const rootUri = await this.resolveRoot(root);
    return encodedName ? { rootUri, fileName: decodeURIComponent(encodedName) } : { rootUri };
  }

  async resolveRoot(root: FilePath): Promise<string> {
    if (root === 'documents' || root === 'private') {
      return this.getAppDirectoryUri(root);
    }
    if (root.startsWith(TEMPORARY_PREFIX)) {
      return decodeURIComponent(root.slice(TEMPORARY_PREFIX.length));
    }
    const grant = (await this.grantStore.getGrants())[root];
    if (!grant) {
      throw createFileError('permissionDenied', `No grant has the id ${root}`);
    }
    if (grant.bookmark === undefined) {
      return grant.uri;
    }
    const { uri, bookmark } = await this.nativeFiles.resolveBookmark(grant.bookmark);
    // A bookmark follows its file into Recently Deleted.
    if (uri.includes('/.Trash/')) {
      throw createFileError('fileMissing', `${grant.uri} was deleted`);
    }
    if (bookmark !== grant.bookmark) {
      await this.grantStore.saveGrant(root, { ...grant, bookmark });
    }
    return uri;
  }

  async listFiles(directory: FilePath): Promise<(FileEntry & { uri: string })[]> {
    const grants = await this.grantStore.getGrants();
    const entries = await this.nativeFiles.listDirectory(await this.resolveRoot(directory));
    return entries.map(({ name, uri }) => {
      const grantId = createGrantId(uri);
      const path = grantId in grants ? grantId : createChildPath(directory, name);
      return { path, name: name.normalize(), uri };
    });
  }

  /** A picked location that already has a path keeps it. */
  async registerGrant(grant: Grant): Promise<FileEntry> {
    const grantId = createGrantId(grant.uri);
    const path = (await this.findExistingPath(grant)) ?? grantId;
    if (path === grantId) {
      await this.grantStore.saveGrant(grantId, grant);
    }
    return { path, name: (await this.nativeFiles.getDisplayName(grant.uri)).normalize() };
  }

  /** Returns the path of a file in `documents`, or of one that an earlier grant covers. */
  async findFilePath(uri: string): Promise<FilePath | undefined> {
    const grantId = createGrantId(uri);
    const grants = await this.grantStore.getGrants();
    return grantId in grants ? grantId : this.findExistingPath({ uri, isDirectory: false });
  }

  private async findExistingPath({ uri, isDirectory }: Grant): Promise<FilePath | undefined> {
    const key = getLocationKey(uri);
    if (isDirectory) {
      return key === getLocationKey(await this.resolveRoot('documents')) ? 'documents' : undefined;
    }
    const grants = await this.grantStore.getGrants();
    const grantedDirectories = Object.keys(grants).filter(id => grants[id].isDirectory);
    for (const directory of ['documents', ...grantedDirectories]) {
      // A directory that is unavailable gives no access to the file.
      const files = await this.listFiles(directory).catch(() => []);
      const match = files.find(file => getLocationKey(file.uri) === key);
      if (match) {
        return match.path;
      }
    }
    return undefined;
  }
}
