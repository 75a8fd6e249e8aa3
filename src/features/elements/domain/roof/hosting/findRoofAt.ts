import type { ModelReader, Roof } from '#features/model/domain';
import { findMaximumBy } from '#shared/domain/collections';
import { calculateBounds2, extrudeBounds, getPlaneZ, type Point2 } from '#shared/domain/geometry';
import { findRoofFace } from '../getRoofFaces';

/** Returns the highest roof that covers `point` in plan. */
export function findRoofAt(model: ModelReader, point: Point2): Roof | undefined {
  const bounds = extrudeBounds(calculateBounds2([point]), -Infinity, Infinity);
  const hits = model.searchElements(bounds, ['roof']).flatMap(roof => {
    const face = findRoofFace(roof, model, point);
    return face ? { roof, z: getPlaneZ(face.plane, point) } : [];
  });
  return findMaximumBy(hits, hit => hit.z)?.roof;
}
