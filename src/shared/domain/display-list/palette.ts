import type { Colour, ColourRole, HexColour } from './paint';

/** Returns the `#RRGGBB` value that an output uses for `colour`. Text is a `line`. */
export type ColourResolver = (colour: Colour, usage: 'fill' | 'line') => string;

const PRINT_COLOURS: Record<ColourRole, HexColour> = {
  ink: '#000000',
  muted: '#6B7280',
  paper: '#FFFFFF',
  accent: '#2563EB',
  snap: '#F97316',
  error: '#C81E1E',
};

export function isHexColour(colour: Colour): colour is HexColour {
  return colour.startsWith('#');
}

/** Resolves `colour` for sheets and exports, which are dark on white in every theme. */
export function resolvePrintColour(colour: Colour): string {
  return isHexColour(colour) ? colour : PRINT_COLOURS[colour];
}
