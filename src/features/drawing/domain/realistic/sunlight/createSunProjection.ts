import { getCameraFrame } from '#features/views/domain';
import { dot3, INFINITE_BOUNDS, scale3, subtract3, WORLD_FRAME } from '#shared/domain/geometry';
import type { Frame3, Vector3 } from '#shared/domain/geometry';
import type { Projection } from '../../projection/Projection';

/** At a smaller cosine between the sun and the picture's normal, shadows stretch too far. */
const MINIMUM_OBLIQUE_COSINE = 0.1;

const UNLIMITED_VOLUME = {
  nearDistance: -Infinity,
  farDistance: Infinity,
  cropBounds: INFINITE_BOUNDS,
};

/**
 * Projects along the sun's rays, if possible onto the xy plane of `pictureFrame`. A facade or floor
 * parallel to that plane has one depth, so whatever lies behind it is rejected by its bounds.
 */
export function createSunProjection(sunDirection: Vector3, pictureFrame: Frame3): Projection {
  const { origin, xAxis, yAxis, zAxis } = pictureFrame;
  const cosine = dot3(sunDirection, zAxis);
  if (cosine < MINIMUM_OBLIQUE_COSINE) {
    return {
      ...UNLIMITED_VOLUME,
      frame: getCameraFrame({ eye: sunDirection, target: WORLD_FRAME.origin }),
    };
  }
  const ray = scale3(sunDirection, 1 / cosine);
  const shearAxis = (axis: Vector3): Vector3 => subtract3(axis, scale3(zAxis, dot3(ray, axis)));
  return {
    ...UNLIMITED_VOLUME,
    frame: { origin, xAxis: shearAxis(xAxis), yAxis: shearAxis(yAxis), zAxis },
    obliqueBasis: { origin, xAxis, yAxis, zAxis: ray },
  };
}
