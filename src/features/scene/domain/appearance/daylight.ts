import type { SceneEnvironment, SkyLight } from '#shared/application/ports';
import { normalize3 } from '#shared/domain/geometry';
import { encodePaddedAscii } from '../glb/encodeGlb';
import { convertToSceneDirection } from '../sceneCoordinates';

/** From the south-west, so that a view from the south-east sees light, shade and the shadow. */
export const DAYLIGHT: SceneEnvironment = {
  sunDirection: convertToSceneDirection(normalize3({ x: 0.5, y: 0.5, z: -0.75 })),
  sunIlluminanceLux: 115_000,
  sunColour: [1, 1, 1],
  hasShadows: true,
};

/** The radiance of a white, sunlit wall under these lights, at Filament's default exposure. */
export const WHITE_RADIANCE = 1.4;

const SKY_ILLUMINANCE_LUX = 34_000;

/**
 * The sky's irradiance as RGB spherical harmonics of the scene normal. Each wall direction gets a
 * different tone, so that form stays legible in the shade.
 */
const SKY_HARMONICS = [
  [0.93, 0.96, 1.02], // constant
  [-0.08, -0.08, -0.08], // y
  [0.06, 0.06, 0.06], // z
  [0.08, 0.08, 0.08], // x
  [0, 0, 0], // xy
  [0, 0, 0], // yz
  [0.08, 0.08, 0.08], // 3z² - 1
  [0, 0, 0], // xz
  [-0.08, -0.08, -0.08], // x² - y²
];

const KTX_IDENTIFIER = [0x58544bab, 0xbb313120, 0x0a1a0a0d];
const GL_RGB = 0x1907;
const GL_R11F_G11F_B10F = 0x8c3a;
const CUBE_FACE_COUNT = 6;

/** 0.5 in each channel of R11F_G11F_B10F. */
const GREY_TEXEL = 0x701c0380;

/** Returns a uniform grey cube map, one texel to a face, that carries `SKY_HARMONICS`. */
export function createSkyLight(): SkyLight {
  const metadata = encodePaddedAscii(`sh\0${SKY_HARMONICS.flat().join(' ')} `);
  const header = {
    endianness: 0x04030201,
    type: GL_R11F_G11F_B10F,
    typeSize: 1,
    format: GL_RGB,
    internalFormat: GL_R11F_G11F_B10F,
    baseInternalFormat: GL_R11F_G11F_B10F,
    width: 1,
    height: 1,
    depth: 0,
    arrayLength: 0,
    faceCount: CUBE_FACE_COUNT,
    mipLevelCount: 1,
    metadataSize: Uint32Array.BYTES_PER_ELEMENT + metadata.length,
  };
  const words = Uint32Array.from([
    ...KTX_IDENTIFIER,
    ...Object.values(header),
    metadata.length,
    ...new Uint32Array(metadata.buffer),
    Uint32Array.BYTES_PER_ELEMENT,
    ...new Array<number>(CUBE_FACE_COUNT).fill(GREY_TEXEL),
  ]);
  return { ktx: new Uint8Array(words.buffer), illuminanceLux: SKY_ILLUMINANCE_LUX };
}
