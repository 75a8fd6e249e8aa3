import earcut from 'earcut';
import { isSmoothEdge, normalize3 } from '#shared/domain/geometry';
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
    faces.forEach(face => {
      const indices = triangulateFace(face, vertices);
      const smoothNormals = face.isCurved ? calculateSmoothNormals(face, curvedFaces) : undefined;
      indices.forEach(vertexIndex => {
        points.push(vertices[vertexIndex]);
        normals.push(smoothNormals?.get(vertexIndex) ?? face.normal);
      });
    });
  }
  return { points, normals };
}

function groupCurvedFacesByVertex(faces: readonly Face[]): Map<number, Face[]> {
  const facesByVertex = new Map<number, Face[]>();
  faces
    .filter(face => face.isCurved)
    .forEach(face =>
      face.loops.flat().forEach(vertexIndex => {
        const vertexFaces = facesByVertex.get(vertexIndex);
        if (!vertexFaces) {
          facesByVertex.set(vertexIndex, [face]);
        } else if (!vertexFaces.includes(face)) {
          vertexFaces.push(face);
        }
      }),
    );
  return facesByVertex;
}

/** Returns the normals by vertex index. */
function calculateSmoothNormals(
  face: Face,
  facesByVertex: ReadonlyMap<number, Face[]>,
): Map<number, Vector3> {
  const normals = new Map<number, Vector3>();
  face.loops.forEach(loop =>
    loop.forEach(vertexIndex => {
      const sum = { x: 0, y: 0, z: 0 };
      facesByVertex.get(vertexIndex)?.forEach(other => {
        if (other === face || isSmoothEdge(face, other)) {
          sum.x += other.normal.x;
          sum.y += other.normal.y;
          sum.z += other.normal.z;
        }
      });
      normals.set(vertexIndex, normalize3(sum));
    }),
  );
  return normals;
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
