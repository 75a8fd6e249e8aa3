import { decode } from 'iconv-lite/web';

export type GroupVisitor = (code: number, value: string) => void;

const SIGNATURE = 'AutoCAD Binary DXF\r\n\u001A\u0000';

/** In R12, group codes have one byte, and this one announces a code of two bytes. */
const EXTENDED_CODE_MARKER = 255;

const NUMBER_TYPES = {
  int8: { size: 1, method: 'getUint8' },
  int16: { size: 2, method: 'getInt16' },
  int32: { size: 4, method: 'getInt32' },
  int64: { size: 8, method: 'getBigInt64' },
  double: { size: 8, method: 'getFloat64' },
} as const;

type ValueType = keyof typeof NUMBER_TYPES | 'string' | 'bytes';

/** Any other code has a string. */
const CODE_RANGES: readonly [first: number, last: number, type: ValueType][] = [
  [10, 59, 'double'],
  [60, 79, 'int16'],
  [90, 99, 'int32'],
  [110, 149, 'double'],
  [160, 169, 'int64'],
  [170, 179, 'int16'],
  [210, 239, 'double'],
  [270, 289, 'int16'],
  [290, 299, 'int8'],
  [310, 319, 'bytes'],
  [370, 389, 'int16'],
  [400, 409, 'int16'],
  [420, 429, 'int32'],
  [440, 459, 'int32'],
  [460, 469, 'double'],
  [1004, 1004, 'bytes'],
  [1010, 1059, 'double'],
  [1060, 1070, 'int16'],
  [1071, 1071, 'int32'],
];

export function isBinaryDxf(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, SIGNATURE.length)) === SIGNATURE;
}

/** Visits each group that has no binary data, with the value that a text DXF would have. */
export function readBinaryGroups(
  bytes: Uint8Array,
  encoding: string,
  visitGroup: GroupVisitor,
): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  // The first group is 0 SECTION, so its second byte is 0 only if codes have two bytes.
  const hasWideCodes = bytes[SIGNATURE.length + 1] === 0;
  let offset = SIGNATURE.length;
  while (offset + 3 < bytes.length) {
    let code = hasWideCodes ? EXTENDED_CODE_MARKER : bytes[offset++];
    if (code === EXTENDED_CODE_MARKER) {
      code = view.getUint16(offset, true);
      offset += 2;
    }
    const type =
      CODE_RANGES.find(([first, last]) => code >= first && code <= last)?.[2] ?? 'string';
    const endOffset = findValueEnd(bytes, offset, type);
    if (endOffset > bytes.length) {
      return;
    }
    if (type === 'string') {
      const text = decode(bytes.subarray(offset, endOffset - 1), encoding);
      visitGroup(code, text.replace(/\r\n?|\n/g, '^J'));
      if (code === 0 && text === 'EOF') {
        return;
      }
    } else if (type !== 'bytes') {
      visitGroup(code, String(view[NUMBER_TYPES[type].method](offset, true)));
    }
    offset = endOffset;
  }
}

function findValueEnd(bytes: Uint8Array, offset: number, type: ValueType): number {
  if (type === 'string') {
    const terminatorIndex = bytes.indexOf(0, offset);
    return terminatorIndex < 0 ? Infinity : terminatorIndex + 1;
  }
  return offset + (type === 'bytes' ? 1 + bytes[offset] : NUMBER_TYPES[type].size);
}
