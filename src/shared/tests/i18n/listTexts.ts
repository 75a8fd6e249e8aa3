import { TRANSLATION_LOADERS, type Language } from '#shared/i18n';

export const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

interface TextEntry {
  /** Such as `datums:editor.title`, with any plural suffix. */
  readonly key: string;
  readonly text: string;
}

export function listTexts(language: Language): TextEntry[] {
  return Object.entries(TRANSLATION_LOADERS[language]()).flatMap(([namespace, texts]) =>
    flattenTexts(texts, `${namespace}:`),
  );
}

function flattenTexts(texts: object, prefix: string): TextEntry[] {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? { key: prefix + name, text: value }
      : flattenTexts(value, `${prefix}${name}.`),
  );
}
