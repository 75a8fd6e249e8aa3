import type { ComponentFamily, Id, Material, RecordOf } from '#features/model/domain';
import { roundLength } from '#shared/domain/geometry';
import { ChunkWriter } from '../mesh/ChunkWriter';
import type { ImportedComponent } from '../mesh/ImportedComponent';
import { calculatePlacedBounds, createMeshInstance } from '../mesh/meshInstances';
import { COMPONENT_SIZE_RANGE_MM } from './readComponentType';

/** The records of a family that belongs to no project yet. */
export interface ImportedFamily {
  readonly family: ComponentFamily;
  readonly chunks: readonly RecordOf<'chunks'>[];
  /** What the family's instances refer to, until a project's materials replace them. */
  readonly materials: readonly Pick<Material, 'id' | 'colour' | 'opacity'>[];
}

/** Returns undefined if `component` has no part, or exceeds the size of a component. */
export function convertComponent(
  { name, className, attributes, propertySets = [], parts }: ImportedComponent,
  createId: () => Id,
): ImportedFamily | undefined {
  const writer = new ChunkWriter(createId);
  const meshes = parts.map(part => ({
    ...part,
    mesh: writer.addMesh(part.mesh),
    materialId: createId(),
  }));
  const { minX, minY, minZ, maxX, maxY, maxZ } = calculatePlacedBounds(meshes);
  // A size below the minimum, such as the height of a rug, is raised without scaling the meshes.
  const [width, depth, height] = [maxX - minX, maxY - minY, maxZ - minZ].map(size =>
    Math.max(COMPONENT_SIZE_RANGE_MM.minimum, roundLength(size)),
  );
  if (meshes.length === 0 || Math.max(width, depth, height) > COMPONENT_SIZE_RANGE_MM.maximum) {
    return undefined;
  }
  const defaults = Object.entries({ width, depth, height, heightOffset: 0 });
  return {
    family: {
      id: createId(),
      name: name.trim() || className,
      category: 'component',
      parameters: defaults.map(([key, length]) => ({ name: key, kind: 'length', default: length })),
      geometrySource: 'ifc',
      builderName: null,
      ifcBlob: null,
      ifcClassName: className,
      ifc: {
        ...attributes,
        guid: null,
        className,
        name,
        propertySets: writer.addPropertySets(propertySets),
      },
      instances: meshes.map(mesh => createMeshInstance(mesh, { x: minX, y: minY, z: minZ })),
    },
    chunks: writer.listChunks(),
    materials: meshes.map(({ materialId, colour, opacity }) => ({
      id: materialId,
      colour,
      opacity,
    })),
  };
}
