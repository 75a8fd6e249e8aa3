import type { ElementBase, Id, MeshElement, RepresentedCategory } from '#features/model/domain';
import { addZ, roundLength } from '#shared/domain/geometry';
import { calculatePlacedBounds, createMeshInstance, type PlacedMesh } from './meshInstances';

interface MeshElementInput {
  readonly base: ElementBase;
  readonly levelElevation: number;
  readonly representedCategory: RepresentedCategory;
  /** At least one, placed in model coordinates. */
  readonly meshes: readonly PlacedMesh[];
  /** Makes the element a pinned part of that reference import. */
  readonly importId?: Id;
}

/** The element's origin is the centre of the underside of its bounds. */
export function createMeshElement(input: MeshElementInput): MeshElement {
  const { base, levelElevation, representedCategory, meshes, importId } = input;
  const { minX, minY, minZ, maxX, maxY, maxZ } = calculatePlacedBounds(meshes);
  const point = { x: roundLength((minX + maxX) / 2), y: roundLength((minY + maxY) / 2) };
  return {
    ...base,
    ...(importId && { importId, pinned: true }),
    category: 'mesh',
    typeId: null,
    representedCategory,
    point,
    rotation: 0,
    heightOffset: roundLength(minZ - levelElevation),
    isMirrored: false,
    instances: meshes.map(mesh => createMeshInstance(mesh, addZ(point, minZ))),
    localBounds: {
      minX: roundLength(minX - point.x),
      minY: roundLength(minY - point.y),
      maxX: roundLength(maxX - point.x),
      maxY: roundLength(maxY - point.y),
      minZ: 0,
      maxZ: roundLength(maxZ - minZ),
    },
  };
}
