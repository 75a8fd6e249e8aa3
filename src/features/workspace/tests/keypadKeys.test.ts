import { listDigitRows, listFractionKeys, listUnitKeys } from '#features/workspace/domain';
import { parseLength } from '#shared/domain/units';
import { NUMBER_SEPARATORS } from '#shared/i18n';

describe('keypad keys', () => {
  it.each([
    ['mm', '2 , 5 m', 2500],
    ['mm', '2 5 m cm', 250],
    ['mm', '3 0 ±', -30],
    ['ft-in', `8 ' 3 "`, 99 * 25.4],
    ['ft-in', `8 ' 3 1/2`, 99.5 * 25.4],
    ['ft-in', `8 ' 1/2`, 96.5 * 25.4],
    ['ft-in', '5 1/2 5/8', 5.625 * 25.4],
  ])('in a project in %s, the keys %s give %d mm', (units, labels, expectedLength) => {
    const format = { units, ...NUMBER_SEPARATORS.de };
    const keys = [
      ...listDigitRows(format).flat(),
      ...listUnitKeys('length', format),
      ...listFractionKeys('length', format),
    ];

    const text = labels
      .split(' ')
      .reduce((typedText, label) => keys.find(key => key.label === label).editText(typedText), '');

    expect(parseLength(text, format)).toBeCloseTo(expectedLength);
  });
});
