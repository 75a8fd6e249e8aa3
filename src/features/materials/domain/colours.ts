import type { HexColour } from '#shared/domain/display-list';

/** Six tones, from light to dark, of each hue that building materials commonly have. */
export const PALETTE_ROWS: readonly (readonly HexColour[])[] = [
  ['#FFFFFF', '#E5E7EB', '#BFC3C9', '#8B9099', '#565B64', '#23272E'],
  ['#FAF7F0', '#EBE3D3', '#D3C7B0', '#ABA08A', '#7D7463', '#4D473C'],
  ['#FBEFD0', '#F2D98F', '#DDB56B', '#C08F4E', '#8F6236', '#5A3C22'],
  ['#FBE3DA', '#F0B9A3', '#DC8C6C', '#B85F42', '#94402F', '#622A22'],
  ['#E8F1DF', '#C6DBB4', '#9CBC86', '#6F9663', '#4A7050', '#2C4738'],
  ['#E6F1FA', '#B4D4E8', '#86B1D6', '#5885B5', '#3B5F8C', '#263B59'],
];

/** Accepts three or six hexadecimal digits, with or without `#`. */
export function parseColourText(text: string): HexColour | undefined {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (digits === undefined) {
    return undefined;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
