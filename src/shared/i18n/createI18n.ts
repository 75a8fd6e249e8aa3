import { createInstance, type BackendModule, type i18n as I18n } from 'i18next';
import { cs } from './cs';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import type { Language } from './languages';
import { nl } from './nl';
import { pt } from './pt';
import { zh } from './zh';

/** With Metro's inline requires, a language's files are evaluated when its loader is first called. */
export const TRANSLATION_LOADERS: Record<Language, () => Record<string, object>> = {
  en: () => en,
  pt: () => pt,
  es: () => es,
  fr: () => fr,
  de: () => de,
  nl: () => nl,
  cs: () => cs,
  zh: () => zh,
};

const bundleBackend: BackendModule = {
  type: 'backend',
  init: () => {},
  read: (language: Language, namespace, callback) =>
    callback(null, TRANSLATION_LOADERS[language]()[namespace]),
};

/** Requires `Intl.PluralRules`, which `index.js` provides on Hermes. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance().use(bundleBackend);
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // React Native and the file writers escape text themselves.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
