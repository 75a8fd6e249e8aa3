import type { Camera } from '#features/model/domain';
import { getCameraFrame } from '#features/views/domain';
import { mixColours } from '#shared/domain/display-list';
import { clamp, type Vector3 } from '#shared/domain/geometry';
import { getHalfFovTangent } from '../camera/cameraProjection';
import { getDaylightFraction } from './daylight';

const UPPER_COLOURS = { night: '#2B3A5E', sunset: '#7F9CC9', day: '#7FB0E6' };
const HORIZON_COLOURS = { night: '#66759A', sunset: '#F8D9B8', day: '#EAF2F9' };

/** The slope of the line of sight at which the sky has its upper colour. */
const GRADIENT_SLOPE = 0.5;

/** The horizon of a camera that looks straight down is infinitely far from the picture. */
const MAXIMUM_HORIZON_SLOPE = 20;

/** A vertical gradient. Each y is a fraction of the picture's height, from its top. */
interface Sky {
  readonly upperColour: string;
  readonly upperY: number;
  readonly horizonColour: string;
  readonly horizonY: number;
}

export function calculateSky(camera: Camera, sunDirection: Vector3): Sky {
  const { yAxis, zAxis } = getCameraFrame(camera);
  const horizonSlope = clamp(zAxis.z / yAxis.z, -MAXIMUM_HORIZON_SLOPE, MAXIMUM_HORIZON_SLOPE);
  const getY = (slope: number): number => 0.5 - slope / (2 * getHalfFovTangent(camera));
  const daylight = getDaylightFraction(sunDirection);
  const getColour = ({ night, sunset, day }: typeof UPPER_COLOURS): string =>
    mixColours(sunset, daylight < 0 ? night : day, Math.abs(daylight));
  return {
    upperColour: getColour(UPPER_COLOURS),
    upperY: getY(horizonSlope + GRADIENT_SLOPE),
    horizonColour: getColour(HORIZON_COLOURS),
    horizonY: getY(horizonSlope),
  };
}
