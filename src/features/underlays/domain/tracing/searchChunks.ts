import type { RecordReader, Underlay } from '#features/model/domain';
import { createOverlapTest, type Bounds2 } from '#shared/domain/geometry';
import { getChunkBounds, type Chunk } from '../record';

const chunksByUnderlay = new WeakMap<Underlay, readonly (Bounds2 & { readonly chunk: Chunk })[]>();

/** Returns the chunks that overlap `bounds`, which are in drawing units. A photo has none. */
export function searchChunks(records: RecordReader, underlay: Underlay, bounds: Bounds2): Chunk[] {
  if (underlay.kind === 'image') {
    return [];
  }
  const boundedChunks =
    chunksByUnderlay.get(underlay) ??
    underlay.geometry.chunkIds
      .map(id => records.getRecord('chunks', id))
      .map(chunk => ({ ...getChunkBounds(chunk), chunk }));
  chunksByUnderlay.set(underlay, boundedChunks);
  return boundedChunks.filter(createOverlapTest(bounds)).map(({ chunk }) => chunk);
}
