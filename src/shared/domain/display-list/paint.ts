import type { TexturePaint } from './texturePaint';

/**
 * A colour that the output resolves: the canvas from its theme, exports as dark on white.
 * `accent` marks selections and previews; `snap` marks snap indicators.
 */
export type ColourRole = 'ink' | 'muted' | 'paper' | 'accent' | 'snap' | 'error';

/** `#RRGGBB`. */
export type HexColour = `#${string}`;

export type Colour = ColourRole | HexColour;

export interface Stroke {
  readonly colour: Colour;
  /** In paper mm. */
  readonly width: number;
  /** Alternating dash and gap lengths in paper mm. */
  readonly dashes?: readonly number[];
  readonly opacity?: number;
}

export interface Fill {
  readonly colour: Colour;
  /** Replaces `colour`, which shows only while the image is unavailable. */
  readonly texture?: TexturePaint;
  readonly opacity?: number;
}

export type LineWeight = 'cut' | 'visible' | 'fine';

const LINE_WIDTHS: Record<LineWeight, number> = { cut: 0.5, visible: 0.25, fine: 0.13 };
const LARGE_SCALE_LINE_WIDTHS: Record<LineWeight, number> = { cut: 0.7, visible: 0.35, fine: 0.18 };
const LARGE_SCALE = 50;

export const DASH_PATTERNS = {
  dashed: [2, 1],
  centreLine: [6, 1.2, 1, 1.2],
} as const;

/** Font sizes in paper mm. */
export const TEXT_SIZES = { normal: 2.5, large: 3.5 } as const;

/** Returns the ISO 128 width in paper mm. `scale` is the denominator, 100 for 1:100. */
export function getLineWidth(weight: LineWeight, scale: number): number {
  return (scale <= LARGE_SCALE ? LARGE_SCALE_LINE_WIDTHS : LINE_WIDTHS)[weight];
}
