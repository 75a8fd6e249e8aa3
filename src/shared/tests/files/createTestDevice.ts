import { toByteArray } from 'base64-js';
import { FakeNativeFiles } from '#test/fakes/FakeNativeFiles';
import { DeviceFileStore } from '../../infrastructure/files/DeviceFileStore';
import { FileLocator } from '../../infrastructure/files/FileLocator';
import { GrantStore } from '../../infrastructure/files/GrantStore';

/** Files and stored values persist between calls of `launchApp`. */
export function createTestDevice() {
  const nativeFiles = new FakeNativeFiles();
  const storedValues = new Map<string, string>();

  async function appendText(uri: string, text: string) {
    await nativeFiles.writeText(uri, (await nativeFiles.readText(uri, Infinity)) + text);
  }

  function launchApp(containerUri = 'file:///var/app') {
    const grantStore = new GrantStore({
      getItem: async key => storedValues.get(key) ?? null,
      setItem: async (key, value) => {
        storedValues.set(key, value);
      },
    });
    const locator = new FileLocator(
      nativeFiles,
      grantStore,
      async name => `${containerUri}/${name}`,
    );
    return {
      locator,
      fileStore: new DeviceFileStore(nativeFiles, locator, appendText, toByteArray),
    };
  }

  return { nativeFiles, launchApp, ...launchApp() };
}
