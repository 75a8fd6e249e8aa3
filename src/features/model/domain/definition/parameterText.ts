import type { Translate } from '#shared/domain/display-list';
import { MM_PER_FOOT, MM_PER_METRE, type LengthUnit } from '#shared/domain/units';
import type { ParameterChoice, ParameterKind } from './ParameterDescriptor';

interface DecimalUnit {
  readonly symbol: string;
  /** The stored value of one unit. */
  readonly size: number;
}

const DECIMAL_LENGTH_UNITS: Record<LengthUnit, DecimalUnit> = {
  mm: { symbol: 'mm', size: 1 },
  m: { symbol: 'm', size: MM_PER_METRE },
  'ft-in': { symbol: 'ft', size: MM_PER_FOOT },
};

/** Returns the unit in which a value of `kind` is written as one decimal number. */
export function getDecimalUnit(kind: ParameterKind, units: LengthUnit): DecimalUnit {
  const { symbol, size } = DECIMAL_LENGTH_UNITS[units === 'mm' ? 'm' : units];
  switch (kind) {
    case 'length':
      return DECIMAL_LENGTH_UNITS[units];
    case 'area':
      return { symbol: `${symbol}²`, size: size ** 2 };
    case 'volume':
      return { symbol: `${symbol}³`, size: size ** 3 };
    case 'angle':
      return { symbol: '°', size: 1 };
    case 'percentage':
      return { symbol: '%', size: 1 };
    default:
      return { symbol: '', size: 1 };
  }
}

export function createRecordChoice({ id, name }: { readonly id: string; readonly name: string }): {
  value: string;
  label: string;
} {
  return { value: id, label: name };
}

export function translateChoices(
  choices: readonly ParameterChoice[],
  translate: Translate,
): { value: string; label: string }[] {
  return choices.map(choice => ({
    value: choice.value,
    label: 'label' in choice ? choice.label : translate(choice.labelKey),
  }));
}
