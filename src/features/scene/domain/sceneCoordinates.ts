import type { SceneVector } from '#shared/application/ports';
import { roundToStep, scale3, subtract3 } from '#shared/domain/geometry';
import type { Bounds3, Point3, Vector3 } from '#shared/domain/geometry';

export const METRES_PER_MM = 0.001;

/** Within this distance of the scene's origin, float32 resolves 0.06 mm. */
const ORIGIN_GRID_MM = 1_000_000;

export function convertToSceneDirection({ x, y, z }: Vector3): SceneVector {
  return [x, z, -y];
}

export function convertToScenePoint(point: Point3, origin: Point3): SceneVector {
  return convertToSceneDirection(scale3(subtract3(point, origin), METRES_PER_MM));
}

export function getBoundsCentre(bounds: Bounds3): Point3 {
  return {
    x: (bounds.minX + bounds.maxX) / 2,
    y: (bounds.minY + bounds.maxY) / 2,
    z: (bounds.minZ + bounds.maxZ) / 2,
  };
}

/** Returns `currentOrigin` itself unless `bounds` is too far from it for float32 vertices. */
export function chooseSceneOrigin(bounds: Bounds3, currentOrigin: Point3): Point3 {
  const centre = getBoundsCentre(bounds);
  const { x, y, z } = subtract3(centre, currentOrigin);
  if (Math.hypot(x, y, z) <= ORIGIN_GRID_MM) {
    return currentOrigin;
  }
  return { x: roundToGrid(centre.x), y: roundToGrid(centre.y), z: roundToGrid(centre.z) };
}

function roundToGrid(coordinate: number): number {
  return roundToStep(coordinate, ORIGIN_GRID_MM);
}
