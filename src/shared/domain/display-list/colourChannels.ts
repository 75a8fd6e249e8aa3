/** Returns the red, green and blue values of `#RRGGBB`, from 0 to 255. */
export function parseHexColour(colour: string): number[] {
  return [1, 3, 5].map(index => parseInt(colour.slice(index, index + 2), 16));
}
