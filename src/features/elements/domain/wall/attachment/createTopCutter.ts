import {
  clipRegionsToPositiveZ,
  clipSolid,
  clipSolidsBetween,
  createSlopedPlane,
  getDirection2,
  getLeftNormal,
  getLoopCurves,
  getPlaneZ,
  reverseCurve,
  subtractPlanes,
} from '#shared/domain/geometry';
import type { Curve, SlopedPlane, Solid } from '#shared/domain/geometry';
import { isSliver } from '../../enclosure/isSliver';
import { createSharedEdgeFinder, FACE_TOLERANCE_MM, type RoofFace } from '../../roof/RoofFace';

/**
 * Returns a function that removes everything above `faces` from solids that they cover in plan.
 * Under ridges that takes one cut for each plane. At a valley or a step the solids are split first.
 */
export function createTopCutter(faces: readonly RoofFace[]): (solids: readonly Solid[]) => Solid[] {
  const dividingEdge = isConvexTop(faces) ? undefined : findDividingEdge(faces);
  if (!dividingEdge) {
    const planes = faces.map(face => face.plane);
    return solids => clipSolidsBetween(solids, [], planes);
  }
  const sides = [dividingEdge, reverseCurve(dividingEdge)]
    .map(getLeftDistance)
    .flatMap(distance => {
      const { gradient, originZ } = distance;
      const sideFaces = faces.flatMap(face =>
        clipRegionsToPositiveZ([face.region], distance)
          .filter(region => !isSliver(region[0]))
          .map(region => ({ ...face, region })),
      );
      if (sideFaces.length === 0) {
        return [];
      }
      return {
        plane: { normal: { x: -gradient.x, y: -gradient.y, z: 0 }, distance: originZ },
        cutTops: createTopCutter(sideFaces),
      };
    });
  return solids =>
    sides.flatMap(({ plane, cutTops }) =>
      cutTops(solids.flatMap(solid => clipSolid(solid, plane) ?? [])),
    );
}

/** Returns the plane whose z is the distance to the left of `edge`. */
function getLeftDistance({ start, end }: Curve): SlopedPlane {
  return createSlopedPlane(start, 0, getLeftNormal(getDirection2(start, end)));
}

function isConvexTop(faces: readonly RoofFace[]): boolean {
  return faces.every(({ region, plane }) =>
    faces.every(other => {
      const excess = subtractPlanes(plane, other.plane);
      return region[0].every(point => getPlaneZ(excess, point) < FACE_TOLERANCE_MM);
    }),
  );
}

/** Prefers an edge between two faces that do not form a ridge. */
function findDividingEdge(faces: readonly RoofFace[]): Curve | undefined {
  const findSharedEdges = createSharedEdgeFinder(faces);
  const listEdges = (face: RoofFace): Curve[] => face.region.flatMap(getLoopCurves);
  const concaveEdges = faces.flatMap(face =>
    listEdges(face)
      .flatMap(findSharedEdges)
      .filter(({ neighbour }) => !isConvexTop([face, neighbour])),
  );
  const points = faces.flatMap(face => face.region[0]);
  return [...concaveEdges, ...faces.flatMap(listEdges)].find(edge => {
    const leftDistance = getLeftDistance(edge);
    const distances = points.map(point => getPlaneZ(leftDistance, point));
    return Math.min(Math.max(...distances), -Math.min(...distances)) > FACE_TOLERANCE_MM;
  });
}
