import { useTranslation } from 'react-i18next';
import { useLocale } from '#features/settings';
import type { DateFormatContext } from '../domain';

export function useDateFormatContext(): DateFormatContext {
  const { t } = useTranslation();
  return { locale: useLocale(), now: new Date(), translate: t };
}
