import type { SceneEnvironment, SkyLight } from '#shared/application/ports';
import { clamp, scale3, type Vector3 } from '#shared/domain/geometry';
import { encodePaddedAscii } from '../glb/encodeGlb';
import { convertToSceneDirection } from '../sceneCoordinates';

const SUN_ILLUMINANCE_LUX = 115_000;

/** The sine of 15°. A lower sun is weaker and redder, and as far below the horizon it is night. */
const FULL_DAYLIGHT_SINE = 0.26;

/** Returns 1 in full daylight, 0 at sunset and -1 at night. `sunDirection` points at the sun. */
export function getDaylightFraction(sunDirection: Vector3): number {
  return clamp(sunDirection.z / FULL_DAYLIGHT_SINE, -1, 1);
}

export function createSunlight(sunDirection: Vector3, hasShadows: boolean): SceneEnvironment {
  const daylight = Math.max(0, getDaylightFraction(sunDirection));
  return {
    sunDirection: convertToSceneDirection(scale3(sunDirection, -1)),
    sunIlluminanceLux: SUN_ILLUMINANCE_LUX * Math.sqrt(daylight),
    sunColour: [1, 0.65 + 0.35 * daylight, 0.35 + 0.65 * daylight],
    hasShadows: hasShadows && daylight > 0,
  };
}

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
