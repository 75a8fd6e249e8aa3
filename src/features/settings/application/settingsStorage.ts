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

/** The device's own language is not stored, so the app follows a change in the system settings. */
export function saveSettings(
  keyValueStore: KeyValueStore,
  deviceInfo: DeviceInfo,
  settings: AppSettings,
): Promise<void> {
  const isDeviceLanguage = settings.language === selectLanguage(deviceInfo.getLanguageTags());
  const language = isDeviceLanguage ? undefined : settings.language;
  return keyValueStore.setItem(STORAGE_KEY, JSON.stringify({ ...settings, language }));
}
