import type { Size } from '#features/canvas/domain';
import type { Camera } from '#features/model/domain';
import { getCameraFrame } from '#features/views/domain';
import {
  add3,
  clamp,
  convertToRadians,
  convertToWorldVector,
  scale3,
  subtract3,
} from '#shared/domain/geometry';
import type { Point2, Point3, Vector2 } from '#shared/domain/geometry';
import { getMmPerPoint, getTargetDistance, unprojectPosition } from './cameraProjection';

const ORBIT_RADIANS_PER_POINT = convertToRadians(0.4);
const MAXIMUM_ALTITUDE = convertToRadians(89);
const MINIMUM_DISTANCE_MM = 300;
const MAXIMUM_DISTANCE_MM = 5_000_000;

/** Turns the eye about the target, so that the model follows a drag of `translation` points. */
export function orbitCamera(camera: Camera, translation: Vector2): Camera {
  const { x, y, z } = subtract3(camera.eye, camera.target);
  const azimuth = Math.atan2(y, x) - translation.x * ORBIT_RADIANS_PER_POINT;
  const altitude = clamp(
    Math.atan2(z, Math.hypot(x, y)) + translation.y * ORBIT_RADIANS_PER_POINT,
    -MAXIMUM_ALTITUDE,
    MAXIMUM_ALTITUDE,
  );
  const direction = {
    x: Math.cos(altitude) * Math.cos(azimuth),
    y: Math.cos(altitude) * Math.sin(azimuth),
    z: Math.sin(altitude),
  };
  return { ...camera, eye: add3(camera.target, scale3(direction, getTargetDistance(camera))) };
}

export function panCamera(camera: Camera, size: Size, translation: Vector2): Camera {
  const screenOffset = { x: -translation.x, y: translation.y, z: 0 };
  const offset = convertToWorldVector(
    getCameraFrame(camera),
    scale3(screenOffset, getMmPerPoint(camera, size)),
  );
  return { ...camera, eye: add3(camera.eye, offset), target: add3(camera.target, offset) };
}

/** Magnifies by `scale`. What appears at `focus` stays there. */
export function zoomCamera(
  camera: Camera,
  size: Size,
  { focus, scale }: { focus: Point2; scale: number },
): Camera {
  const distance = getTargetDistance(camera);
  const factor = clamp(distance / scale, MINIMUM_DISTANCE_MM, MAXIMUM_DISTANCE_MM) / distance;
  const centre = unprojectPosition(camera, size, focus);
  const scalePoint = (point: Point3): Point3 =>
    add3(centre, scale3(subtract3(point, centre), factor));
  return { ...camera, eye: scalePoint(camera.eye), target: scalePoint(camera.target) };
}
