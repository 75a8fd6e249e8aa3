import type { Size } from '#features/canvas/domain';
import type { Camera } from '#features/model/domain';
import { getCameraFrame } from '#features/views/domain';
import { add3, convertToWorldVector, scale3, subtract3 } from '#shared/domain/geometry';
import type { Bounds3, Vector3 } from '#shared/domain/geometry';
import { getHalfFovTangent } from './cameraProjection';

const MARGIN_FACTOR = 1.25;

/** Keeps a very small model from filling the view. */
const MINIMUM_DISTANCE_MM = 5000;

/** Returns the camera that looks in the same direction and shows all of `boxes`, centred. */
export function fitCamera(camera: Camera, size: Size, boxes: readonly Bounds3[]): Camera {
  const frame = getCameraFrame(camera);
  const { zAxis } = frame;
  const z = (findMaximumDot(boxes, zAxis) - findMaximumDot(boxes, scale3(zAxis, -1))) / 2;

  /** Returns the eye position at which two opposite sides of the frustum touch `boxes`. */
  function fitAxis(axis: Vector3, slope: number): { centre: number; distance: number } {
    const taper = camera.projection === 'perspective' ? slope : 0;
    const maximum = findMaximumDot(boxes, add3(scale3(zAxis, taper), axis)) - taper * z;
    const minimum = taper * z - findMaximumDot(boxes, subtract3(scale3(zAxis, taper), axis));
    return { centre: (minimum + maximum) / 2, distance: (maximum - minimum) / (2 * slope) };
  }

  const verticalSlope = getHalfFovTangent(camera) / MARGIN_FACTOR;
  const horizontal = fitAxis(frame.xAxis, (verticalSlope * size.width) / size.height);
  const vertical = fitAxis(frame.yAxis, verticalSlope);
  const distance = Math.max(horizontal.distance, vertical.distance, MINIMUM_DISTANCE_MM);
  const target = convertToWorldVector(frame, { x: horizontal.centre, y: vertical.centre, z });
  return { ...camera, target, eye: add3(target, scale3(zAxis, distance)) };
}

/** Returns the largest dot product of a vector with any corner of `boxes`. */
function findMaximumDot(boxes: readonly Bounds3[], { x, y, z }: Vector3): number {
  const products = boxes.map(
    box =>
      x * (x > 0 ? box.maxX : box.minX) +
      y * (y > 0 ? box.maxY : box.minY) +
      z * (z > 0 ? box.maxZ : box.minZ),
  );
  return Math.max(...products);
}
