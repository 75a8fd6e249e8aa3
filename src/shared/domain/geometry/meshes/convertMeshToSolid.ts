import { dot3, getLength3, scale3, subtract3, type Point3 } from '../coordinates/point3';
import { createSolid, getSolidVolume, SMOOTH_EDGE_MINIMUM_COSINE } from '../solids/solid';
import type { Face, Solid } from '../solids/solid';
import { EdgeTable } from './EdgeTable';
import { createFacet, type Facet } from './Facet';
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
  let facets: Facet[] = [];
  for (let offset = 0; offset + 2 < indices.length; offset += 3) {
    const a = vertexIndices[indices[offset]];
    const b = vertexIndices[indices[offset + 1]];
    const c = vertexIndices[indices[offset + 2]];
    if (a !== b && b !== c && c !== a) {
      facets.push(createFacet(facets.length, [a, b, c], vertices));
    }
  }
  let edges = indexEdges(facets, vertices.length);
  let unpairedEdges = edges.listUnpairedEdges();
  if (unpairedEdges.length > 0) {
    const splitFacets = splitTJunctions(facets, unpairedEdges, vertices);
    const splitEdges = splitFacets === facets ? edges : indexEdges(splitFacets, vertices.length);
    facets = orientFacets(splitFacets, splitEdges, vertices);
    edges = indexEdges(facets, vertices.length);
    unpairedEdges = edges.listUnpairedEdges();
  }
  const faces = markCurvedFaces(mergeCoplanarFacets(facets, edges, vertices), vertices);
  const solid = createSolid(vertices, faces);
  const isOpen = unpairedEdges.length > 0;
  const isInsideOut = !isOpen && getSolidVolume(solid) < 0;
  return { solid: isInsideOut ? { ...solid, faces: faces.map(reverseFace) } : solid, isOpen };
}

function indexEdges(facets: readonly Facet[], vertexCount: number): EdgeTable<Facet> {
  const edges = new EdgeTable<Facet>(vertexCount);
  facets.forEach(facet => edges.addLoop(facet.loop, facet));
  return edges;
}

function markCurvedFaces(faces: readonly MergedFace[], vertices: readonly Point3[]): Face[] {
  const edges = new EdgeTable<MergedFace>(vertices.length);
  faces.forEach(face => face.loops.forEach(loop => edges.addLoop(loop, face)));

  function hasSmoothNeighbour(face: MergedFace, start: number, end: number): boolean {
    return edges.listOwners(end, start).some(neighbour => {
      const cosine = dot3(face.normal, neighbour.normal);
      if (cosine <= SMOOTH_EDGE_MINIMUM_COSINE) {
        return false;
      }
      const length = getLength3(subtract3(vertices[end], vertices[start]));
      const width = Math.min(face.area, neighbour.area) / length;
      return cosine > CREASE_MAXIMUM_COSINE || width < MAXIMUM_CURVED_FACE_WIDTH_MM;
    });
  }

  return faces.map(face => ({
    loops: face.loops,
    normal: face.normal,
    isCurved: face.loops.some(loop =>
      loop.some((start, index) => hasSmoothNeighbour(face, start, loop[(index + 1) % loop.length])),
    ),
  }));
}

export function reverseFace(face: Face): Face {
  const loops = face.loops.map(loop => loop.slice().reverse());
  return { ...face, loops, normal: scale3(face.normal, -1) };
}
