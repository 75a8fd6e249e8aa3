import fc from 'fast-check';
import { formatArea, formatLength, formatUnbrokenLength, parseLength } from '#shared/domain/units';
import { LANGUAGES, NUMBER_SEPARATORS } from '#shared/i18n';

const createFormat = (units, language = 'en') => ({ units, ...NUMBER_SEPARATORS[language] });

describe('parseLength', () => {
  it.each(['2.75', '2,75', '275 cm', '2750mm', '２．７５', '2.750', '2,750', ' 2,75 M '])(
    'reads %p as 2750 in a project in metres, in every language',
    text => {
      const lengths = LANGUAGES.map(language => parseLength(text, createFormat('m', language)));

      expect(new Set(lengths)).toEqual(new Set([2750]));
    },
  );

  it.each(['1.250,5', '1,250.5', '1 250,5'])(
    'takes the last separator of %p as the decimal',
    text => {
      expect(parseLength(text, createFormat('mm'))).toBe(1250.5);
    },
  );

  it.each([
    ['5,000', 'en', 5000],
    ['5.000', 'en', 5],
    ['5.000', 'de', 5000],
    ['5,000', 'de', 5],
    ['5\u202f000', 'fr', 5000],
    ['0,500', 'en', 0.5],
  ])('reads %p in millimetres in %s as %d', (text, language, expectedLength) => {
    expect(parseLength(text, createFormat('mm', language))).toBe(expectedLength);
  });

  it.each([
    [`-8'3"`, -2514.6],
    [`8'-3"`, 2514.6],
    ['8′3″', 2514.6],
    ['8’3”', 2514.6],
    [`8' 3`, 2514.6],
    ['8 3', 2514.6],
    ['8 ft 3 in', 2514.6],
    ['8', 2438.4],
    ['5-5/8"', 142.875],
    ['5½"', 139.7],
    ['300mm', 300],
  ])('reads %p in an imperial project as %d', (text, expectedLength) => {
    expect(parseLength(text, createFormat('ft-in'))).toBe(expectedLength);
  });

  it.each(['', '-', 'abc', '1.2.3', '1e5', '3/0"', '"', "'", '5 5', `1'2mm`])(
    'rejects %p',
    text => {
      expect(parseLength(text, createFormat('mm'))).toBeUndefined();
    },
  );

  it('reads back every displayed length to within half a display step', () => {
    const halfSteps = { mm: 0.05, m: 0.5, 'ft-in': 25.4 / 16 };
    fc.assert(
      fc.property(
        fc.integer({ min: -1e9, max: 1e9 }).map(micrometres => micrometres / 1000),
        fc.constantFrom('mm', 'm', 'ft-in'),
        fc.constantFrom(...LANGUAGES),
        (length, units, language) => {
          const format = createFormat(units, language);

          const error = Math.abs(parseLength(formatLength(length, format), format) - length);

          expect(error).toBeLessThanOrEqual(halfSteps[units] + 0.001);
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('formatLength', () => {
  it.each([
    [-152.4, `-0'-6"`],
    [-0.4, `0'-0"`],
    [1828, `6'-0"`],
    [142.875, `0'-5 5/8"`],
  ])('shows %d mm as %s', (length, expectedText) => {
    expect(formatLength(length, createFormat('ft-in'))).toBe(expectedText);
  });

  it.each([
    [5000, '5000'],
    [12.5, '12,5'],
    [0, '0'],
  ])('shows %d mm as %s in German', (length, expectedText) => {
    expect(formatLength(length, createFormat('mm', 'de'))).toBe(expectedText);
  });
});

describe('formatArea', () => {
  it('rounds a tie up', () => {
    expect(formatArea(12_985_000, createFormat('mm'))).toBe('12.99 m²');
  });
});

it('parses any sequence of digits, separators and units to a finite length or to undefined', () => {
  const token = fc.constantFrom(
    ...'0179 .,-+/\'"’″e米',
    'mm',
    'cm',
    'm',
    'ft',
    'in',
    '9'.repeat(200),
  );
  const property = fc.property(
    fc.array(token, { maxLength: 8 }),
    fc.constantFrom('mm', 'm', 'ft-in'),
    fc.constantFrom(...LANGUAGES),
    (tokens, units, language) =>
      Number.isFinite(parseLength(tokens.join(''), createFormat(units, language)) ?? 0),
  );

  fc.assert(property, { numRuns: 5000 });
});

describe('formatUnbrokenLength', () => {
  it('joins inches and their fraction with a no-break space', () => {
    expect(formatUnbrokenLength(6.75 * 25.4, createFormat('ft-in'))).toBe(`0'-6\u00A03/4"`);
  });
});
