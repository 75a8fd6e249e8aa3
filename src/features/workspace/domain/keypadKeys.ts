import type { ValueKind } from '#features/tools/domain';
import type { UnitFormat } from '#shared/domain/units';

export interface KeypadKey {
  readonly label: string;
  editText(text: string): string;
}

const METRIC_UNITS = ['mm', 'cm', 'm'];
const INCH_FRACTIONS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];

const SIGN_KEY: KeypadKey = {
  label: '±',
  editText: text => (text.startsWith('-') ? text.slice(1) : `-${text}`),
};

function createCharacterKey(character: string): KeypadKey {
  return { label: character, editText: text => text + character };
}

function createUnitKey(unit: string): KeypadKey {
  return { label: unit, editText: text => `${text.replace(/ ?[a-z]+$/, '')} ${unit}` };
}

function createFractionKey(fraction: string): KeypadKey {
  return {
    label: fraction,
    editText: text => `${text.replace(/( ?\d+\/\d+)?"?$/, '')} ${fraction}"`.trim(),
  };
}

/** Returns four rows of three keys. */
export function listDigitRows({ decimalSeparator }: UnitFormat): KeypadKey[][] {
  const rows = ['789', '456', '123'].map(digits => Array.from(digits, createCharacterKey));
  return [...rows, [SIGN_KEY, createCharacterKey('0'), createCharacterKey(decimalSeparator)]];
}

export function listUnitKeys(kind: ValueKind, { units }: UnitFormat): KeypadKey[] {
  if (kind !== 'length') {
    return [];
  }
  return units === 'ft-in' ? ["'", '"'].map(createCharacterKey) : METRIC_UNITS.map(createUnitKey);
}

export function listFractionKeys(kind: ValueKind, { units }: UnitFormat): KeypadKey[] {
  return kind === 'length' && units === 'ft-in' ? INCH_FRACTIONS.map(createFractionKey) : [];
}
