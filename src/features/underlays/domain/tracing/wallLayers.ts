import { normalizeSearchText } from '#shared/domain/naming';
import type { UnderlayLine } from './searchUnderlayLines';

const WALL_LAYER_PATTERN = /wall|wand|mauer|mur|muur|pared|stena|steny|zdi|墙/;
/** A foundation wall shares its outer face with the wall above, and is thicker. */
const FOUNDATION_LAYER_PATTERN = /\bstem|foundat|fundament|fondat|funder|fundac|ciment|zaklad|基础/;

export function isOnWallLayer({ underlay, layerIndex }: UnderlayLine): boolean {
  return isWallLayer(underlay.layers[layerIndex]);
}

export function isWallLayer(layer: { readonly name: string }): boolean {
  const name = normalizeSearchText(layer.name);
  return WALL_LAYER_PATTERN.test(name) && !FOUNDATION_LAYER_PATTERN.test(name);
}
