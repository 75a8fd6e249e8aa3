import { INCHES_PER_FOOT, MM_PER_FOOT, MM_PER_INCH, MM_PER_METRE } from './lengthUnit';
import type { NumberSeparators, UnitFormat } from './lengthUnit';

const NO_BREAK_SPACE = '\u00A0';
const EIGHTH_FRACTIONS = ['', ' 1/8', ' 1/4', ' 3/8', ' 1/2', ' 5/8', ' 3/4', ' 7/8'];

/** Makes a tie such as 12.985 round up, although its binary value is slightly below the tie. */
const ROUNDING_BIAS = 1e-6;

function formatFixed(value: number, decimalCount: number, format: NumberSeparators): string {
  const factor = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * factor + ROUNDING_BIAS) / factor;
  const sign = value < 0 && magnitude > 0 ? '-' : '';
  return sign + magnitude.toFixed(decimalCount).replace('.', format.decimalSeparator);
}

/** Formats `value` without trailing zeros. */
export function formatNumber(
  value: number,
  maximumDecimalCount: number,
  format: NumberSeparators,
): string {
  const text = formatFixed(value, maximumDecimalCount, format);
  return maximumDecimalCount === 0 ? text : text.replace(/[.,]?0+$/, '');
}

/** Formats `value` for running text: thousands are grouped, and a line cannot break between groups. */
export function formatGroupedNumber(value: number, format: NumberSeparators): string {
  const separator = format.groupSeparator.replace(' ', NO_BREAK_SPACE);
  return formatNumber(value, 2, format).replace(/\B(?=(\d{3})+\b)/g, separator);
}

/** The result has no metric unit symbol, and `parseLength` accepts it. */
export function formatLength(lengthMm: number, format: UnitFormat): string {
  switch (format.units) {
    case 'mm':
      return formatNumber(lengthMm, 1, format);
    case 'm':
      return formatFixed(lengthMm / MM_PER_METRE, 3, format);
    case 'ft-in':
      return formatFeetAndInches(lengthMm);
  }
}

/** Empty for feet and inches, whose marks are part of the value. */
export function getLengthSymbol({ units }: Pick<UnitFormat, 'units'>): string {
  return units === 'ft-in' ? '' : units;
}

/** Keeps a fraction on the line of its inches in text that wraps. */
export function formatUnbrokenLength(lengthMm: number, format: UnitFormat): string {
  return formatLength(lengthMm, format).replace(' ', '\u00A0');
}

export function formatLengthWithSymbol(lengthMm: number, format: UnitFormat): string {
  return `${formatLength(lengthMm, format)} ${getLengthSymbol(format)}`.trim();
}

function formatFeetAndInches(lengthMm: number): string {
  const eighthCount = Math.round((Math.abs(lengthMm) / MM_PER_INCH) * 8);
  const inchCount = Math.floor(eighthCount / 8);
  const sign = lengthMm < 0 && eighthCount > 0 ? '-' : '';
  const feet = Math.floor(inchCount / INCHES_PER_FOOT);
  return `${sign}${feet}'-${inchCount % INCHES_PER_FOOT}${EIGHTH_FRACTIONS[eighthCount % 8]}"`;
}

export function formatArea(areaMm2: number, format: UnitFormat): string {
  return format.units === 'ft-in'
    ? `${formatFixed(areaMm2 / MM_PER_FOOT ** 2, 1, format)} ft²`
    : `${formatFixed(areaMm2 / MM_PER_METRE ** 2, 2, format)} m²`;
}

export function formatVolume(volumeMm3: number, format: UnitFormat): string {
  return format.units === 'ft-in'
    ? `${formatFixed(volumeMm3 / MM_PER_FOOT ** 3, 2, format)} ft³`
    : `${formatFixed(volumeMm3 / MM_PER_METRE ** 3, 3, format)} m³`;
}

export function formatAngle(degrees: number, format: NumberSeparators): string {
  return `${formatNumber(degrees, 2, format)}°`;
}

export function formatPercentage(percent: number, format: NumberSeparators): string {
  return `${formatNumber(percent, 1, format)}%`;
}
