import type { RecordOf } from '#features/model/domain';
import { EMPTY_BOUNDS, type Bounds2 } from '#shared/domain/geometry';
import { decodeCadChunk, readCadChunkBounds, type CadBatch } from '../cad';

export type Chunk = RecordOf<'chunks'>;

const boundsByChunk = new WeakMap<Chunk, Bounds2>();

/** A damaged chunk is empty, so that it cannot keep its plan from opening. */
export function readChunkBatches({ data }: Pick<Chunk, 'data'>): CadBatch[] {
  try {
    return decodeCadChunk(data);
  } catch {
    return [];
  }
}

export function getChunkBounds(chunk: Chunk): Bounds2 {
  let bounds = boundsByChunk.get(chunk);
  if (!bounds) {
    bounds = readChunkBounds(chunk);
    boundsByChunk.set(chunk, bounds);
  }
  return bounds;
}

function readChunkBounds({ data }: Chunk): Bounds2 {
  try {
    return { ...EMPTY_BOUNDS, ...readCadChunkBounds(data) };
  } catch {
    return EMPTY_BOUNDS;
  }
}
