import { createInstance, type i18n as I18n } from 'i18next';
import { cs } from './cs';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import type { Language } from './languages';
import { nl } from './nl';
import { pt } from './pt';
import { zh } from './zh';

export const TRANSLATIONS = { en, pt, es, fr, de, nl, cs, zh };

/** Requires `Intl.PluralRules`, which `index.js` provides on Hermes. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: TRANSLATIONS,
    initAsync: false,
    // React Native and the file writers escape text themselves.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
