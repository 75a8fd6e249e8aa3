import { convertMeshToSolid, type MeshSolid, type TriangleMesh } from '#shared/domain/geometry';

const solidsByTriangles = new WeakMap<TriangleMesh, MeshSolid>();

/** Converts `triangles` once, however many products share them. */
export function getMeshSolid(triangles: TriangleMesh): MeshSolid {
  const mesh = solidsByTriangles.get(triangles) ?? convertMeshToSolid(triangles);
  solidsByTriangles.set(triangles, mesh);
  return mesh;
}
