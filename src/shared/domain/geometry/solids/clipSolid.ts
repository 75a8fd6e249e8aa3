import { cancelOppositeEdges, linkEdges, type DirectedEdge } from '../regions/directedEdges';
import { WORLD_FRAME } from '../coordinates/frame3';
import { groupRings } from '../regions/groupRings';
import type { Point2 } from '../coordinates/point2';
import {
  add3,
  cross3,
  dot3,
  getLength3,
  normalize3,
  scale3,
  subtract3,
} from '../coordinates/point3';
import type { Plane, Point3, Vector3 } from '../coordinates/point3';
import { createSolid, type Face, type Solid } from './solid';
import { POINT_TOLERANCE_MM } from '../tolerances';

type IndexEdge = DirectedEdge<number>;

interface ProjectedVertex extends Point2 {
  readonly index: number;
}

/**
 * Removes the part of a closed solid that `plane.normal` points into, and caps the cut. The solid
 * may be concave and have holes. Returns undefined if nothing remains. The normal of a cap is the
 * object `plane.normal` itself.
 */
export function clipSolid(
  solid: Solid,
  plane: Plane,
  { shouldCap = true } = {},
): Solid | undefined {
  const distances = solid.vertices.map(vertex => dot3(plane.normal, vertex) - plane.distance);
  if (distances.every(distance => distance <= POINT_TOLERANCE_MM)) {
    return solid;
  }
  // A vertex on the plane counts as removed, and returns as the crossing of its edges.
  const isKept = distances.map(distance => distance < -POINT_TOLERANCE_MM);
  const indicesOnPlane = distances.flatMap((distance, index) =>
    Math.abs(distance) <= POINT_TOLERANCE_MM ? index : [],
  );
  const vertices = solid.vertices.slice();
  const crossingsByEdge = new Map<number, number>();

  function getCrossing(keptIndex: number, removedIndex: number): number {
    if (distances[removedIndex] <= POINT_TOLERANCE_MM) {
      return removedIndex;
    }
    const edgeKey = keptIndex * distances.length + removedIndex;
    let crossing = crossingsByEdge.get(edgeKey);
    if (crossing === undefined) {
      const ratio = distances[keptIndex] / (distances[keptIndex] - distances[removedIndex]);
      const vector = subtract3(vertices[removedIndex], vertices[keptIndex]);
      crossing = vertices.push(add3(vertices[keptIndex], scale3(vector, ratio))) - 1;
      crossingsByEdge.set(edgeKey, crossing);
    }
    return crossing;
  }

  const capEdges: IndexEdge[] = [];
  const faces = solid.faces.flatMap(face => {
    const { edges, exits, entries } = clipFaceEdges(face, isKept, getCrossing);
    if (exits.length === 0) {
      return edges.length > 0 ? [face] : [];
    }
    // The crossings of one face are collinear, and exits alternate with entries along their line.
    const direction = cross3(face.normal, plane.normal);
    const compareCrossings = (a: number, b: number): number =>
      dot3(direction, subtract3(vertices[a], vertices[b]));
    entries.sort(compareCrossings);
    exits.sort(compareCrossings).forEach((exit, index) => {
      const cutEdges = splitEdge(vertices, { start: exit, end: entries[index] }, indicesOnPlane);
      edges.push(...cutEdges);
      capEdges.push(...cutEdges.map(({ start, end }) => ({ start: end, end: start })));
    });
    return createFaces(vertices, edges, face.normal, face.isCurved);
  });
  if (shouldCap) {
    faces.push(...createFaces(vertices, capEdges, plane.normal, false));
  }
  return faces.length > 0 ? removeUnusedVertices(vertices, faces) : undefined;
}

function clipFaceEdges(
  face: Face,
  isKept: readonly boolean[],
  getCrossing: (keptIndex: number, removedIndex: number) => number,
): { edges: IndexEdge[]; exits: number[]; entries: number[] } {
  const edges: IndexEdge[] = [];
  const exits: number[] = [];
  const entries: number[] = [];
  face.loops.forEach(loop =>
    loop.forEach((start, index) => {
      const end = loop[(index + 1) % loop.length];
      if (isKept[start] && isKept[end]) {
        edges.push({ start, end });
      } else if (isKept[start]) {
        const exit = getCrossing(start, end);
        exits.push(exit);
        edges.push({ start, end: exit });
      } else if (isKept[end]) {
        const entry = getCrossing(end, start);
        entries.push(entry);
        edges.push({ start: entry, end });
      }
    }),
  );
  return { edges, exits, entries };
}

/** Splits `edge` at the vertices on it, so that a hole along the cap's outline becomes a notch. */
function splitEdge(
  vertices: readonly Point3[],
  { start, end }: IndexEdge,
  candidateIndices: readonly number[],
): IndexEdge[] {
  const getVector = (index: number): Vector3 => subtract3(vertices[index], vertices[start]);
  const direction = normalize3(getVector(end));
  const getDistance = (index: number): number => dot3(direction, getVector(index));
  const innerIndices = candidateIndices
    .filter(index => getDistance(index) > 0 && getDistance(index) < getDistance(end))
    .filter(index => getLength3(cross3(direction, getVector(index))) < POINT_TOLERANCE_MM)
    .sort((a, b) => getDistance(a) - getDistance(b));
  return [start, ...innerIndices].map((partStart, index) => ({
    start: partStart,
    end: innerIndices[index] ?? end,
  }));
}

function createFaces(
  vertices: readonly Point3[],
  edges: readonly IndexEdge[],
  normal: Vector3,
  isCurved: boolean,
): Face[] {
  const otherAxis = Math.abs(normal.z) > Math.SQRT1_2 ? WORLD_FRAME.xAxis : WORLD_FRAME.zAxis;
  const xAxis = normalize3(cross3(otherAxis, normal));
  const yAxis = cross3(normal, xAxis);
  const rings = linkEdges(cancelOppositeEdges(edges)).map(loop =>
    loop.map(({ start: index }): ProjectedVertex => ({
      x: dot3(xAxis, vertices[index]),
      y: dot3(yAxis, vertices[index]),
      index,
    })),
  );
  return groupRings(rings).map(region => ({
    loops: region.map(ring => ring.map(vertex => (vertex as ProjectedVertex).index)),
    normal,
    isCurved,
  }));
}

function removeUnusedVertices(vertices: readonly Point3[], faces: readonly Face[]): Solid {
  const usedIndices = Array.from(new Set(faces.flatMap(face => face.loops.flat())));
  const newIndices: number[] = [];
  usedIndices.forEach((index, newIndex) => {
    newIndices[index] = newIndex;
  });
  return createSolid(
    usedIndices.map(index => vertices[index]),
    faces.map(face => ({
      ...face,
      loops: face.loops.map(loop => loop.map(index => newIndices[index])),
    })),
  );
}
