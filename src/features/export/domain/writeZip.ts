import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { sumBy } from '#shared/domain/collections';
import type { Job } from '#shared/domain/job';

const BYTES_PER_STEP = 16_384;

interface ZipEntry {
  readonly fileName: string;
  readonly content: string | Uint8Array;
}

/** Stores the files without compression, which would take seconds on Hermes. */
export function* writeZip(entries: readonly ZipEntry[]): Job<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const { fileName, content } of entries) {
    const file = new ZipPassThrough(fileName);
    zip.add(file);
    for (let start = 0; start < content.length;) {
      const end = findChunkEnd(content, start);
      file.push(
        typeof content === 'string'
          ? strToU8(content.slice(start, end))
          : content.subarray(start, end),
        end >= content.length,
      );
      start = end;
      yield;
    }
  }
  zip.end();

  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A chunk of text must not end within a surrogate pair. */
function findChunkEnd(content: ZipEntry['content'], start: number): number {
  const end = start + BYTES_PER_STEP;
  return typeof content === 'string' && /[\uDC00-\uDFFF]/.test(content.charAt(end)) ? end + 1 : end;
}
