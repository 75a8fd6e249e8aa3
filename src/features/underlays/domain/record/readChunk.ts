import { z } from 'zod';
import { colourSchema, type RecordOf } from '#features/model/domain';
import { EMPTY_BOUNDS, type Bounds2 } from '#shared/domain/geometry';
import { decodeCadChunk, readCadChunkBounds, type CadBatch } from '../cad';

export type Chunk = RecordOf<'chunks'>;

/** The values that decoding passes through unread. */
const batchSchema = z.object({
  style: z.object({
    layerIndex: z.int(),
    colour: z.union([colourSchema, z.literal('ink')]),
    dashes: z.array(z.number()),
  }),
  texts: z.array(z.object({ text: z.string() })),
});

const boundsByChunk = new WeakMap<Chunk, Bounds2>();

/** A damaged chunk is empty, so that it cannot keep its plan from opening. */
export function readChunkBatches({ data }: Pick<Chunk, 'data'>): CadBatch[] {
  try {
    return decodeCadChunk(data).filter(batch => batchSchema.safeParse(batch).success);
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
