import { getTotalThickness, type LayeredType } from '#features/model/domain';
import {
  clipSolidsBetween,
  createBandRegion,
  extrudeRegion,
  getLoopCurves,
  getPlaneZ,
  intersectRegions,
  subtractPlanes,
  type Solid,
} from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import { createSharedEdgeFinder, getFaceBounds, type RoofFace, type SharedEdge } from '../RoofFace';

/** Closes the vertical gaps that remain where a gable continues into the roof, with its covering. */
export function buildStepSolids(faces: readonly RoofFace[], type: LayeredType): ElementSolid[] {
  const [{ materialId, thickness }] = type.layers;
  const findSharedEdges = createSharedEdgeFinder(faces);
  return faces.flatMap(face =>
    face.region
      .flatMap(getLoopCurves)
      .flatMap(findSharedEdges)
      .filter(({ start, end, neighbour }) => {
        const step = subtractPlanes(face.plane, neighbour.plane);
        return Math.max(getPlaneZ(step, start), getPlaneZ(step, end)) > getTotalThickness(type);
      })
      .flatMap(edge => buildStep(face, edge, thickness))
      .map(solid => ({ solid, materialId })),
  );
}

function buildStep(face: RoofFace, edge: SharedEdge, thickness: number): Solid[] {
  const bottom = edge.neighbour.plane;
  return intersectRegions([createBandRegion(edge, thickness, 0)], [face.region]).flatMap(region => {
    const extent = getFaceBounds([bottom, face.plane].map(plane => ({ region, plane })));
    return clipSolidsBetween([extrudeRegion(region, extent)], [bottom], [face.plane]);
  });
}
