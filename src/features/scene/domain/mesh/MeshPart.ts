import type { SceneVector } from '#shared/application/ports';
import type { Id } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import { calculateBounds3, type Point3, type Vector3 } from '#shared/domain/geometry';
import { convertToScenePoint, METRES_PER_MM } from '../sceneCoordinates';

/** The palette's nodes other than those of the project's materials. */
export const NODE_NAMES = {
  edges: 'edges',
  capEdges: 'capEdges',
  levels: 'levels',
  ground: 'ground',
  lawn: 'lawn',
  lawnRim: 'lawnRim',
  translucent: 'translucent',
  existing: 'existing',
  demolished: 'demolished',
  temporary: 'temporary',
  selection: 'selection',
  preview: 'preview',
  highlightEdges: 'highlightEdges',
};

/** Vertices in scene coordinates. They have no indices, so parts merge by copying bytes. */
export interface MeshPart {
  /** The palette node that has the part's material. */
  readonly nodeName: string;
  readonly positions: Float32Array;
  /** Present for triangles and absent for lines. */
  readonly normals?: Float32Array;
  /** Premultiplied RGBA. */
  readonly colours?: Float32Array;
  /** Present if the part's material has a texture. */
  readonly textureCoordinates?: Float32Array;
  readonly minimum: SceneVector;
  readonly maximum: SceneVector;
}

export function getMaterialNodeName(materialId: Id): string {
  // The GLB writer encodes only ASCII.
  return `material:${encodeURIComponent(materialId)}`;
}

/** The node of the faces that a filter colours. */
export function getColourNodeName(colour: string): string {
  return `colour:${colour}`;
}

/** The node of the faces where a section box cuts the material. */
export function getCapNodeName(materialId: Id): string {
  return `${getMaterialNodeName(materialId)}/cap`;
}

export function createMeshPart(
  nodeName: string,
  { points, normals }: { points: readonly Point3[]; normals?: readonly Vector3[] },
  origin: Point3,
): MeshPart {
  const { minX, minY, minZ, maxX, maxY, maxZ } = calculateBounds3(points);
  return {
    nodeName,
    positions: packVectors(points, origin, METRES_PER_MM),
    normals: normals && packVectors(normals, { x: 0, y: 0, z: 0 }, 1),
    minimum: convertToScenePoint({ x: minX, y: maxY, z: minZ }, origin),
    maximum: convertToScenePoint({ x: maxX, y: minY, z: maxZ }, origin),
  };
}

/** The result shares the normals of `part`. */
export function translateMeshPart(part: MeshPart, [x, y, z]: SceneVector): MeshPart {
  const { nodeName, normals, minimum, maximum } = part;
  const source = part.positions;
  const valueCount = source.length;
  const positions = new Float32Array(valueCount);
  for (let index = 0; index < valueCount; index += 3) {
    positions[index] = source[index] + x;
    positions[index + 1] = source[index + 1] + y;
    positions[index + 2] = source[index + 2] + z;
  }
  // glTF requires the range to equal that of `positions`, whose source is rounded to float32.
  const translateCorner = (corner: SceneVector): SceneVector => [
    Math.fround(corner[0]) + x,
    Math.fround(corner[1]) + y,
    Math.fround(corner[2]) + z,
  ];
  return {
    nodeName,
    positions,
    normals,
    minimum: translateCorner(minimum),
    maximum: translateCorner(maximum),
  };
}

/** `convertToScenePoint` for many points, without an allocation for each. */
function packVectors(
  vectors: readonly Vector3[],
  { x, y, z }: Point3,
  scale: number,
): Float32Array {
  const count = vectors.length;
  const values = new Float32Array(3 * count);
  for (let index = 0; index < count; index++) {
    const vector = vectors[index];
    values[3 * index] = (vector.x - x) * scale;
    values[3 * index + 1] = (vector.z - z) * scale;
    values[3 * index + 2] = (y - vector.y) * scale;
  }
  return values;
}

export function countVertexBytes(parts: readonly MeshPart[]): number {
  return sumBy(
    parts,
    ({ positions, normals, textureCoordinates }) =>
      positions.byteLength + (normals?.byteLength ?? 0) + (textureCoordinates?.byteLength ?? 0),
  );
}

export function convertToHighlight(
  parts: readonly MeshPart[],
  kind: 'selection' | 'preview',
): MeshPart[] {
  return parts.map(part => ({
    ...part,
    textureCoordinates: undefined,
    nodeName: part.normals ? NODE_NAMES[kind] : NODE_NAMES.highlightEdges,
  }));
}
