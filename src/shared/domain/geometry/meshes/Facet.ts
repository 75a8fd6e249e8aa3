import { cross3, getLength3, scale3, subtract3 } from '../coordinates/point3';
import type { Point3, Vector3 } from '../coordinates/point3';
import { EdgeTable, type Edge } from './EdgeTable';

/** A triangle of a mesh. Its `loop` also has the vertices that lie on its edges. */
export interface Facet {
  /** Its index among the facets of the mesh. */
  readonly id: number;
  readonly loop: readonly number[];
  /** The zero vector if the vertices are collinear. */
  readonly normal: Vector3;
  readonly area: number;
}

/** The edges of each facet's loop. */
export type EdgesByFacetId = readonly (readonly Edge<Facet>[])[];

export function createFacet(
  id: number,
  loop: readonly number[],
  vertices: readonly Point3[],
): Facet {
  const origin = vertices[loop[0]];
  const cross = cross3(subtract3(vertices[loop[1]], origin), subtract3(vertices[loop[2]], origin));
  const length = getLength3(cross);
  return { id, loop, normal: length > 0 ? scale3(cross, 1 / length) : cross, area: length / 2 };
}

export function linkFacets(facets: readonly Facet[], vertexCount: number): EdgesByFacetId {
  const table = new EdgeTable<Facet>(vertexCount);
  return facets.map(facet => table.addLoop(facet.loop, facet));
}

/** Returns the edges that occur more often than their opposites. A closed mesh has none. */
export function listUnpairedEdges(edgesByFacetId: EdgesByFacetId): Edge<Facet>[] {
  const unpairedEdges: Edge<Facet>[] = [];
  const addIfUnpaired = (edge: Edge<Facet>): void => {
    if (edge.owners.length > edge.opposite.owners.length) {
      unpairedEdges.push(edge);
    }
  };
  edgesByFacetId.forEach(edges => edges.forEach(addIfUnpaired));
  return unpairedEdges;
}
