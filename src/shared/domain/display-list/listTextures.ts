import type { DisplayGroup, Primitive } from './displayList';
import type { TexturePaint } from './texturePaint';

export function getTexture(primitive: Primitive): TexturePaint | undefined {
  return primitive.kind === 'path' ? primitive.fill?.texture : undefined;
}

export function listTextures(groups: readonly DisplayGroup[]): TexturePaint[] {
  return groups.flatMap(({ primitives }) =>
    primitives.map(getTexture).filter(texture => texture !== undefined),
  );
}
