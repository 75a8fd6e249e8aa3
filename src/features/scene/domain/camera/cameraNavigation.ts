import type { Size } from '#features/canvas/domain';
import type { Camera } from '#features/model/domain';
import { getCameraFrame } from '#features/views/domain';
import {
  add3,
  clamp,
  convertToLocalPoint,
  convertToRadians,
  convertToWorldPoint,
  convertToWorldVector,
  createUnitVector,
  dot3,
  getVectorAngle,
  scale2,
  scale3,
  subtract3,
} from '#shared/domain/geometry';
import type { Point2, Point3, Vector2 } from '#shared/domain/geometry';
import { getMmPerPoint, getTargetDistance, unprojectPosition } from './cameraProjection';

const ORBIT_RADIANS_PER_POINT = convertToRadians(0.4);
const MAXIMUM_ALTITUDE = convertToRadians(89);
const MINIMUM_DISTANCE_MM = 300;
const MAXIMUM_DISTANCE_MM = 5_000_000;

/** Turns the camera about `pivot`, which stays where it is on screen, for a drag of `translation`. */
export function orbitCamera(camera: Camera, translation: Vector2, pivot = camera.target): Camera {
  return rotateCamera(camera, scale2(translation, ORBIT_RADIANS_PER_POINT), pivot);
}

/** Turns the camera about its eye, so that the picture follows a drag of `translation` points. */
export function swivelCamera(camera: Camera, size: Size, translation: Vector2): Camera {
  const radiansPerPoint = getMmPerPoint(camera, size) / getTargetDistance(camera);
  return rotateCamera(camera, scale2(translation, -radiansPerPoint), camera.eye);
}

/** `angles.x` turns the camera clockwise in plan, and `angles.y` tilts it downwards. */
function rotateCamera(camera: Camera, angles: Vector2, pivot: Point3): Camera {
  const frame = { ...getCameraFrame(camera), origin: pivot };
  const azimuth = getVectorAngle(frame.xAxis) - Math.PI / 2 - angles.x;
  const altitude = clamp(
    Math.atan2(frame.zAxis.z, frame.yAxis.z) + angles.y,
    -MAXIMUM_ALTITUDE,
    MAXIMUM_ALTITUDE,
  );
  const direction = {
    ...scale2(createUnitVector(azimuth), Math.cos(altitude)),
    z: Math.sin(altitude),
  };
  const rotatedFrame = getCameraFrame({ eye: pivot, target: subtract3(pivot, direction) });
  const rotatePoint = (point: Point3): Point3 =>
    convertToWorldPoint(rotatedFrame, convertToLocalPoint(frame, point));
  return { ...camera, eye: rotatePoint(camera.eye), target: rotatePoint(camera.target) };
}

/** Moves the target along the line of sight to the depth of `point`. The picture stays the same. */
export function focusCamera(camera: Camera, point: Point3): Camera {
  if (camera.projection !== 'perspective') {
    return camera;
  }
  const { zAxis } = getCameraFrame(camera);
  const depth = Math.max(MINIMUM_DISTANCE_MM, dot3(subtract3(camera.eye, point), zAxis));
  return { ...camera, target: subtract3(camera.eye, scale3(zAxis, depth)) };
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
