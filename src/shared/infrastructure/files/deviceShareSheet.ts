import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { nativeFiles } from 'lintel-native';
import { fromByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';
import type { ExportedFile, ShareSheet } from '#shared/application/ports';
import { mapFileErrors } from './fileErrors';
import { ignoreCancellation } from './ignoreCancellation';
import { createFileUri } from './uris';

/** The receiving app may read the file after the sheet closes, so only the system deletes it. */
async function writeCacheFile({ fileName, content }: ExportedFile): Promise<string> {
  const directoryPath = `${CachesDirectoryPath}/exports`;
  const filePath = `${directoryPath}/${fileName}`;
  const uri = createFileUri(filePath);
  await mkdir(directoryPath);
  if (typeof content === 'string') {
    await nativeFiles.writeText(uri, content);
  } else {
    await writeFile(filePath, fromByteArray(content), 'base64');
  }
  return uri;
}

async function shareFile(file: ExportedFile): Promise<boolean> {
  const url = await writeCacheFile(file);
  const { success } = await Share.open({ url, type: file.mimeType, failOnCancel: false });
  return success;
}

async function saveFile(file: ExportedFile): Promise<boolean> {
  const responses = await saveDocuments({
    sourceUris: [await writeCacheFile(file)],
    fileName: file.fileName,
    mimeType: file.mimeType,
    copy: true,
  }).catch(ignoreCancellation);
  if (responses?.[0].error) {
    throw new Error(`Saving ${file.fileName} failed: ${responses[0].error}`);
  }
  return responses !== undefined;
}

export const deviceShareSheet: ShareSheet = {
  shareFile: file => mapFileErrors('writeFailed', () => shareFile(file)),
  saveFile: file => mapFileErrors('writeFailed', () => saveFile(file)),
};
