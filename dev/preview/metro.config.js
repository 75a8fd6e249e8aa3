const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');

/** On the web platform, React Native is react-native-web. */
const WEB_MODULE_NAMES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  watchFolders: [projectRoot],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        WEB_MODULE_NAMES[moduleName] ?? moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
});
