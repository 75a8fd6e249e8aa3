import { fromByteArray } from 'base64-js';
import type { Job } from '#shared/domain/job';

/** A multiple of 3, so that the concatenated chunks are valid base64. */
const BYTES_PER_CHUNK = 24 * 1024;

export function* encodeBase64Chunks(bytes: Uint8Array): Job<string[]> {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    chunks.push(fromByteArray(bytes.subarray(offset, offset + BYTES_PER_CHUNK)));
    yield;
  }
  return chunks;
}
