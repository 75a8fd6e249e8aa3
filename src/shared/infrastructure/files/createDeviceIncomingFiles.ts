import type { NativeIncomingFiles, ReceivedFile } from 'lintel-native';
import type { IncomingFile, IncomingFiles } from '#shared/application/ports';
import { mapFileErrors } from './fileErrors';
import { createTemporaryPath, type FileLocator } from './FileLocator';

export function createDeviceIncomingFiles(
  nativeModule: NativeIncomingFiles,
  locator: FileLocator,
): IncomingFiles {
  async function locateFile(file: ReceivedFile): Promise<IncomingFile> {
    const { uri, bookmark } = file;
    const lastingPath = file.hasLastingAccess
      ? (await locator.registerGrant({ uri, bookmark, isDirectory: false })).path
      : await locator.findFilePath(uri);
    return {
      path: lastingPath ?? createTemporaryPath(uri),
      name: file.name.normalize(),
      isTemporary: lastingPath === undefined,
    };
  }

  return {
    subscribeToFiles: (onFile, onError) => {
      function deliverPendingFile(): void {
        mapFileErrors('fileUnreadable', async () => {
          const file = await nativeModule.takePendingFile();
          if (file) {
            onFile(await locateFile(file));
          }
        }).catch(onError);
      }

      const subscription = nativeModule.onFilePending(deliverPendingFile);
      deliverPendingFile();
      return () => subscription.remove();
    },
  };
}
