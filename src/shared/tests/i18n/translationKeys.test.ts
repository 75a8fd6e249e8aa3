import { readdirSync, readFileSync } from 'node:fs';
import { createI18n, TRANSLATION_LOADERS } from '#shared/i18n';

const NAMESPACES = Object.keys(TRANSLATION_LOADERS.en());
const QUALIFIED_KEY_PATTERN = new RegExp(`(?<=')(${NAMESPACES.join('|')}):[\\w.-]+(?=')`, 'g');
/** Captures the union of codes and the namespace. */
const ERROR_FACTORY_PATTERN = /createRuleErrorFactory<([^>]+)>\(\s*'(\w+)'/g;

const sourceCode = readdirSync('src', { recursive: true })
  .filter(path => /\.tsx?$/.test(path) && !path.includes('tests'))
  .map(path => readFileSync(`src/${path}`, 'utf8'))
  .join('\n');

function listMissingKeys(keys) {
  const i18n = createI18n('en');
  return keys.filter(key => !i18n.exists(key, { count: 1, returnObjects: true }));
}

describe('the English text', () => {
  it('has every key that the source code names with its namespace', () => {
    const keys = sourceCode.match(QUALIFIED_KEY_PATTERN);

    expect(listMissingKeys(keys)).toEqual([]);
  });

  it('has a message for every code that a rule error factory lists', () => {
    const keys = [...sourceCode.matchAll(ERROR_FACTORY_PATTERN)].flatMap(([, codes, namespace]) =>
      [...codes.matchAll(/'(\w+)'/g)].map(([, code]) => `${namespace}:errors.${code}`),
    );

    expect(keys).toContain('elements:errors.openingDoesNotFit');
    expect(listMissingKeys(keys)).toEqual([]);
  });
});
