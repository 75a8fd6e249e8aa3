import { roundLength } from '../geometry';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METRE, type UnitFormat } from './lengthUnit';
import { normalizeTypedText, parseUnsignedNumber, splitSign } from './parseNumber';

const MM_PER_METRIC_UNIT: Record<string, number> = { mm: 1, cm: 10, m: MM_PER_METRE };

/** Parses a typed length to mm. A unit in `text` wins over the project's. Undefined if invalid. */
export function parseLength(text: string, format: UnitFormat): number | undefined {
  const { sign, magnitudeText } = splitSign(replaceUnitWords(normalizeTypedText(text)));
  const magnitude = parseMagnitude(magnitudeText, format);
  const length = magnitude && roundLength(sign * magnitude);
  return Number.isFinite(length) ? length : undefined;
}

function replaceUnitWords(text: string): string {
  return text
    .replace(/feet|foot|ft/, "'")
    .replace(/inches|inch|in/, '"')
    .replace('毫米', 'mm')
    .replace('厘米', 'cm')
    .replace('米', 'm');
}

function parseMagnitude(text: string, { units, groupSeparator }: UnitFormat): number | undefined {
  const [, numberText = text, unit = units] = /^(.*?) ?(mm|cm|m)$/.exec(text) ?? [];
  if (unit === 'ft-in' || /['"]/.test(text)) {
    return parseFeetAndInches(text);
  }
  // Three decimals are usual in metres, so `2.750` and `2,750` are never grouped there.
  const value = parseUnsignedNumber(numberText, unit === 'm' ? undefined : groupSeparator);
  return value && value * MM_PER_METRIC_UNIT[unit];
}

function parseFeetAndInches(text: string): number | undefined {
  const [feetText, inchText] = splitFeetAndInches(text);
  const feet = parseMixedNumber(feetText.trim());
  const inches = parseMixedNumber(inchText.replace(/"$/, '').trim());
  return feet === undefined || inches === undefined
    ? undefined
    : feet * MM_PER_FOOT + inches * MM_PER_INCH;
}

/** Without unit marks, `8` is 8 feet, `8 3` is 8 feet 3 inches, and `5 5/8` is inches. */
function splitFeetAndInches(text: string): [feetText: string, inchText: string] {
  const match =
    /^([^']*)' ?-? ?(.*)$/.exec(text) ??
    /^([\d.,]+)(?:[ -]([\d.,]+(?:[ -]\d+\/\d+)?))?$/.exec(text);
  return match ? [match[1], match[2] || '0'] : ['0', text];
}

function parseMixedNumber(text: string): number | undefined {
  const match = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*)$/.exec(text);
  return match
    ? Number(match[1] ?? 0) + Number(match[2]) / Number(match[3])
    : parseUnsignedNumber(text, ',');
}
