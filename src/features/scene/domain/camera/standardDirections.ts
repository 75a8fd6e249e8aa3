import type { Camera } from '#features/model/domain';
import { add3, normalize3, scale3 } from '#shared/domain/geometry';
import { getTargetDistance } from './cameraProjection';

/** From the model towards the eye. The corners give isometric views. */
const DIRECTION_VECTORS = {
  southEast: { x: 1, y: -1, z: 1 },
  southWest: { x: -1, y: -1, z: 1 },
  northWest: { x: -1, y: 1, z: 1 },
  northEast: { x: 1, y: 1, z: 1 },
  top: { x: 0, y: 0, z: 1 },
  south: { x: 0, y: -1, z: 0 },
  west: { x: -1, y: 0, z: 0 },
  north: { x: 0, y: 1, z: 0 },
  east: { x: 1, y: 0, z: 0 },
};

export type StandardDirection = keyof typeof DIRECTION_VECTORS;

export const STANDARD_DIRECTIONS = Object.keys(DIRECTION_VECTORS) as StandardDirection[];

export function orientCamera(camera: Camera, direction: StandardDirection): Camera {
  const offset = scale3(normalize3(DIRECTION_VECTORS[direction]), getTargetDistance(camera));
  return { ...camera, eye: add3(camera.target, offset) };
}
