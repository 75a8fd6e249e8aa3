import { createElementGeometry } from '#features/elements/domain';
import type { ElementGeometry, ElementSolid } from '#features/elements/domain';
import type { View } from '#features/model/domain';
import { clipSolid, hasBoundsOverlap3, type Bounds3, type Plane } from '#shared/domain/geometry';
import { isCameraView } from '../viewQueries';
import { listCuttingPlanes } from './boxSides';

/** Returns the part of `geometry` inside the view's section box. Each cap is a face with `isCut`. */
export function clipToSectionBox(geometry: ElementGeometry, view: View): ElementGeometry {
  return clipToBox(geometry, isCameraView(view) ? view.sectionBox : null);
}

export function clipToBox(geometry: ElementGeometry, box: Bounds3 | null): ElementGeometry {
  const planes = listCuttingPlanes(box, geometry.bounds);
  if (!box || planes.length === 0) {
    return geometry;
  }
  return createElementGeometry(
    geometry.solids
      .filter(part => hasBoundsOverlap3(part.solid.bounds, box))
      .flatMap(part => clipPart(part, planes) ?? []),
  );
}

function clipPart(part: ElementSolid, planes: readonly Plane[]): ElementSolid | undefined {
  let { solid } = part;
  for (const plane of planes) {
    const remainder = clipSolid(solid, plane, { shouldCap: !part.isOpen });
    if (!remainder) {
      return undefined;
    }
    solid = remainder;
  }
  const faces = solid.faces.map(face =>
    planes.some(plane => plane.normal === face.normal) ? { ...face, isCut: true } : face,
  );
  return { ...part, solid: { ...solid, faces } };
}
