import { createRuleErrorFactory } from '#shared/domain/errors';
import { createI18n, NUMBER_SEPARATORS, translateError } from '#shared/i18n';

function getMessage(error, language) {
  const format = { units: 'mm', ...NUMBER_SEPARATORS[language] };
  return translateError(error, createI18n(language).t, format);
}

describe('translateError', () => {
  it.each([
    ['en', '100,000'],
    ['de', '100.000'],
    ['fr', '100\u00A0000'],
  ])('groups the digits of a limit in %s', (language, expectedText) => {
    const error = createRuleErrorFactory('model')('tooManyElements', '', { limit: 100_000 });

    expect(getMessage(error, language)).toContain(expectedText);
  });

  it('writes a decimal comma in German', () => {
    const error = createRuleErrorFactory('roofs')('shedDormerTooSteep', '', { maximum: 22.5 });

    expect(getMessage(error, 'de')).toContain('22,5°');
  });
});
