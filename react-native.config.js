// Only iOS can scan a room, so the Android build has no camera code.
const IOS_ONLY = { platforms: { android: null } };

module.exports = {
  dependencies: {
    'react-native-nitro-image': IOS_ONLY,
    'react-native-nitro-modules': IOS_ONLY,
    'react-native-vision-camera': IOS_ONLY,
  },
};
