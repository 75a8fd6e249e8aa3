import type { GraphicOverride } from '#features/elements/domain';
import { isRemoval } from '#features/views/domain';
import { DASH_PATTERNS } from '#shared/domain/display-list';
import type { HexColour, Primitive, Stroke } from '#shared/domain/display-list';

const FILL_COLOURS: Partial<Record<GraphicOverride['style'], HexColour>> = {
  existing: '#D5D8DD',
  demolished: '#FDF1C7',
  temporary: '#DBEAFE',
  dimmed: '#F1F3F5',
};
const DIMMED_OPACITY = 0.45;
/** Short enough for the end of a partition to show a gap at 1:100. */
const REMOVAL_DASHES = DASH_PATTERNS.dashed.map(length => length * 0.6);

/** Returns the colour that replaces the material's, on cuts and on shaded surfaces. */
export function findOverrideFill(override: GraphicOverride | undefined): HexColour | undefined {
  return override && (override.colour ?? FILL_COLOURS[override.style]);
}

export function isHalftone(override: GraphicOverride | undefined): boolean {
  return override?.style === 'existing' || override?.style === 'dimmed';
}

export function overrideStroke(stroke: Stroke, override: GraphicOverride | undefined): Stroke {
  if (isRemoval(override)) {
    return { ...stroke, dashes: REMOVAL_DASHES };
  }
  if (override?.style === 'dimmed') {
    return { ...stroke, colour: 'muted', opacity: DIMMED_OPACITY };
  }
  return isHalftone(override) ? { ...stroke, colour: 'muted' } : stroke;
}

/** A symbol has no fill to colour, so its lines and text take the colour of a filter. */
export function overrideSymbol(
  primitives: readonly Primitive[],
  override: GraphicOverride,
): Primitive[] {
  const { colour } = override;
  return primitives.map(primitive => {
    if (primitive.kind === 'text') {
      return {
        ...primitive,
        colour: colour ?? (override.style === 'dimmed' ? 'muted' : primitive.colour),
      };
    }
    const stroke = primitive.stroke && overrideStroke(primitive.stroke, override);
    return {
      ...primitive,
      // A demolished window must not cover the infill that takes its place.
      fill: isRemoval(override) && stroke ? undefined : primitive.fill,
      stroke: stroke && { ...stroke, colour: colour ?? stroke.colour },
    };
  });
}
