import { getCameraFrame } from '#features/views/domain';
import {
  convertToWorldPoint,
  dot3,
  INFINITE_BOUNDS,
  scale3,
  subtract3,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3, Plane, Point2, Point3, Vector3 } from '#shared/domain/geometry';
import type { Projection } from '../../projection/Projection';

/** At a smaller cosine between the sun and the picture's normal, shadows stretch too far. */
const MINIMUM_OBLIQUE_COSINE = 0.1;

/** Coordinates in which all points of a ray of sunlight have the same x and y. */
export interface SunFrame {
  /** Its frame converts model points to these coordinates, and need not be orthonormal. */
  readonly projection: Projection;
  /** Converts them back. */
  readonly basis: Frame3;
}

/** Projects onto the xy plane of `pictureFrame` if possible, where the model has tight bounds. */
export function createSunFrame(sunDirection: Vector3, pictureFrame: Frame3): SunFrame {
  const { origin, xAxis, yAxis, zAxis } =
    dot3(sunDirection, pictureFrame.zAxis) < MINIMUM_OBLIQUE_COSINE
      ? getCameraFrame({ eye: sunDirection, target: WORLD_FRAME.origin })
      : pictureFrame;
  const ray = scale3(sunDirection, 1 / dot3(sunDirection, zAxis));
  const shearAxis = (axis: Vector3): Vector3 => subtract3(axis, scale3(zAxis, dot3(ray, axis)));
  return {
    projection: {
      frame: { origin, xAxis: shearAxis(xAxis), yAxis: shearAxis(yAxis), zAxis },
      nearDistance: -Infinity,
      farDistance: Infinity,
      cropBounds: INFINITE_BOUNDS,
      focalLength: undefined,
    },
    basis: { origin, xAxis, yAxis, zAxis: ray },
  };
}

/** The result's normal is scaled so that distances from the plane stay in model mm. */
export function convertToSunPlane({ basis }: SunFrame, { normal, distance }: Plane): Plane {
  return {
    normal: {
      x: dot3(normal, basis.xAxis),
      y: dot3(normal, basis.yAxis),
      z: dot3(normal, basis.zAxis),
    },
    distance: distance - dot3(normal, basis.origin),
  };
}

/** Returns the model point at which a ray meets a result of `convertToSunPlane`. */
export function intersectSunRay(
  { basis }: SunFrame,
  { x, y }: Point2,
  { normal, distance }: Plane,
): Point3 {
  return convertToWorldPoint(basis, {
    x,
    y,
    z: (distance - normal.x * x - normal.y * y) / normal.z,
  });
}
