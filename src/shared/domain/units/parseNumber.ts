const PLAIN_NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*((?!\1)[.,]\d*)?$/;

/** Maps the digits, signs and quotation marks of any keyboard to ASCII. */
export function normalizeTypedText(text: string): string {
  return (
    text
      // Without the space, NFKC would turn 5½ into 51/2.
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .replace(/[´`]/g, "'")
      .replace(/º/g, '°')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[−–—‑‐]/g, '-')
      .replace(/[′‘’]/g, "'")
      .replace(/[“”]|''/g, '"')
      .replace(/⁄/g, '/')
      .replace(/。/g, '.')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

export function splitSign(text: string): { sign: number; magnitudeText: string } {
  return { sign: text.startsWith('-') ? -1 : 1, magnitudeText: text.replace(/^[+-] ?/, '') };
}

/**
 * Parses a number whose decimal separator is a point or a comma. An ambiguous number such as `5,000`
 * is read as grouped only if its separator is `groupSeparator`.
 */
export function parseUnsignedNumber(text: string, groupSeparator?: string): number | undefined {
  const separator = GROUPED_NUMBER_PATTERN.exec(text)?.[1];
  const isGrouped = separator && (separator === groupSeparator || !PLAIN_NUMBER_PATTERN.test(text));
  const plainText = isGrouped ? text.split(separator).join('') : text;
  const value = Number(plainText.replace(',', '.'));
  return PLAIN_NUMBER_PATTERN.test(plainText) && Number.isFinite(value) ? value : undefined;
}

/** Parses a typed count, factor or angle in degrees. Returns undefined if `text` is not a number. */
export function parseNumber(text: string): number | undefined {
  const { sign, magnitudeText } = splitSign(normalizeTypedText(text).replace(/ ?°$/, ''));
  const magnitude = parseUnsignedNumber(magnitudeText);
  return magnitude && sign * magnitude;
}
