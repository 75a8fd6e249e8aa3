import type { Size } from '#features/canvas/domain';
import type { Camera } from '#features/model/domain';
import { getCameraFrame } from '#features/views/domain';
import {
  add3,
  convertToLocalPoint,
  convertToRadians,
  convertToWorldVector,
  getLength3,
  normalize3,
  subtract3,
} from '#shared/domain/geometry';
import type { Point2, Point3, Vector3 } from '#shared/domain/geometry';

export interface Ray {
  readonly origin: Point3;
  readonly direction: Vector3;
  /** `-Infinity` for an axonometric camera, which also sees what is behind its eye. */
  readonly minimumDistance: number;
}

export function getTargetDistance({ eye, target }: Camera): number {
  return getLength3(subtract3(eye, target));
}

export function getHalfFovTangent({ fov }: Camera): number {
  return Math.tan(convertToRadians(fov) / 2);
}

/** Returns the model length that one screen point spans at the depth of the target. */
export function getMmPerPoint(camera: Camera, { height }: Size): number {
  return (2 * getTargetDistance(camera) * getHalfFovTangent(camera)) / height;
}

/** Returns the point at the depth of the target that appears at `position`, in screen points. */
export function unprojectPosition(camera: Camera, size: Size, position: Point2): Point3 {
  const mmPerPoint = getMmPerPoint(camera, size);
  const x = (position.x - size.width / 2) * mmPerPoint;
  const y = (size.height / 2 - position.y) * mmPerPoint;
  return add3(camera.target, convertToWorldVector(getCameraFrame(camera), { x, y, z: 0 }));
}

/** Returns where `point` appears, in screen points, or undefined if it is behind the eye. */
export function projectPoint(camera: Camera, size: Size, point: Point3): Point2 | undefined {
  const { x, y, z } = convertToLocalPoint(getCameraFrame(camera), point);
  const depthRatio = camera.projection === 'perspective' ? -z / getTargetDistance(camera) : 1;
  const mmPerPoint = getMmPerPoint(camera, size) * depthRatio;
  return depthRatio > 0
    ? { x: size.width / 2 + x / mmPerPoint, y: size.height / 2 - y / mmPerPoint }
    : undefined;
}

export function getCameraRay(camera: Camera, size: Size, position: Point2): Ray {
  const { eye, target } = camera;
  const point = unprojectPosition(camera, size, position);
  return camera.projection === 'perspective'
    ? { origin: eye, direction: normalize3(subtract3(point, eye)), minimumDistance: 0 }
    : { origin: point, direction: normalize3(subtract3(target, eye)), minimumDistance: -Infinity };
}
