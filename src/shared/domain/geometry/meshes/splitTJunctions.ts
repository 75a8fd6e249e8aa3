import { cross3, dot3, getLength3, subtract3, type Point3 } from '../coordinates/point3';
import type { Edge } from './EdgeTable';
import type { Facet } from './Facet';
import { MESH_TOLERANCE_MM } from './weldVertices';

/** A unit vector oblique to the axes, so that few vertices of a building share a distance on it. */
const SORT_AXIS = { x: 0.48, y: 0.6, z: 0.64 };

/**
 * Inserts into each unpaired edge the vertices of other unpaired edges that lie on it. Returns
 * `facets` itself if there are none.
 */
export function splitTJunctions(
  facets: readonly Facet[],
  unpairedEdges: readonly Edge<Facet>[],
  vertices: readonly Point3[],
): readonly Facet[] {
  const distances = vertices.map(vertex => dot3(vertex, SORT_AXIS));
  const edgeEnds = new Set<number>();
  unpairedEdges.forEach(({ start, end }) => edgeEnds.add(start).add(end));
  const candidates = Array.from(edgeEnds).sort((a, b) => distances[a] - distances[b]);
  const sortedDistances = candidates.map(index => distances[index]);
  const insertionsByEdge = new Map<number, number[]>();
  for (const { start, end } of unpairedEdges) {
    const range = candidates.slice(
      countBelow(sortedDistances, Math.min(distances[start], distances[end]) - MESH_TOLERANCE_MM),
      countBelow(sortedDistances, Math.max(distances[start], distances[end]) + MESH_TOLERANCE_MM),
    );
    const insertions = listVerticesOnEdge(vertices[start], vertices[end], range, vertices);
    if (insertions.length > 0) {
      insertionsByEdge.set(start * vertices.length + end, insertions);
    }
  }
  if (insertionsByEdge.size === 0) {
    return facets;
  }
  return facets.map(facet => {
    const loop: number[] = [];
    facet.loop.forEach((start, index) => {
      const end = facet.loop[(index + 1) % facet.loop.length];
      loop.push(start, ...(insertionsByEdge.get(start * vertices.length + end) ?? []));
    });
    return loop.length > facet.loop.length ? { ...facet, loop } : facet;
  });
}

function countBelow(sortedValues: readonly number[], limit: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedValues[middle] < limit) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the candidates strictly between `start` and `end`, in that direction. */
function listVerticesOnEdge(
  start: Point3,
  end: Point3,
  candidates: readonly number[],
  vertices: readonly Point3[],
): number[] {
  const edge = subtract3(end, start);
  const length = getLength3(edge);
  const getStation = (index: number): number =>
    dot3(subtract3(vertices[index], start), edge) / length;
  return candidates
    .filter(
      index =>
        getLength3(cross3(subtract3(vertices[index], start), edge)) < MESH_TOLERANCE_MM * length &&
        getStation(index) > MESH_TOLERANCE_MM &&
        getStation(index) < length - MESH_TOLERANCE_MM,
    )
    .sort((a, b) => getStation(a) - getStation(b));
}
