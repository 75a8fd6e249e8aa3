import type { ComponentFamily, Id } from '#features/model/domain';
import { roundLength } from '#shared/domain/geometry';
import { calculatePlacedBounds, createMeshInstance, type PlacedMesh } from '../mesh/meshInstances';
import { COMPONENT_SIZE_RANGE_MM } from './readComponentType';

interface ImportedFamilyFields {
  readonly id: Id;
  readonly name: string;
  readonly ifcClassName: string;
  /** At least one. */
  readonly meshes: readonly PlacedMesh[];
}

/** A size below the minimum, such as the height of a rug, is raised without scaling the meshes. */
export function createImportedFamily({ meshes, ...fields }: ImportedFamilyFields): ComponentFamily {
  const { minX, minY, minZ, maxX, maxY, maxZ } = calculatePlacedBounds(meshes);
  const [width, depth, height] = [maxX - minX, maxY - minY, maxZ - minZ].map(size =>
    Math.max(COMPONENT_SIZE_RANGE_MM.minimum, roundLength(size)),
  );
  return {
    ...fields,
    category: 'component',
    parameters: Object.entries({ width, depth, height, heightOffset: 0 }).map(([name, length]) => ({
      name,
      kind: 'length',
      default: length,
    })),
    geometrySource: 'ifc',
    builderName: null,
    ifcBlob: null,
    instances: meshes.map(mesh => createMeshInstance(mesh, { x: minX, y: minY, z: minZ })),
  };
}
