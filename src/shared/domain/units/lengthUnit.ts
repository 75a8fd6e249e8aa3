export const LENGTH_UNITS = ['mm', 'm', 'ft-in'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const MM_PER_METRE = 1000;
export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;
export const INCHES_PER_FOOT = 12;

export interface NumberSeparators {
  readonly decimalSeparator: '.' | ',';
  readonly groupSeparator: '.' | ',' | ' ';
}

/** The project's units and the language's separators. */
export interface UnitFormat extends NumberSeparators {
  readonly units: LengthUnit;
}

export function getUnitSystem(units: LengthUnit): 'metric' | 'imperial' {
  return units === 'ft-in' ? 'imperial' : 'metric';
}
