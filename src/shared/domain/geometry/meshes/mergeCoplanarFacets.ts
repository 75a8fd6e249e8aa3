import { cross3, dot3, subtract3, type Point3, type Vector3 } from '../coordinates/point3';
import type { Face } from '../solids/solid';
import type { Edge } from './EdgeTable';
import type { EdgesByFacetId, Facet } from './Facet';
import { MESH_TOLERANCE_MM } from './weldVertices';

export interface MergedFace extends Pick<Face, 'loops' | 'normal'> {
  readonly area: number;
}

interface GroupedMesh {
  readonly edges: EdgesByFacetId;
  readonly vertices: readonly Point3[];
  /** The first facet of the group that each facet has joined. */
  readonly seedsByFacetId: (Facet | undefined)[];
}

/** Unites each group of edge-connected facets that lie in one plane into a face with holes. */
export function mergeCoplanarFacets(
  facets: readonly Facet[],
  edges: EdgesByFacetId,
  vertices: readonly Point3[],
): MergedFace[] {
  const mesh: GroupedMesh = { edges, vertices, seedsByFacetId: facets.map(() => undefined) };
  // The largest facet has the most accurate plane.
  const seeds = facets.filter(({ area }) => area > 0).sort((a, b) => b.area - a.area);
  const faces: MergedFace[] = [];
  for (const seed of seeds) {
    if (!mesh.seedsByFacetId[seed.id]) {
      createFaces(collectGroup(seed, mesh), mesh).forEach(face => faces.push(face));
    }
  }
  return faces;
}

function collectGroup(seed: Facet, { edges, vertices, seedsByFacetId }: GroupedMesh): Facet[] {
  const distance = dot3(seed.normal, vertices[seed.loop[0]]);
  const isInPlane = (index: number): boolean =>
    Math.abs(dot3(seed.normal, vertices[index]) - distance) <= MESH_TOLERANCE_MM;
  const group = [seed];
  seedsByFacetId[seed.id] = seed;
  function addIfCoplanar(facet: Facet): void {
    if (
      !seedsByFacetId[facet.id] &&
      dot3(facet.normal, seed.normal) >= 0 &&
      facet.loop.every(isInPlane)
    ) {
      seedsByFacetId[facet.id] = seed;
      group.push(facet);
    }
  }
  const addNeighbours = ({ opposite }: Edge<Facet>): void => opposite.owners.forEach(addIfCoplanar);
  for (let index = 0; index < group.length; index++) {
    edges[group[index].id].forEach(addNeighbours);
  }
  return group;
}

/** Facets that overlap have no single outline, and stay separate faces. */
function createFaces(group: readonly Facet[], mesh: GroupedMesh): MergedFace[] {
  const { normal } = group[0];
  const listSeparateFaces = (): MergedFace[] =>
    group.map(({ loop, area }) => ({ loops: [loop], normal, area }));
  if (group.length === 1) {
    return listSeparateFaces();
  }
  const loops = traceOutline(group, mesh)
    .map(loop => ({ loop, area: getSignedArea(loop, normal, mesh.vertices) }))
    .sort((a, b) => b.area - a.area);
  if (loops.filter(({ area }) => area > 0).length !== 1) {
    return listSeparateFaces();
  }
  return [{ loops: loops.map(({ loop }) => loop), normal, area: loops[0].area }];
}

/** Returns the ends, by start, of the edges that `group` has more often than their opposites. */
function collectOutlineEdges(
  group: readonly Facet[],
  { edges, seedsByFacetId }: GroupedMesh,
): Map<number, number[]> {
  const addIfMember = (count: number, { id }: Facet): number =>
    seedsByFacetId[id] === group[0] ? count + 1 : count;
  const endsByStart = new Map<number, number[]>();
  function addIfOnOutline({ start, end, owners, opposite }: Edge<Facet>): void {
    if (owners.reduce(addIfMember, 0) > opposite.owners.reduce(addIfMember, 0)) {
      const ends = endsByStart.get(start);
      if (!ends) {
        endsByStart.set(start, [end]);
      } else if (!ends.includes(end)) {
        ends.push(end);
      }
    }
  }
  group.forEach(({ id }) => edges[id].forEach(addIfOnOutline));
  return endsByStart;
}

/** Returns simple loops: a path that returns to one of its vertices is closed there. */
function traceOutline(group: readonly Facet[], mesh: GroupedMesh): number[][] {
  const endsByStart = collectOutlineEdges(group, mesh);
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
  for (let index = 2; index < loop.length; index++) {
    const start = subtract3(vertices[loop[index - 1]], origin);
    doubleArea += dot3(normal, cross3(start, subtract3(vertices[loop[index]], origin)));
  }
  return doubleArea / 2;
}
