import { createSolid, roundLength, type MeshSolid, type Point3 } from '#shared/domain/geometry';
import { createMeshError } from './meshErrors';

type EncodedFace = readonly [
  isCurved: number,
  normalX: number,
  normalY: number,
  normalZ: number,
  loops: readonly (readonly number[])[],
];
type EncodedMesh = readonly [isOpen: number, coordinates: number[], faces: EncodedFace[]];

const DIRECTION_STEPS = 1e8;

/** Shortens a component of a unit vector. The error over 100 m is below 0.001 mm. */
export function roundDirection(component: number): number {
  return Math.round(component * DIRECTION_STEPS) / DIRECTION_STEPS + 0;
}

/** The text is JSON, which Hermes parses natively, unlike base64. */
export function encodeMesh({ solid, isOpen }: MeshSolid): string {
  const coordinates: number[] = [];
  solid.vertices.forEach(({ x, y, z }) =>
    coordinates.push(roundLength(x), roundLength(y), roundLength(z)),
  );
  const faces = solid.faces.map(({ isCurved, normal, loops }): EncodedFace => [
    Number(isCurved),
    roundDirection(normal.x),
    roundDirection(normal.y),
    roundDirection(normal.z),
    loops,
  ]);
  return JSON.stringify([Number(isOpen), coordinates, faces] satisfies EncodedMesh);
}

/** Throws a `RuleError` if `text` is not a mesh. Opening a file does not check its chunks. */
export function decodeMesh(text: string): MeshSolid {
  try {
    return parseMesh(text);
  } catch (error) {
    throw createMeshError('damagedMesh', `text is not an encoded mesh: ${String(error)}`);
  }
}

function parseMesh(text: string): MeshSolid {
  const [isOpen, coordinates, encodedFaces] = JSON.parse(text) as EncodedMesh;
  const vertices: Point3[] = [];
  for (let offset = 0; offset + 2 < coordinates.length; offset += 3) {
    vertices.push({
      x: coordinates[offset],
      y: coordinates[offset + 1],
      z: coordinates[offset + 2],
    });
  }
  const faces = encodedFaces.map(face => ({
    loops: face[4],
    normal: { x: face[1], y: face[2], z: face[3] },
    isCurved: face[0] === 1,
  }));
  const isLoop = (loop: readonly number[]): boolean =>
    loop.length > 2 && loop.every(index => vertices[index]);
  if (
    !coordinates.every(Number.isFinite) ||
    !faces.every(({ loops }) => loops.length > 0 && loops.every(isLoop))
  ) {
    throw new RangeError('a coordinate or a vertex index is out of range');
  }
  return { solid: createSolid(vertices, faces), isOpen: isOpen === 1 };
}
