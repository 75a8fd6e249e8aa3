import type { Underlay } from '#features/model/domain';
import { sumValues } from '#shared/domain/collections';
import {
  formatHexColour,
  getLineWidth,
  parseHexColour,
  type Colour,
  type Fill,
  type Stroke,
} from '#shared/domain/display-list';
import { clamp } from '#shared/domain/geometry';
import type { CadColour, CadStyle } from '../cad';

/** Of 255. Yellow, cyan and green are chosen for a black screen, and vanish on white paper. */
const MAXIMUM_LUMA = 120;
const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
const HALFTONE_OPACITY = 0.7;
const PATTERN_OPACITY = 0.55;
/** Lines, text and the model's floors stay legible under a solid fill. */
const FILL_OPACITY = 0.4;
/** In paper mm. A shorter pattern looks continuous, and costs a segment for each dash. */
const MINIMUM_DASH_PERIOD = 1;
const DOT_LENGTH = 0.01;

export type UnderlayAppearance = Pick<Underlay, 'isHalftone' | 'opacity' | 'mmPerUnit'>;

/** Darkens a light colour, and keeps its hue. */
export function convertToPaperColour(colour: CadColour): Colour {
  if (colour === 'ink') {
    return colour;
  }
  const channels = parseHexColour(colour);
  const luma = sumValues(channels.map((channel, index) => channel * LUMA_WEIGHTS[index]));
  return luma > MAXIMUM_LUMA
    ? formatHexColour(channels.map(channel => (channel * MAXIMUM_LUMA) / luma))
    : colour;
}

/** No line is wider than the model's uncut lines, so that the model reads above the underlay. */
export function getBatchPaint(
  style: CadStyle,
  appearance: UnderlayAppearance,
  scale: number,
): { stroke: Stroke; fill: Fill } {
  const colour = appearance.isHalftone ? 'muted' : convertToPaperColour(style.colour);
  const opacity = appearance.opacity * (appearance.isHalftone ? HALFTONE_OPACITY : 1);
  const lineWeight = style.isPattern ? 0 : (style.lineWeight ?? 0);
  const width = clamp(lineWeight, getLineWidth('fine', scale), getLineWidth('visible', scale));
  const dashes = convertDashes(style.dashes, appearance.mmPerUnit / scale);
  return {
    stroke: { colour, width, dashes, opacity: opacity * (style.isPattern ? PATTERN_OPACITY : 1) },
    fill: { colour, opacity: opacity * FILL_OPACITY },
  };
}

function convertDashes(dashes: readonly number[], paperMmPerUnit: number): number[] | undefined {
  const period = sumValues(dashes);
  const factor = Math.max(paperMmPerUnit, MINIMUM_DASH_PERIOD / period);
  return period > 0 ? dashes.map(length => Math.max(DOT_LENGTH, length * factor)) : undefined;
}
