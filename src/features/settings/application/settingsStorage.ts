import type { DeviceInfo, KeyValueStore } from '#shared/application/ports';
import { selectLanguage } from '#shared/i18n';
import { appSettingsSchema, type AppSettings } from '../domain';

const STORAGE_KEY = 'settings';

function createDefaultSettings(deviceInfo: DeviceInfo): AppSettings {
  return {
    language: selectLanguage(deviceInfo.getLanguageTags()),
    units: deviceInfo.isMetricRegion() ? 'mm' : 'ft-in',
    theme: 'system',
    snapping: true,
    disabledSnapKinds: [],
    stylusOnly: false,
    hasDetectedStylus: false,
    isDrawingHintDismissed: false,
  };
}

/** Unreadable settings must not keep the app from starting, so they give the defaults. */
export async function loadSettings(
  keyValueStore: KeyValueStore,
  deviceInfo: DeviceInfo,
): Promise<AppSettings> {
  const defaultSettings = createDefaultSettings(deviceInfo);
  try {
    const storedText = await keyValueStore.getItem(STORAGE_KEY);
    return appSettingsSchema.parse({ ...defaultSettings, ...JSON.parse(storedText ?? '{}') });
  } catch {
    return defaultSettings;
  }
}

export function saveSettings(keyValueStore: KeyValueStore, settings: AppSettings): Promise<void> {
  return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings));
}
