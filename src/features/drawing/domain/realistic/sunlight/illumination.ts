import type { Fill } from '#shared/domain/display-list';
import { clamp, cross2, dot2, dot3, type Vector3 } from '#shared/domain/geometry';

/** Shade is lit by the sky, so it is slightly blue. */
const SHADE_COLOUR = '#0C1424';

/** The brightness of a wall without sunlight, as a fraction of its brightness in full sunlight. */
const AMBIENT_BRIGHTNESS = 0.6;

/** Each direction gets another ambient tone, so that form stays legible in the shade. */
const AMBIENT_VARIATION = { upwards: 0.02, towardsSun: 0.06, acrossSun: 0.05 };

/** A surface is in full sunlight from this cosine of the angle of incidence. */
const FULL_SUN_COSINE = 0.7;

/** At a smaller cosine sunlight adds no visible brightness, and shadows are imprecise. */
const GRAZING_COSINE = 0.03;

const OPACITY_STEP_COUNT = 200;

export interface Lighting {
  /** A unit vector towards the sun. */
  readonly sunDirection: Vector3;
  readonly isSunUp: boolean;
  readonly hasShadows: boolean;
  /** Multiplies the darkness of all shade, from 0 to 1. */
  readonly contrast: number;
}

export function isFacingSun(normal: Vector3, { sunDirection, isSunUp }: Lighting): boolean {
  return isSunUp && dot3(normal, sunDirection) > GRAZING_COSINE;
}

/** Returns the fill that darkens a whole surface according to its angle to the sun. */
export function getShadingFill(normal: Vector3, lighting: Lighting): Fill {
  return createDarkeningFill(getLitBrightness(normal, lighting));
}

/** Returns the fill that, over the shading, takes the sunlight from a surface. */
export function getShadowFill(normal: Vector3, lighting: Lighting): Fill {
  return createDarkeningFill(
    getAmbientBrightness(normal, lighting) / getLitBrightness(normal, lighting),
  );
}

function getAmbientBrightness(normal: Vector3, { sunDirection, contrast }: Lighting): number {
  const brightness =
    AMBIENT_BRIGHTNESS +
    AMBIENT_VARIATION.upwards * normal.z +
    AMBIENT_VARIATION.towardsSun * dot2(normal, sunDirection) +
    AMBIENT_VARIATION.acrossSun * cross2(normal, sunDirection);
  return 1 - contrast * (1 - brightness);
}

function getLitBrightness(normal: Vector3, lighting: Lighting): number {
  const ambient = getAmbientBrightness(normal, lighting);
  const cosine = lighting.isSunUp ? dot3(normal, lighting.sunDirection) : 0;
  // The square root approximates the sRGB encoding of the irradiance.
  return ambient + (1 - ambient) * Math.sqrt(clamp(cosine / FULL_SUN_COSINE, 0, 1));
}

function createDarkeningFill(brightness: number): Fill {
  const opacity = Math.round((1 - brightness) * OPACITY_STEP_COUNT) / OPACITY_STEP_COUNT;
  return { colour: SHADE_COLOUR, opacity };
}
