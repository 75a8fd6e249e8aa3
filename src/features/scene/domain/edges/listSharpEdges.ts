import {
  COPLANAR_MINIMUM_COSINE,
  cross3,
  dot3,
  getLength3,
  isSmoothEdge,
  subtract3,
} from '#shared/domain/geometry';
import type { Face, Point3, Solid } from '#shared/domain/geometry';

export interface SolidEdge {
  readonly start: Point3;
  readonly end: Point3;
  /** Seen from outside, looking from `start` to `end`. */
  readonly leftFace: Face;
  readonly rightFace: Face;
}

/** Tells whether two faces that share an edge look like one surface. */
export function isContinuousSurface(a: Face, b: Face): boolean {
  return dot3(a.normal, b.normal) > COPLANAR_MINIMUM_COSINE || isSmoothEdge(a, b);
}

/** Returns the edges of a closed solid, without those between coplanar faces or smooth facets. */
export function listSharpEdges({ vertices, faces }: Solid): SolidEdge[] {
  const edges: SolidEdge[] = [];
  const facesByDirectedEdge = new Map<number, Face>();
  const vertexCount = vertices.length;
  for (const leftFace of faces) {
    for (const loop of leftFace.loops) {
      let startIndex = loop[loop.length - 1];
      for (let index = 0; index < loop.length; index++) {
        const endIndex = loop[index];
        const rightFace = facesByDirectedEdge.get(endIndex * vertexCount + startIndex);
        if (!rightFace) {
          facesByDirectedEdge.set(startIndex * vertexCount + endIndex, leftFace);
        } else if (!isContinuousSurface(leftFace, rightFace)) {
          edges.push({ start: vertices[startIndex], end: vertices[endIndex], leftFace, rightFace });
        }
        startIndex = endIndex;
      }
    }
  }
  return edges;
}

/** Returns the angle between the faces through the solid, in radians. */
export function getInteriorAngle({ start, end, leftFace, rightFace }: SolidEdge): number {
  const axis = cross3(leftFace.normal, rightFace.normal);
  const bendAngle = Math.atan2(getLength3(axis), dot3(leftFace.normal, rightFace.normal));
  const isConvex = dot3(axis, subtract3(end, start)) > 0;
  return isConvex ? Math.PI - bendAngle : Math.PI + bendAngle;
}
