import type { Id, MeshInstance, RecordOf, RecordReader } from '#features/model/domain';
import {
  applyMatrixToPoints,
  applyMatrixToSolid,
  calculateBounds3,
  EMPTY_BOUNDS,
  mergeBounds3,
  roundLength,
} from '#shared/domain/geometry';
import type { AffineMatrix, Bounds3, MeshSolid, Point3 } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import type { StoredMesh } from './ChunkWriter';
import { decodeMesh, roundDirection } from './meshText';

export interface PlacedMesh {
  readonly mesh: StoredMesh;
  readonly materialId: Id;
  readonly matrix: AffineMatrix;
}

/** Chunks are immutable and belong to one mesh, so the first one identifies it in any scope. */
const meshesByFirstChunk = new WeakMap<RecordOf<'chunks'>, MeshSolid>();

/** Returns the stored mesh in its own coordinates. All its instances get the same object. */
export function readMesh(records: RecordReader, { chunkIds }: MeshInstance): MeshSolid {
  const chunks = chunkIds.map(id => records.getRecord('chunks', id));
  let mesh = meshesByFirstChunk.get(chunks[0]);
  if (!mesh) {
    mesh = decodeMesh(chunks.map(({ data }) => data).join(''));
    meshesByFirstChunk.set(chunks[0], mesh);
  }
  return mesh;
}

export function buildInstanceSolid(records: RecordReader, instance: MeshInstance): ElementSolid {
  const { solid, isOpen } = readMesh(records, instance);
  const { matrix, materialId } = instance;
  return { solid: applyMatrixToSolid(matrix, solid), materialId, isOpen };
}

export function calculatePlacedBounds(meshes: readonly PlacedMesh[]): Bounds3 {
  return meshes
    .map(({ mesh, matrix }) => calculateBounds3(applyMatrixToPoints(matrix, mesh.solid.vertices)))
    .reduce(mergeBounds3, EMPTY_BOUNDS);
}

/** Returns the instance in a coordinate system whose origin is at `origin`. */
export function createMeshInstance(
  { mesh, materialId, matrix }: PlacedMesh,
  origin: Point3,
): MeshInstance {
  const offset = [matrix[9] - origin.x, matrix[10] - origin.y, matrix[11] - origin.z];
  return {
    chunkIds: mesh.chunkIds,
    materialId,
    matrix: matrix.slice(0, 9).map(roundDirection).concat(offset.map(roundLength)),
  };
}
