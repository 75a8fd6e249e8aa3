import type { NumberSeparators } from '#shared/domain/units';

export const LANGUAGES = ['en', 'pt', 'es', 'fr', 'de', 'nl', 'cs', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pt: 'Português',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  nl: 'Nederlands',
  cs: 'Čeština',
  zh: '中文',
};

export const NUMBER_SEPARATORS: Record<Language, NumberSeparators> = {
  en: { decimalSeparator: '.', groupSeparator: ',' },
  pt: { decimalSeparator: ',', groupSeparator: '.' },
  es: { decimalSeparator: ',', groupSeparator: '.' },
  fr: { decimalSeparator: ',', groupSeparator: ' ' },
  de: { decimalSeparator: ',', groupSeparator: '.' },
  nl: { decimalSeparator: ',', groupSeparator: '.' },
  cs: { decimalSeparator: ',', groupSeparator: ' ' },
  zh: { decimalSeparator: '.', groupSeparator: ',' },
};

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const matches = languageTags.flatMap(tag => LANGUAGES.filter(code => code === tag.split('-')[0]));
  return matches[0] ?? 'en';
}
