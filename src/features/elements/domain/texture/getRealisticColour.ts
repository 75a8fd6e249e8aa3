import type { Material, Texture } from '#features/model/domain';
import { formatHexColour, parseHexColour, type HexColour } from '#shared/domain/display-list';

/** Returns the mean colour of a material in the realistic style. `texture` is the material's. */
export function getRealisticColour(material: Material, texture: Texture | undefined): HexColour {
  const tint = parseHexColour(material.tint);
  const baseColour = parseHexColour(texture?.averageColour ?? material.colour);
  return formatHexColour(baseColour.map((channel, index) => (channel * tint[index]) / 255));
}
