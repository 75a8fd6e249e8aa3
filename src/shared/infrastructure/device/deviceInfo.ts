import { AppState } from 'react-native';
import { getTotalMemorySync, getVersion } from 'react-native-device-info';
import { getLocales, usesMetricSystem } from 'react-native-localize';
import type { DeviceInfo } from '#shared/application/ports';

export const deviceInfo: DeviceInfo = {
  getAppVersion: getVersion,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  isMetricRegion: usesMetricSystem,
  getTotalMemoryBytes: getTotalMemorySync,
  subscribeToMemoryWarning: listener => {
    // React Native sends this event only on iOS. On Android, MainApplication.kt does.
    const subscription = AppState.addEventListener('memoryWarning', listener);
    return () => subscription.remove();
  },
};
