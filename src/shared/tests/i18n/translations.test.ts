import { createI18n, LANGUAGES, TRANSLATION_LOADERS } from '#shared/i18n';
import { listTexts, PLURAL_SUFFIX_PATTERN } from './listTexts';

const SOFT_HYPHEN = '\u00AD';

function getPlaceholdersByKey(language) {
  const entries = listTexts(language).map(({ key, text }) => [
    key.replace(PLURAL_SUFFIX_PATTERN, ''),
    new Set(text.match(/{{(?!count}})[^}]+}}/g)),
  ]);
  return Object.fromEntries(entries);
}

function searchTexts(language, pattern) {
  return listTexts(language).filter(({ text }) => pattern.test(text));
}

/** Returns the keys of each tool and of the category that has the same English name. */
function listToolAndCategoryKeys() {
  const { t } = createI18n('en');
  return Object.keys(TRANSLATION_LOADERS.en().tools.names)
    .flatMap(id => [
      [`tools:names.${id}`, `elements:categories.${id}`],
      [`tools:names.${id}`, `datums:${id}`],
      [`tools:names.${id}`, `workspace:viewKinds.${id}`],
    ])
    .filter(([toolKey, categoryKey]) => t(toolKey) === t(categoryKey, { count: 1 }));
}

describe.each(LANGUAGES)('the %s translation', language => {
  it('has the keys and placeholders of the English text', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('has every plural form of its language', () => {
    const keys = listTexts(language).map(({ key }) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const missingKeys = keys
      .filter(key => key.endsWith('_other'))
      .flatMap(key => pluralCategories.map(category => key.replace(/other$/, category)))
      .filter(key => !keys.includes(key));

    expect(missingKeys).toEqual([]);
  });

  it('has plural forms for every text with a count', () => {
    const texts = searchTexts(language, /{{count}}/);

    expect(texts.filter(({ key }) => !PLURAL_SUFFIX_PATTERN.test(key))).toEqual([]);
  });

  it('uses one term for a tool and for what it creates', () => {
    const { t } = createI18n(language);
    const keyPairs = listToolAndCategoryKeys();

    const toolNames = keyPairs.map(([toolKey]) => t(toolKey).replaceAll(SOFT_HYPHEN, ''));
    const categoryNames = keyPairs.map(([, categoryKey]) => t(categoryKey, { count: 1 }));

    expect(toolNames).toContain(t('tools:names.wall'));
    expect(toolNames).toEqual(categoryNames);
  });

  it('has straight quotation marks only for feet and inches', () => {
    expect(searchTexts(language, /(?<!\d)['"]/)).toEqual([]);
  });
});

describe('punctuation', () => {
  it('is attached with a no-break space in French', () => {
    expect(searchTexts('fr', / [:;?!»%]|« /)).toEqual([]);
  });

  it('is full-width in Chinese', () => {
    expect(searchTexts('zh', /\p{Script=Han}[,.:;?!()]/u)).toEqual([]);
  });
});
