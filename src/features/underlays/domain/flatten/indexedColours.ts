import type { CadColour } from '../cad';
import type { SourceColour } from './CadSource';

const BY_BLOCK_INDEX = 0;
const FIRST_HUE_INDEX = 10;
const FIRST_GREY_INDEX = 250;
const LAST_INDEX = 255;
const STANDARD_COLOURS: readonly CadColour[] = [
  '#FF0000',
  '#FFFF00',
  '#00FF00',
  '#00FFFF',
  '#0000FF',
  '#FF00FF',
  'ink',
  '#808080',
  '#C0C0C0',
];
const GREYS: readonly CadColour[] = [
  '#333333',
  '#5B5B5B',
  '#848484',
  '#ADADAD',
  '#D6D6D6',
  '#FFFFFF',
];
const BRIGHTNESSES = [255, 204, 153, 127, 76];

/** Converts an AutoCAD colour index. An index outside 0 to 255 means BYLAYER. */
export function convertIndexedColour(index: number): SourceColour {
  if (!(index > BY_BLOCK_INDEX && index <= LAST_INDEX)) {
    return index === BY_BLOCK_INDEX ? 'byBlock' : 'byLayer';
  }
  if (index < FIRST_HUE_INDEX) {
    return STANDARD_COLOURS[index - 1];
  }
  return index < FIRST_GREY_INDEX ? calculateHueColour(index) : GREYS[index - FIRST_GREY_INDEX];
}

/** `value` is 0xRRGGBB. Some writers put flags in a fourth byte. */
export function convertTrueColour(value: number): CadColour {
  const rgb = value - Math.floor(value / 2 ** 24) * 2 ** 24;
  return `#${rgb.toString(16).toUpperCase().padStart(6, '0')}`;
}

/** Each ten indices have one of 24 hues, in five brightnesses, saturated and then pale. */
function calculateHueColour(index: number): CadColour {
  const hueSector = Math.floor((index - FIRST_HUE_INDEX) / 10) / 4;
  const brightness = BRIGHTNESSES[Math.floor((index % 10) / 2)];
  const saturation = index % 2 === 0 ? 1 : 0.5;
  const [red, green, blue] = [5, 3, 1].map(channelSector => {
    const sector = (channelSector + hueSector) % 6;
    return Math.floor(brightness * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1))));
  });
  return convertTrueColour((red * 256 + green) * 256 + blue);
}
