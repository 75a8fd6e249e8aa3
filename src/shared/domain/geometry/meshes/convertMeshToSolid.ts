import { dot3, getLength3, scale3, subtract3, type Point3 } from '../coordinates/point3';
import { createSolid, getSolidVolume, SMOOTH_EDGE_MINIMUM_COSINE } from '../solids/solid';
import type { Face, Solid } from '../solids/solid';
import { EdgeTable, type Edge } from './EdgeTable';
import { createFacet, linkFacets, listUnpairedEdges, type Facet } from './Facet';
import { mergeCoplanarFacets, type MergedFace } from './mergeCoplanarFacets';
import { orientFacets } from './orientFacets';
import { splitTJunctions } from './splitTJunctions';
import { weldVertices } from './weldVertices';

export interface TriangleMesh {
  /** x, y and z of each vertex, in mm. */
  readonly positions: ArrayLike<number>;
  /** Three vertices for each triangle. */
  readonly indices: ArrayLike<number>;
}

export interface MeshSolid {
  readonly solid: Solid;
  /** True if the faces do not enclose a volume. */
  readonly isOpen: boolean;
}

/** Two wider faces that meet at more than 2° form a crease, as at the ridge of a shallow roof. */
const MAXIMUM_CURVED_FACE_WIDTH_MM = 1000;
const CREASE_MAXIMUM_COSINE = 0.9994;

/** Welds the vertices, closes T-junctions, merges coplanar triangles and turns the faces outwards. */
export function convertMeshToSolid({ positions, indices }: TriangleMesh): MeshSolid {
  const { vertices, vertexIndices } = weldVertices(positions);
  let facets = createFacets(indices, vertexIndices, vertices);
  let edges = linkFacets(facets, vertices.length);
  let unpairedEdges = listUnpairedEdges(edges);

  function replaceFacets(newFacets: readonly Facet[]): void {
    if (newFacets.some(facet => facet !== facets[facet.id])) {
      facets = newFacets;
      edges = linkFacets(facets, vertices.length);
      unpairedEdges = listUnpairedEdges(edges);
    }
  }

  if (unpairedEdges.length > 0) {
    replaceFacets(splitTJunctions(facets, unpairedEdges, vertices));
    replaceFacets(orientFacets(facets, edges, vertices));
  }
  const faces = markCurvedFaces(mergeCoplanarFacets(facets, edges, vertices), vertices);
  const solid = createSolid(vertices, faces);
  const isOpen = unpairedEdges.length > 0;
  const isInsideOut = !isOpen && getSolidVolume(solid) < 0;
  return { solid: isInsideOut ? { ...solid, faces: faces.map(reverseFace) } : solid, isOpen };
}

/** Omits the triangles that welding has collapsed. */
function createFacets(
  indices: ArrayLike<number>,
  vertexIndices: readonly number[],
  vertices: readonly Point3[],
): readonly Facet[] {
  const facets: Facet[] = [];
  for (let offset = 0; offset + 2 < indices.length; offset += 3) {
    const a = vertexIndices[indices[offset]];
    const b = vertexIndices[indices[offset + 1]];
    const c = vertexIndices[indices[offset + 2]];
    if (a !== b && b !== c && c !== a) {
      facets.push(createFacet(facets.length, [a, b, c], vertices));
    }
  }
  return facets;
}

function markCurvedFaces(faces: readonly MergedFace[], vertices: readonly Point3[]): Face[] {
  const table = new EdgeTable<MergedFace>(vertices.length);
  const edgeLoopsByFace = faces.map(face => face.loops.map(loop => table.addLoop(loop, face)));

  function hasSmoothNeighbour(
    face: MergedFace,
    { start, end, opposite }: Edge<MergedFace>,
  ): boolean {
    return opposite.owners.some(neighbour => {
      const cosine = dot3(face.normal, neighbour.normal);
      if (cosine <= SMOOTH_EDGE_MINIMUM_COSINE) {
        return false;
      }
      const length = getLength3(subtract3(vertices[end], vertices[start]));
      const width = Math.min(face.area, neighbour.area) / length;
      return cosine > CREASE_MAXIMUM_COSINE || width < MAXIMUM_CURVED_FACE_WIDTH_MM;
    });
  }

  return faces.map((face, index) => ({
    loops: face.loops,
    normal: face.normal,
    isCurved: edgeLoopsByFace[index].some(edges =>
      edges.some(edge => hasSmoothNeighbour(face, edge)),
    ),
  }));
}

export function reverseFace(face: Face): Face {
  const loops = face.loops.map(loop => loop.slice().reverse());
  return { ...face, loops, normal: scale3(face.normal, -1) };
}
