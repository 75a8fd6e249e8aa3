import { createElementGeometry, type ElementGeometry } from '#features/elements/domain';
import { clipSolid, dot3, type Bounds3, type Plane } from '#shared/domain/geometry';

/** Removes the part of `geometry` that `plane.normal` points into. */
export function clipGeometry(geometry: ElementGeometry, plane: Plane): ElementGeometry {
  if (isBehindPlane(geometry.bounds, plane)) {
    return geometry;
  }
  return createElementGeometry(
    geometry.solids.flatMap(part => {
      const solid = clipSolid(part.solid, plane, { shouldCap: !part.isOpen });
      return solid ? { ...part, solid } : [];
    }),
  );
}

export function isBehindPlane(bounds: Bounds3, { normal, distance }: Plane): boolean {
  const foremostCorner = {
    x: normal.x > 0 ? bounds.maxX : bounds.minX,
    y: normal.y > 0 ? bounds.maxY : bounds.minY,
    z: normal.z > 0 ? bounds.maxZ : bounds.minZ,
  };
  return dot3(normal, foremostCorner) <= distance;
}
