import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import type { AssetStore } from '#shared/application/ports';

/** Xcode copies `assets/` as a directory of the bundle. Gradle uses it as an asset root. */
export const deviceAssetStore: AssetStore = {
  readBytes: async assetPath => {
    const base64 =
      Platform.OS === 'android'
        ? await readFileAssets(assetPath, 'base64')
        : await readFile(`${MainBundlePath}/assets/${assetPath}`, 'base64');
    return toByteArray(base64);
  },
};
