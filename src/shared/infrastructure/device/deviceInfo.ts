import { getLocales, usesMetricSystem } from 'react-native-localize';
import type { DeviceInfo } from '#shared/application/ports';

export const deviceInfo: DeviceInfo = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  isMetricRegion: usesMetricSystem,
};
