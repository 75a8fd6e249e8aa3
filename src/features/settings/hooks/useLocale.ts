import { useServices } from '#shared/services';
import { useSettings } from './useSettings';

/** Returns the device's regional variant of the app's language, so that en-GB gets a 24-hour clock. */
export function useLocale(): string {
  const { language } = useSettings();
  const tagPattern = new RegExp(`^${language}(-[A-Za-z0-9]+)*$`);
  const regionalTag = useServices()
    .deviceInfo.getLanguageTags()
    .find(tag => tagPattern.test(tag));
  return regionalTag ?? language;
}
