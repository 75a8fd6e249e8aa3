import { getTotalThickness, type LayeredType } from '#features/model/domain';
import {
  calculateBounds3,
  clipSolidsBetween,
  extrudeRegion,
  getLoopCurves,
  getPlaneZ,
  intersectRegions,
  offsetCurve,
  subtractPlanes,
} from '#shared/domain/geometry';
import type { Region, SlopedPlane, Solid } from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import { createSharedEdgeFinder, listFaceVertices } from '../RoofFace';
import type { RoofFace, SharedEdge } from '../RoofFace';
import { buildLayers } from './buildFaceLayers';

/** Returns the volume over `region` that is above `bottom` and below `top`. */
function extrudeBetweenPlanes(region: Region, bottom: SlopedPlane, top: SlopedPlane): Solid[] {
  const { minZ, maxZ } = calculateBounds3(
    [bottom, top].flatMap(plane => listFaceVertices({ region, plane })),
  );
  return clipSolidsBetween(
    [extrudeRegion(region, { minZ: minZ - 1, maxZ: maxZ + 1 })],
    [bottom],
    [top],
  );
}

/** Closes the vertical gaps that remain where a gable continues into the roof. */
export function buildStepSolids(faces: readonly RoofFace[], type: LayeredType): ElementSolid[] {
  const thickness = getTotalThickness(type);
  const findSharedEdges = createSharedEdgeFinder(faces);
  return faces.flatMap(face =>
    face.region
      .flatMap(getLoopCurves)
      .flatMap(findSharedEdges)
      .filter(({ start, end, neighbour }) => {
        const step = subtractPlanes(face.plane, neighbour.plane);
        return Math.max(getPlaneZ(step, start), getPlaneZ(step, end)) > thickness;
      })
      .flatMap(edge => buildStep(face, edge, type)),
  );
}

function buildStep(face: RoofFace, edge: SharedEdge, type: LayeredType): ElementSolid[] {
  const thickness = getTotalThickness(type);
  return buildLayers(type, (minOffset, maxOffset) => {
    const outer = offsetCurve(edge, thickness - maxOffset);
    const inner = offsetCurve(edge, thickness - minOffset);
    const strip = [[outer.start, outer.end, inner.end, inner.start]];
    return intersectRegions([strip], [face.region]).flatMap(region =>
      extrudeBetweenPlanes(region, edge.neighbour.plane, face.plane),
    );
  });
}
