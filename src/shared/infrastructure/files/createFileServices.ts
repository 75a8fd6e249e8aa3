import {
  appendFile,
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { nativeFiles, nativeIncomingFiles } from 'lintel-native';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import type { KeyValueStore } from '#shared/application/ports';
import type { AppServices } from '#shared/services';
import { createDeviceDocumentPicker } from './createDeviceDocumentPicker';
import { createDeviceIncomingFiles } from './createDeviceIncomingFiles';
import { DeviceFileStore } from './DeviceFileStore';
import { deviceShareSheet } from './deviceShareSheet';
import { FileLocator, type AppDirectory } from './FileLocator';
import { GrantStore } from './GrantStore';
import { createFileUri } from './uris';

/** The system's file manager shows `documents`, on Android through `ProjectDocumentsProvider`. */
const APP_DIRECTORY_PATHS: Record<AppDirectory, string> =
  Platform.OS === 'android'
    ? {
        documents: `${DocumentDirectoryPath}/projects`,
        private: `${DocumentDirectoryPath}/private`,
      }
    : {
        documents: DocumentDirectoryPath,
        private: `${LibraryDirectoryPath}/Application Support/private`,
      };

async function getAppDirectoryUri(directory: AppDirectory): Promise<string> {
  await mkdir(APP_DIRECTORY_PATHS[directory]);
  return createFileUri(APP_DIRECTORY_PATHS[directory]);
}

/** react-native-fs removes the `file://` scheme, but does not decode the rest. */
function appendText(fileUri: string, text: string): Promise<void> {
  return appendFile(decodeURIComponent(fileUri), text, 'utf8');
}

export function createFileServices(
  keyValueStore: KeyValueStore,
): Pick<AppServices, 'documentPicker' | 'fileStore' | 'incomingFiles' | 'shareSheet'> {
  const locator = new FileLocator(nativeFiles, new GrantStore(keyValueStore), getAppDirectoryUri);
  return {
    documentPicker: createDeviceDocumentPicker(locator),
    fileStore: new DeviceFileStore(nativeFiles, locator, appendText, toByteArray),
    incomingFiles: createDeviceIncomingFiles(nativeIncomingFiles, locator),
    shareSheet: deviceShareSheet,
  };
}
