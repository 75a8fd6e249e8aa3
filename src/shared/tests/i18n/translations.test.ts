import { LANGUAGES, TRANSLATION_LOADERS } from '#shared/i18n';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = flattenTexts(TRANSLATION_LOADERS[language]()).map(([key, text]) => [
    key.replace(PLURAL_SUFFIX_PATTERN, ''),
    new Set(text.match(/{{(?!count}})[^}]+}}/g)),
  ]);
  return Object.fromEntries(entries);
}

describe.each(LANGUAGES)('the %s translation', language => {
  it('has the keys and placeholders of the English text', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('has every plural form of its language', () => {
    const keys = flattenTexts(TRANSLATION_LOADERS[language]()).map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const missingKeys = keys
      .filter(key => key.endsWith('_other'))
      .flatMap(key => pluralCategories.map(category => key.replace(/other$/, category)))
      .filter(key => !keys.includes(key));

    expect(missingKeys).toEqual([]);
  });
});
