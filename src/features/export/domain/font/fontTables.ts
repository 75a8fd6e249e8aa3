/** The tables of a TrueType file by their tags. See the OpenType specification for each layout. */
export type FontTables = Record<string, Uint8Array>;

const HEADER_SIZE = 12;
const TABLE_RECORD_SIZE = 16;
const TRUE_TYPE_VERSION = 0x00010000;
const FILE_CHECKSUM = 0xb1b0afba;

/** In the `head` table. */
export const CHECKSUM_ADJUSTMENT_OFFSET = 8;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The tables share the memory of `file`. */
export function readFontTables(file: Uint8Array): FontTables {
  const data = createDataView(file);
  const tables: FontTables = {};
  for (let index = 0; index < data.getUint16(4); index++) {
    const recordOffset = HEADER_SIZE + index * TABLE_RECORD_SIZE;
    const tag = String.fromCharCode(...file.subarray(recordOffset, recordOffset + 4));
    const tableOffset = data.getUint32(recordOffset + 8);
    tables[tag] = file.subarray(tableOffset, tableOffset + data.getUint32(recordOffset + 12));
  }
  return tables;
}

/** The checksum adjustment in `tables.head` must be 0. */
export function writeFontTables(tables: FontTables): Uint8Array {
  const tags = Object.keys(tables).sort();
  const directory = new Uint8Array(HEADER_SIZE + tags.length * TABLE_RECORD_SIZE);
  const { bytes: file, offsets } = concatenateAligned([directory, ...tags.map(tag => tables[tag])]);
  const data = createDataView(file);
  const entrySelector = Math.floor(Math.log2(tags.length));
  const searchRange = 2 ** entrySelector * TABLE_RECORD_SIZE;
  data.setUint32(0, TRUE_TYPE_VERSION);
  data.setUint16(4, tags.length);
  data.setUint16(6, searchRange);
  data.setUint16(8, entrySelector);
  data.setUint16(10, tags.length * TABLE_RECORD_SIZE - searchRange);
  tags.forEach((tag, index) => {
    const recordOffset = HEADER_SIZE + index * TABLE_RECORD_SIZE;
    const [start, end] = offsets.slice(index + 1);
    file.set(
      Array.from(tag, character => character.charCodeAt(0)),
      recordOffset,
    );
    data.setUint32(recordOffset + 4, calculateChecksum(file.subarray(start, end)));
    data.setUint32(recordOffset + 8, start);
    data.setUint32(recordOffset + 12, tables[tag].length);
  });
  const headOffset = offsets[tags.indexOf('head') + 1];
  data.setUint32(headOffset + CHECKSUM_ADJUSTMENT_OFFSET, FILE_CHECKSUM - calculateChecksum(file));
  return file;
}

/** Pads each part to a multiple of 4 bytes. `offsets` has the start of each, and the total size. */
export function concatenateAligned(parts: readonly Uint8Array[]): {
  bytes: Uint8Array;
  offsets: number[];
} {
  const offsets = [0];
  parts.forEach((part, index) => offsets.push(offsets[index] + Math.ceil(part.length / 4) * 4));
  const bytes = new Uint8Array(offsets[parts.length]);
  parts.forEach((part, index) => bytes.set(part, offsets[index]));
  return { bytes, offsets };
}

function calculateChecksum(bytes: Uint8Array): number {
  const data = createDataView(bytes);
  let sum = 0;
  for (let offset = 0; offset < bytes.length; offset += 4) {
    sum += data.getUint32(offset);
  }
  return sum % 2 ** 32;
}
