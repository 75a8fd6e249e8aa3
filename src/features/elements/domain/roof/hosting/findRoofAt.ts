import type { ModelReader, Roof } from '#features/model/domain';
import { calculateBounds2, extrudeBounds, getPlaneZ, type Point2 } from '#shared/domain/geometry';
import { findRoofFace } from '../getRoofFaces';

/** Returns the highest roof that covers `point` in plan. */
export function findRoofAt(model: ModelReader, point: Point2): Roof | undefined {
  const bounds = extrudeBounds(calculateBounds2([point]), -Infinity, Infinity);
  return model
    .searchElements(bounds, ['roof'])
    .flatMap(roof => {
      const face = findRoofFace(roof, model, point);
      return face ? { roof, z: getPlaneZ(face.plane, point) } : [];
    })
    .sort((a, b) => b.z - a.z)[0]?.roof;
}
