import { DwgLZ77AC21Decompressor } from '@node-projects/acad-ts';
import { createCadFileError } from '#features/underlays/domain/cad';

const FIRST_PAGED_VERSION = 'AC1018';
const MASKED_HEADER_ID = 'AcFssFcAJMB';
const SECOND_HEADER_ADDRESS_OFFSET = 0x34;

/** Every supported version has a file header or sections that reach beyond this offset. */
const MINIMUM_LENGTH = 0x480;
const MAXIMUM_PADDING_LENGTH = 0x400;

/** Refuses a file that is shorter than its header states, which would otherwise count as damaged. */
export function checkDwgLength(bytes: Uint8Array, version: string): void {
  if (bytes.length < MINIMUM_LENGTH || !hasDataUpTo(bytes, readStatedLength(bytes, version))) {
    throw createCadFileError(
      'truncated',
      `the ${version} header states data that the ${bytes.length} bytes lack`,
    );
  }
}

/** An interrupted download can have its full length, with zeros in place of the rest. */
function hasDataUpTo(bytes: Uint8Array, length: number): boolean {
  const tail = bytes.subarray(Math.max(0, length - MAXIMUM_PADDING_LENGTH));
  return bytes.length >= length && tail.some(byte => byte !== 0);
}

function readStatedLength(bytes: Uint8Array, version: string): number {
  if (version < FIRST_PAGED_VERSION) {
    return readSectionsEnd(bytes);
  }
  const header = unmaskHeader(bytes);
  return String.fromCharCode(...header).startsWith(MASKED_HEADER_ID)
    ? new DataView(header.buffer).getUint32(SECOND_HEADER_ADDRESS_OFFSET, true)
    : readFileSize(bytes);
}

/** R13 to 2000 list their sections from 0x19, each as a number, an offset and a size. */
function readSectionsEnd(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sectionEnds = Array.from({ length: bytes[0x15] }, (_, index) => {
    const offset = 0x19 + 9 * index;
    return view.getUint32(offset + 1, true) + view.getUint32(offset + 5, true);
  });
  return Math.max(...sectionEnds);
}

/** 2004, 2010 and later have a header at 0x80 that is masked with a pseudorandom sequence. */
function unmaskHeader(bytes: Uint8Array): Uint8Array {
  let seed = 1;
  return Uint8Array.from(bytes.subarray(0x80, 0xec), byte => {
    seed = (seed * 0x343fd + 0x269ec3) % 2 ** 32;
    // eslint-disable-next-line no-bitwise -- The format defines the mask by bit operations.
    return byte ^ (seed >>> 16);
  });
}

/** 2007 has a compressed header at 0x80, in three interleaved Reed-Solomon blocks of 239 bytes. */
function readFileSize(bytes: Uint8Array): number {
  const data = Uint8Array.from(
    { length: 3 * 239 },
    (_, index) => bytes[0x80 + 3 * (index % 239) + Math.floor(index / 239)],
  );
  const compressedLength = new DataView(data.buffer).getInt32(24, true);
  const header = data.slice(32, 32 + 0x110);
  if (compressedLength > 0 && compressedLength < data.length) {
    DwgLZ77AC21Decompressor.decompress(data, 32, compressedLength, header);
  }
  return new DataView(header.buffer).getUint32(8, true);
}
