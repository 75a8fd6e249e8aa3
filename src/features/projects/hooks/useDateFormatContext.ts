import { useTranslation } from 'react-i18next';
import { useSettings } from '#features/settings';
import { useServices } from '#shared/services';
import type { DateFormatContext } from '../domain';

/** Uses the device's regional variant of the app's language, so that en-GB gets a 24-hour clock. */
export function useDateFormatContext(): DateFormatContext {
  const { t } = useTranslation();
  const { language } = useSettings();
  const tagPattern = new RegExp(`^${language}(-[A-Za-z0-9]+)*$`);
  const regionalTag = useServices()
    .deviceInfo.getLanguageTags()
    .find(tag => tagPattern.test(tag));
  return { locale: regionalTag ?? language, now: new Date(), translate: t };
}
