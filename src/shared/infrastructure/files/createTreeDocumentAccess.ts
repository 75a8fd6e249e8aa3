import type { NativeFiles } from 'lintel-native';
import { createFileError, type FileText } from '#shared/application/ports';
import type { FileAccess } from './FileAccess';
import { hasErrorCode } from './fileErrors';
import { writeFileText } from './writeFileText';

/**
 * For a document in a picked Android directory. A provider cannot rename onto an existing document,
 * so the original is renamed first. `createInPlaceAccess` serves providers that cannot rename.
 */
export function createTreeDocumentAccess(
  nativeFiles: NativeFiles,
  treeUri: string,
  fileName: string,
  createInPlaceAccess: (uri: string) => FileAccess,
): FileAccess {
  const temporaryName = `${fileName}.saving`;
  const backupName = `${fileName}.replaced`;

  async function findUri(name: string): Promise<string | undefined> {
    return (await nativeFiles.listDirectory(treeUri)).find(entry => entry.name.normalize() === name)
      ?.uri;
  }

  async function deleteIfPresent(name: string): Promise<void> {
    const uri = await findUri(name);
    if (uri !== undefined) {
      await nativeFiles.deleteFile(uri);
    }
  }

  async function restoreBackup(): Promise<string | undefined> {
    const backupUri = await findUri(backupName);
    if (backupUri !== undefined) {
      await nativeFiles.renameDocument(backupUri, fileName);
    }
    return findUri(fileName);
  }

  async function recoverUri(): Promise<string> {
    const uri = (await findUri(fileName)) ?? (await restoreBackup());
    if (uri === undefined) {
      throw createFileError('fileMissing', `${treeUri} has no document named ${fileName}`);
    }
    return createInPlaceAccess(uri).recoverUri();
  }

  async function swapDocument(uri: string, text: FileText): Promise<void> {
    await deleteIfPresent(temporaryName);
    await deleteIfPresent(backupName);
    const temporaryUri = await nativeFiles.createFile(treeUri, temporaryName);
    try {
      await writeFileText(nativeFiles, temporaryUri, text);
      await nativeFiles.renameDocument(uri, backupName);
      await nativeFiles.renameDocument(temporaryUri, fileName);
    } catch (error) {
      await Promise.allSettled([recoverUri(), nativeFiles.deleteFile(temporaryUri)]);
      throw error;
    }
    // The new content is saved. If the deletion fails, the next save repeats it.
    await Promise.allSettled([deleteIfPresent(backupName)]);
  }

  async function replaceText(uri: string, text: FileText): Promise<void> {
    try {
      await swapDocument(uri, text);
    } catch (error) {
      if (!hasErrorCode(error, 'unsupported')) {
        throw error;
      }
      await createInPlaceAccess(uri).replaceText(uri, text);
    }
  }

  return { recoverUri, replaceText };
}
