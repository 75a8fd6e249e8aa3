import type { Size } from '#features/canvas/domain';
import type { Camera } from '#features/model/domain';
import { getCameraFrame } from '#features/views/domain';
import { add3, convertToLocalPoint, getBoundsCorners, scale3 } from '#shared/domain/geometry';
import type { Bounds3 } from '#shared/domain/geometry';
import { getBoundsCentre } from '../sceneCoordinates';
import { getHalfFovTangent } from './cameraProjection';

const MARGIN_FACTOR = 1.12;

/** Keeps a very small model from filling the view. */
const MINIMUM_HALF_HEIGHT_MM = 1500;

/** Returns the camera that looks in the same direction and shows all of `bounds`. */
export function fitCamera(camera: Camera, size: Size, bounds: Bounds3): Camera {
  const target = getBoundsCentre(bounds);
  const frame = { ...getCameraFrame(camera), origin: target };
  const corners = getBoundsCorners(bounds).flatMap(({ x, y }) =>
    [bounds.minZ, bounds.maxZ].map(z => convertToLocalPoint(frame, { x, y, z })),
  );
  const distances = corners.map(({ x, y, z }) => {
    const halfHeight = Math.max(
      Math.abs(y),
      (Math.abs(x) * size.height) / size.width,
      MINIMUM_HALF_HEIGHT_MM,
    );
    const depth = (MARGIN_FACTOR * halfHeight) / getHalfFovTangent(camera);
    return camera.projection === 'perspective' ? depth + z : depth;
  });
  return { ...camera, target, eye: add3(target, scale3(frame.zAxis, Math.max(...distances))) };
}
