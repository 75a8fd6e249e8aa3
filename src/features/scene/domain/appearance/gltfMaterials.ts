import { UNLIT_MATERIAL, type GlbMaterial } from '../glb/writeGlb';
import { WHITE_RADIANCE } from './daylight';
import { decodeColour, invertToneMapping } from './invertToneMapping';

interface Finish {
  readonly colour: string;
  readonly opacity?: number;
  readonly roughness?: number;
}

export interface TextureImage {
  /** A JPEG or PNG file. */
  readonly bytes: Uint8Array;
  readonly averageColour: string;
}

/** Keeps a black channel of an image from dividing by 0. */
const MINIMUM_IMAGE_VALUE = 0.001;

/** `finish.colour` is the mean colour on screen in sunlight, with or without `image`. */
export function createLitMaterial(finish: Finish, image?: TextureImage): GlbMaterial {
  const imageMean = decodeColour(image?.averageColour ?? '#FFFFFF');
  const factors = calculateAlbedo(finish.colour, WHITE_RADIANCE).map(
    (channel, index) => channel / Math.max(MINIMUM_IMAGE_VALUE, imageMean[index]),
  );
  const excess = Math.max(1, ...factors);
  const baseColour = factors.map(factor => factor / excess);
  return { ...createMaterial(baseColour, finish), image: image?.bytes };
}

export function createUnlitMaterial(finish: Finish): GlbMaterial {
  return { ...createMaterial(calculateAlbedo(finish.colour, 1), finish), ...UNLIT_MATERIAL };
}

function calculateAlbedo(colour: string, whiteRadiance: number): number[] {
  const radiance = invertToneMapping(colour);
  const divisor = Math.max(whiteRadiance, ...radiance);
  return radiance.map(channel => channel / divisor);
}

function createMaterial(baseColour: number[], { opacity = 1, roughness = 1 }: Finish): GlbMaterial {
  return {
    alphaMode: opacity < 1 ? 'BLEND' : 'OPAQUE',
    pbrMetallicRoughness: {
      baseColorFactor: [...baseColour, opacity],
      metallicFactor: 0,
      roughnessFactor: roughness,
    },
  };
}
