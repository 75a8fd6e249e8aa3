import { calculateBounds3, type Bounds3 } from '../bounds/bounds';
import { cross3, dot3, subtract3, type Point3, type Vector3 } from '../coordinates/point3';

export interface Face {
  /** Vertex indices: the outer loop, counterclockwise seen from outside, then clockwise holes. */
  readonly loops: readonly (readonly number[])[];
  /** The outward unit normal. */
  readonly normal: Vector3;
  /** True for a facet of a curved surface. See `isSmoothEdge`. */
  readonly isCurved: boolean;
  /** True where a section box has cut the solid open. */
  readonly isCut?: boolean;
}

/** A polyhedron with planar faces. It is closed if each directed edge has an opposite edge. */
export interface Solid {
  readonly vertices: readonly Point3[];
  readonly faces: readonly Face[];
  readonly bounds: Bounds3;
}

/** The cosine of 20°. Arcs are tessellated in steps of at most 15°. */
export const SMOOTH_EDGE_MINIMUM_COSINE = 0.94;

/** The cosine of 0.25°. */
export const COPLANAR_MINIMUM_COSINE = 0.99999;

export function createSolid(vertices: readonly Point3[], faces: readonly Face[]): Solid {
  return { vertices, faces, bounds: calculateBounds3(vertices) };
}

/** An edge between facets of one curved surface is drawn only where it is a silhouette. */
export function isSmoothEdge(a: Face, b: Face): boolean {
  return a.isCurved && b.isCurved && dot3(a.normal, b.normal) > SMOOTH_EDGE_MINIMUM_COSINE;
}

/** Returns the volume in mm³. `solid` must be closed. */
export function getSolidVolume({ vertices, faces }: Solid): number {
  const vectors = vertices.map(vertex => subtract3(vertex, vertices[0]));
  let determinantSum = 0;
  for (const { loops } of faces) {
    for (const loop of loops) {
      for (let index = 2; index < loop.length; index++) {
        const areaVector = cross3(vectors[loop[index - 1]], vectors[loop[index]]);
        determinantSum += dot3(vectors[loop[0]], areaVector);
      }
    }
  }
  return determinantSum / 6;
}
