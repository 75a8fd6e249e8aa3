import { cross3, dot3, subtract3, type Point3, type Vector3 } from '../coordinates/point3';
import type { Face } from '../solids/solid';
import { EdgeTable } from './EdgeTable';
import { forEachEdge, type Facet } from './Facet';
import { MESH_TOLERANCE_MM } from './weldVertices';

export interface MergedFace extends Pick<Face, 'loops' | 'normal'> {
  readonly area: number;
}

/** Unites each group of edge-connected facets that lie in one plane into a face with holes. */
export function mergeCoplanarFacets(
  facets: readonly Facet[],
  edges: EdgeTable<Facet>,
  vertices: readonly Point3[],
): MergedFace[] {
  const visited = new Set<Facet>();
  // The largest facet has the most accurate plane.
  const seeds = facets.filter(({ area }) => area > 0).sort((a, b) => b.area - a.area);
  return seeds.flatMap(seed =>
    visited.has(seed) ? [] : createFaces(collectGroup(seed, edges, vertices, visited), vertices),
  );
}

function collectGroup(
  seed: Facet,
  edges: EdgeTable<Facet>,
  vertices: readonly Point3[],
  visited: Set<Facet>,
): Facet[] {
  const distance = dot3(seed.normal, vertices[seed.loop[0]]);
  const isInPlane = (index: number): boolean =>
    Math.abs(dot3(seed.normal, vertices[index]) - distance) <= MESH_TOLERANCE_MM;
  const group = [seed];
  visited.add(seed);
  function addNeighbours(start: number, end: number): void {
    for (const facet of edges.listOwners(end, start)) {
      if (
        !visited.has(facet) &&
        dot3(facet.normal, seed.normal) >= 0 &&
        facet.loop.every(isInPlane)
      ) {
        visited.add(facet);
        group.push(facet);
      }
    }
  }
  for (let index = 0; index < group.length; index++) {
    forEachEdge(group[index].loop, addNeighbours);
  }
  return group;
}

/** Facets that overlap have no single outline, and stay separate faces. */
function createFaces(group: readonly Facet[], vertices: readonly Point3[]): MergedFace[] {
  const { normal } = group[0];
  const loops = (group.length > 1 ? traceOutline(group, vertices.length) : [])
    .map(loop => ({ loop, area: getSignedArea(loop, normal, vertices) }))
    .sort((a, b) => b.area - a.area);
  if (loops.filter(({ area }) => area > 0).length !== 1) {
    return group.map(({ loop, area }) => ({ loops: [loop], normal, area }));
  }
  return [{ loops: loops.map(({ loop }) => loop), normal, area: loops[0].area }];
}

/** Returns simple loops: a path that returns to one of its vertices is closed there. */
function traceOutline(group: readonly Facet[], vertexCount: number): number[][] {
  const edges = new EdgeTable<Facet>(vertexCount);
  group.forEach(facet => edges.addLoop(facet.loop, facet));
  const endsByStart = new Map<number, number[]>();
  for (const [start, end] of edges.listUnpairedEdges()) {
    endsByStart.set(start, endsByStart.get(start)?.concat(end) ?? [end]);
  }
  const loops: number[][] = [];
  endsByStart.forEach((ends, start) => {
    const path = [start];
    for (let next = ends.pop(); next !== undefined; next = endsByStart.get(next)?.pop()) {
      const pathIndex = path.indexOf(next);
      if (pathIndex >= 0) {
        loops.push(path.splice(pathIndex));
      }
      path.push(next);
    }
  });
  return loops;
}

function getSignedArea(
  loop: readonly number[],
  normal: Vector3,
  vertices: readonly Point3[],
): number {
  const origin = vertices[loop[0]];
  let doubleArea = 0;
  forEachEdge(loop, (start, end) => {
    const cross = cross3(subtract3(vertices[start], origin), subtract3(vertices[end], origin));
    doubleArea += dot3(normal, cross);
  });
  return doubleArea / 2;
}
