import type { Bounds2, Curve, PathVertex } from '#shared/domain/geometry';
import type { CadBatch } from '../cad';
import { readChunkBatches, type Chunk } from '../record';

/** A row is start x and y, end x and y, bulge, and the distance that an arc leaves its chord. */
const ROW_LENGTH = 6;

/** The lines and arcs of one batch, in drawing units. A scan of it allocates nothing. */
export interface SegmentTable {
  readonly layerIndex: number;
  readonly rows: Float64Array;
}

const tablesByChunk = new WeakMap<Chunk, readonly SegmentTable[]>();

/** Builds the tables on first use. A caller that has decoded `chunk` passes its `batches`. */
export function getSegmentTables(
  chunk: Chunk,
  batches?: readonly CadBatch[],
): readonly SegmentTable[] {
  let tables = tablesByChunk.get(chunk);
  if (!tables) {
    tables = (batches ?? readChunkBatches(chunk))
      .filter(({ style, paths }) => !style.isPattern && paths.length > 0)
      .map(({ style, paths }) => ({ layerIndex: style.layerIndex, rows: createRows(paths) }));
    tablesByChunk.set(chunk, tables);
  }
  return tables;
}

function createRows(paths: readonly (readonly PathVertex[])[]): Float64Array {
  const rowCount = paths.reduce((count, path) => count + Math.max(0, path.length - 1), 0);
  const rows = new Float64Array(rowCount * ROW_LENGTH);
  let offset = 0;
  paths.forEach(path => {
    for (let index = 1; index < path.length; index++, offset += ROW_LENGTH) {
      const { x, y, bulge } = path[index - 1];
      const end = path[index];
      rows[offset] = x;
      rows[offset + 1] = y;
      rows[offset + 2] = end.x;
      rows[offset + 3] = end.y;
      if (bulge) {
        rows[offset + 4] = bulge;
        rows[offset + 5] = (Math.abs(bulge) * Math.hypot(end.x - x, end.y - y)) / 2;
      }
    }
  });
  return rows;
}

/** Returns at most `maximumCount` of the curves that may overlap `bounds`. */
export function searchSegmentTable(
  { rows }: SegmentTable,
  { minX, minY, maxX, maxY }: Bounds2,
  maximumCount: number,
): Curve[] {
  const curves: Curve[] = [];
  const { length } = rows;
  for (let offset = 0; offset < length; offset += ROW_LENGTH) {
    const margin = rows[offset + 5];
    const startX = rows[offset];
    const endX = rows[offset + 2];
    if ((startX < endX ? endX : startX) + margin < minX) {
      continue;
    }
    if ((startX < endX ? startX : endX) - margin > maxX) {
      continue;
    }
    const startY = rows[offset + 1];
    const endY = rows[offset + 3];
    if (Math.max(startY, endY) + margin >= minY && Math.min(startY, endY) - margin <= maxY) {
      const bulge = rows[offset + 4] || undefined;
      curves.push({ start: { x: startX, y: startY }, end: { x: endX, y: endY }, bulge });
      if (curves.length >= maximumCount) {
        break;
      }
    }
  }
  return curves;
}
