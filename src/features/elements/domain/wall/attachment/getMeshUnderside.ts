import { getLevelElevation, type MeshElement, type RecordReader } from '#features/model/domain';
import { createRegion, createSlopedPlane, scale2, subtractRegions } from '#shared/domain/geometry';
import type { Solid } from '#shared/domain/geometry';
import { isSliver } from '../../enclosure/isSliver';
import { listWorldInstances } from '../../mesh/meshGeometry';
import { buildInstanceSolid } from '../../mesh/meshInstances';
import { getFaceBounds, type RoofFace } from '../../roof/RoofFace';

/** A face that is steeper than 84° is a side. */
const UNDERSIDE_MAXIMUM_NORMAL_Z = -0.1;

/** Wall layouts ask for this many times and cannot use derivations. */
const undersidesByElement = new WeakMap<MeshElement, { elevation: number; faces: RoofFace[] }>();

/** Returns the faces that are seen from below. They do not overlap in plan. */
export function getMeshUnderside(element: MeshElement, records: RecordReader): RoofFace[] {
  const elevation = getLevelElevation(records, element.levelId);
  const cachedUnderside = undersidesByElement.get(element);
  if (cachedUnderside?.elevation === elevation) {
    return cachedUnderside.faces;
  }
  const downwardFaces = listWorldInstances(element, records)
    .flatMap(instance => listDownwardFaces(buildInstanceSolid(records, instance).solid))
    .sort((a, b) => getFaceBounds([a]).minZ - getFaceBounds([b]).minZ);
  const faces: RoofFace[] = [];
  for (const face of downwardFaces) {
    const coveredRegions = faces.map(({ region }) => region);
    subtractRegions([face.region], coveredRegions)
      .filter(region => !isSliver(region[0]))
      .forEach(region => faces.push({ ...face, region }));
  }
  undersidesByElement.set(element, { elevation, faces });
  return faces;
}

function listDownwardFaces({ vertices, faces }: Solid): RoofFace[] {
  return faces
    .filter(({ normal }) => normal.z < UNDERSIDE_MAXIMUM_NORMAL_Z)
    .map(({ loops, normal, isCurved }) => {
      const [outline, ...holes] = loops.map(loop => loop.map(index => vertices[index]));
      const plane = createSlopedPlane(outline[0], outline[0].z, scale2(normal, -1 / normal.z));
      return { region: createRegion(outline, holes), plane, isCurved };
    });
}
