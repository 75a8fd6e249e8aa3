import type { NativeFiles } from 'lintel-native';
import { v5 as createNameUuid } from 'uuid';
import { MAXIMUM_FILE_SIZE_BYTES, type FileText } from '#shared/application/ports';
import type { FileAccess } from './FileAccess';
import { appendFileName, getLocationKey } from './uris';
import { writeFileText } from './writeFileText';

/**
 * For an Android document that can only be overwritten in place. A private backup holds the old
 * content until the overwrite has succeeded.
 */
export function createSingleDocumentAccess(
  nativeFiles: NativeFiles,
  documentUri: string,
  privateDirectoryUri: string,
): FileAccess {
  const backupId = createNameUuid(getLocationKey(documentUri), createNameUuid.URL);
  const backupUri = appendFileName(privateDirectoryUri, `${backupId}.replaced`);

  const readText = (uri: string): Promise<string> =>
    nativeFiles.readText(uri, MAXIMUM_FILE_SIZE_BYTES);

  async function recoverUri(): Promise<string> {
    if (await nativeFiles.fileExists(backupUri)) {
      const oldText = await readText(backupUri);
      // A read-only document is unchanged, and would refuse this write as well.
      if (oldText !== (await readText(documentUri))) {
        await nativeFiles.writeText(documentUri, oldText);
      }
      await nativeFiles.deleteFile(backupUri);
    }
    return documentUri;
  }

  async function replaceText(uri: string, text: FileText): Promise<void> {
    await nativeFiles.writeText(backupUri, await readText(uri));
    try {
      await writeFileText(nativeFiles, uri, text);
    } catch (error) {
      await Promise.allSettled([recoverUri()]);
      throw error;
    }
    await nativeFiles.deleteFile(backupUri);
  }

  return { recoverUri, replaceText };
}
