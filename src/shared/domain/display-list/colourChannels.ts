import type { HexColour } from './paint';

/** Returns the red, green and blue values of `#RRGGBB`, from 0 to 255. */
export function parseHexColour(colour: string): number[] {
  return [1, 3, 5].map(index => parseInt(colour.slice(index, index + 2), 16));
}

/** The inverse of `parseHexColour`. It rounds each channel. */
export function formatHexColour(channels: readonly number[]): HexColour {
  return `#${channels.map(channel => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** Returns `start` for a `ratio` of 0 and `end` for 1. */
export function mixColours(start: string, end: string, ratio: number): HexColour {
  const endChannels = parseHexColour(end);
  return formatHexColour(
    parseHexColour(start).map((channel, index) => channel + (endChannels[index] - channel) * ratio),
  );
}
