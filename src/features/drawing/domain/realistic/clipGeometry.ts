import { createElementGeometry, type ElementGeometry } from '#features/elements/domain';
import { clipSolid, type Bounds3, type Plane } from '#shared/domain/geometry';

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
  const { x, y, z } = normal;
  const foremostX = x > 0 ? bounds.maxX : bounds.minX;
  const foremostY = y > 0 ? bounds.maxY : bounds.minY;
  const foremostZ = z > 0 ? bounds.maxZ : bounds.minZ;
  return x * foremostX + y * foremostY + z * foremostZ <= distance;
}
