import type { Point3 } from '../coordinates/point3';
import { clamp } from '../clamp';

/** Absorbs the error of single-precision coordinates within 100 m of a mesh's origin. */
export const MESH_TOLERANCE_MM = 0.05;

const CELL_SIZE_MM = 4;

/** Keeps round coordinates away from the cell borders, where a search reads several cells. */
const CELL_OFFSET = 0.34;

/** Keeps a loop over cells finite for any coordinate. */
const MAXIMUM_CELL = 2 ** 50;

const HASH_MULTIPLIER = 73_856_093;

interface WeldedVertices {
  readonly vertices: Point3[];
  /** The index in `vertices` of each input position. */
  readonly vertexIndices: number[];
}

/** Unites the positions (x, y, z, x, …) that are within `MESH_TOLERANCE_MM` on each axis. */
export function weldVertices(positions: ArrayLike<number>): WeldedVertices {
  const vertices: Point3[] = [];
  const vertexIndices: number[] = [];
  const cells = new Map<number, number[]>();
  for (let offset = 0; offset < positions.length; offset += 3) {
    const point = { x: positions[offset], y: positions[offset + 1], z: positions[offset + 2] };
    let index = findVertexIndex(point, vertices, cells);
    if (index === undefined) {
      index = vertices.push(point) - 1;
      const key = hashCell(getCell(point.x), getCell(point.y), getCell(point.z));
      const cell = cells.get(key);
      if (cell) {
        cell.push(index);
      } else {
        cells.set(key, [index]);
      }
    }
    vertexIndices.push(index);
  }
  return { vertices, vertexIndices };
}

function findVertexIndex(
  { x, y, z }: Point3,
  vertices: readonly Point3[],
  cells: ReadonlyMap<number, readonly number[]>,
): number | undefined {
  const tolerance = MESH_TOLERANCE_MM;
  const isNear = (index: number): boolean =>
    Math.abs(vertices[index].x - x) <= tolerance &&
    Math.abs(vertices[index].y - y) <= tolerance &&
    Math.abs(vertices[index].z - z) <= tolerance;
  // Most positions repeat an earlier one exactly.
  const sameCellIndex = cells.get(hashCell(getCell(x), getCell(y), getCell(z)))?.find(isNear);
  if (sameCellIndex !== undefined) {
    return sameCellIndex;
  }
  for (let cellX = getCell(x - tolerance); cellX <= getCell(x + tolerance); cellX++) {
    for (let cellY = getCell(y - tolerance); cellY <= getCell(y + tolerance); cellY++) {
      for (let cellZ = getCell(z - tolerance); cellZ <= getCell(z + tolerance); cellZ++) {
        const index = cells.get(hashCell(cellX, cellY, cellZ))?.find(isNear);
        if (index !== undefined) {
          return index;
        }
      }
    }
  }
  return undefined;
}

function getCell(coordinate: number): number {
  return Math.floor(clamp(coordinate / CELL_SIZE_MM + CELL_OFFSET, -MAXIMUM_CELL, MAXIMUM_CELL));
}

function hashCell(x: number, y: number, z: number): number {
  const hashXY = Math.imul(Math.imul(x, HASH_MULTIPLIER) + y, HASH_MULTIPLIER);
  return Math.imul(hashXY + z, HASH_MULTIPLIER);
}
