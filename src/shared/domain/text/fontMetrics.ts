import type { FontName } from '../display-list/displayList';
import advanceWidths from './advanceWidths.json';

/** Inter's vertical metrics, as fractions of the font size. */
export const FONT_METRICS = { ascent: 0.969, capHeight: 0.728, descent: 0.241 } as const;

/** The width in em of a character that the table omits. */
const DEFAULT_WIDTH = 1;

const widthsByFont = new Map<FontName, Map<string, number>>();

function getWidths(font: FontName): Map<string, number> {
  const widths = widthsByFont.get(font) ?? decodeRanges(advanceWidths.ranges[font]);
  widthsByFont.set(font, widths);
  return widths;
}

/** `ranges` is the output of dev/fonts/generateAdvanceWidths.ts. */
function decodeRanges(ranges: readonly number[][]): Map<string, number> {
  const widths = new Map<string, number>();
  for (const [firstCodePoint, ...rangeWidths] of ranges) {
    rangeWidths.forEach((width, index) =>
      widths.set(String.fromCodePoint(firstCodePoint + index), width / advanceWidths.unitsPerEm),
    );
  }
  return widths;
}

export function hasInterGlyph(character: string): boolean {
  return getWidths('Inter-Regular').has(character);
}

/** Returns the advance width of `text` at a font size of 1, without kerning or ligatures. */
export function measureText(text: string, font: FontName): number {
  const widths = getWidths(font);
  let totalWidth = 0;
  for (const character of text) {
    totalWidth += widths.get(character) ?? DEFAULT_WIDTH;
  }
  return totalWidth;
}
