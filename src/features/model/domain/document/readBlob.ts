import { toByteArray } from 'base64-js';
import type { Id } from '../schema';
import type { RecordReader } from './RecordReader';

/** Returns the bytes of a blob whose chunks, concatenated, are base64 text. */
export function readBlob(records: RecordReader, blob: { chunkIds: readonly Id[] }): Uint8Array {
  return toByteArray(blob.chunkIds.map(id => records.getRecord('chunks', id).data).join(''));
}
