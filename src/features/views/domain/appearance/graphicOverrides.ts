import type { ElementSolid, GraphicOverride } from '#features/elements/domain';
import type { HexColour } from '#shared/domain/display-list';

/** Returns undefined for the normal graphics. */
export function createOverride(
  style: GraphicOverride['style'],
  filterColour: HexColour | null,
): GraphicOverride | undefined {
  const colour = style === 'dimmed' ? null : filterColour;
  return style === 'normal' && !colour ? undefined : { key: style + (colour ?? ''), style, colour };
}

/** Tells whether `override` marks something that is gone at the end of the view's phase. */
export function isRemoval(override: GraphicOverride | undefined): boolean {
  return override?.style === 'demolished' || override?.style === 'temporary';
}

export function overrideSolids(
  solids: readonly ElementSolid[],
  override: GraphicOverride | undefined,
): readonly ElementSolid[] {
  return override ? solids.map(part => ({ ...part, override })) : solids;
}
