import type { Texture } from '#features/model/domain';
import catalogue from './textureCatalogue.json';

interface BundledTexture extends Pick<Texture, 'widthMm' | 'heightMm' | 'averageColour'> {
  /** The base name of the image file. */
  readonly name: string;
  readonly group: string;
  readonly author: string;
  readonly licence: string;
  /** The package and file that the image comes from. */
  readonly source: string;
  readonly changes: readonly ('brightened' | 'recoloured' | 'resized')[];
}

export const BUNDLED_TEXTURES = catalogue as readonly BundledTexture[];

/** The id follows from `name`, so a project has at most one record of each bundled texture. */
export function createBundledTextureRecord(name: string): Extract<Texture, { source: 'bundled' }> {
  const entry = BUNDLED_TEXTURES.find(texture => texture.name === name);
  if (!entry) {
    throw new RangeError(`name must be that of a bundled texture, received "${name}"`);
  }
  return {
    id: `texture-${name}`,
    widthMm: entry.widthMm,
    heightMm: entry.heightMm,
    averageColour: entry.averageColour,
    source: 'bundled',
    filePath: `textures/${name}.jpg`,
  };
}
