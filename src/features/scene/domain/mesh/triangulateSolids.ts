import earcut from 'earcut';
import { MultiMap } from '#shared/domain/collections';
import { add3, isSmoothEdge, normalize3 } from '#shared/domain/geometry';
import type { Face, Point3, Solid, Vector3 } from '#shared/domain/geometry';
import { projectOntoFace } from './projectOntoFace';

/** Three points for each triangle, counterclockwise seen from outside, and a normal per point. */
interface Triangles {
  readonly points: Point3[];
  readonly normals: Vector3[];
}

export function triangulateSolids(solids: readonly Solid[]): Triangles {
  const points: Point3[] = [];
  const normals: Vector3[] = [];
  for (const { vertices, faces } of solids) {
    const curvedFaces = groupCurvedFacesByVertex(faces);
    for (const face of faces) {
      const indices = triangulateFace(face, vertices);
      for (let index = 0; index < indices.length; index++) {
        const vertexIndex = indices[index];
        points.push(vertices[vertexIndex]);
        normals.push(
          face.isCurved ? calculateSmoothNormal(face, curvedFaces.get(vertexIndex)) : face.normal,
        );
      }
    }
  }
  return { points, normals };
}

function groupCurvedFacesByVertex(faces: readonly Face[]): MultiMap<number, Face> {
  const facesByVertex = new MultiMap<number, Face>();
  for (const face of faces.filter(({ isCurved }) => isCurved)) {
    face.loops.flat().forEach(vertexIndex => facesByVertex.add(vertexIndex, face));
  }
  return facesByVertex;
}

function calculateSmoothNormal(face: Face, facesAtVertex: readonly Face[]): Vector3 {
  const smoothFaces = facesAtVertex.filter(other => isSmoothEdge(face, other));
  return normalize3(smoothFaces.map(({ normal }) => normal).reduce(add3));
}

/** Returns vertex indices. Most faces are convex quadrilaterals, which do not need earcut. */
export function triangulateFace(face: Face, vertices: readonly Point3[]): number[] {
  const { loops, normal } = face;
  const outerLoop = loops[0];
  if (loops.length === 1 && outerLoop.length === 4) {
    const first = vertices[outerLoop[0]];
    const third = vertices[outerLoop[2]];
    if (
      isCounterclockwise(first, vertices[outerLoop[1]], third, normal) &&
      isCounterclockwise(first, third, vertices[outerLoop[3]], normal)
    ) {
      return [outerLoop[0], outerLoop[1], outerLoop[2], outerLoop[0], outerLoop[2], outerLoop[3]];
    }
  }
  return triangulatePolygon(face, vertices);
}

function triangulatePolygon(face: Face, vertices: readonly Point3[]): number[] {
  const vertexIndices: number[] = [];
  const coordinates: number[] = [];
  const loopStarts: number[] = [];
  for (const loop of face.loops) {
    loopStarts.push(vertexIndices.length);
    for (const vertexIndex of loop) {
      const { x, y } = projectOntoFace(vertices[vertexIndex], face);
      vertexIndices.push(vertexIndex);
      coordinates.push(x, y);
    }
  }
  return earcut(coordinates, loopStarts.slice(1)).map(index => vertexIndices[index]);
}

function isCounterclockwise(a: Point3, b: Point3, c: Point3, normal: Vector3): boolean {
  const areaX = (b.y - a.y) * (c.z - a.z) - (b.z - a.z) * (c.y - a.y);
  const areaY = (b.z - a.z) * (c.x - a.x) - (b.x - a.x) * (c.z - a.z);
  const areaZ = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  return areaX * normal.x + areaY * normal.y + areaZ * normal.z > 0;
}
