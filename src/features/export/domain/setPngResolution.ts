/* eslint-disable no-bitwise -- CRC-32 is defined by bitwise operations. */
import { MM_PER_INCH, MM_PER_METRE } from '#shared/domain/units';

/** The byte length of the signature and the IHDR chunk. */
const HEADER_LENGTH = 33;
const CRC_POLYNOMIAL = 0xedb88320;
const UNIT_METRE = 1;

/** Returns a copy of `png` with a pHYs chunk, which makes other programs print it to scale. */
export function setPngResolution(png: Uint8Array, dotsPerInch: number): Uint8Array {
  const pixelsPerMetre = encodeUint32(Math.round((dotsPerInch * MM_PER_METRE) / MM_PER_INCH));
  const chunk = createChunk('pHYs', [...pixelsPerMetre, ...pixelsPerMetre, UNIT_METRE]);
  const result = new Uint8Array(png.length + chunk.length);
  result.set(png.subarray(0, HEADER_LENGTH));
  result.set(chunk, HEADER_LENGTH);
  result.set(png.subarray(HEADER_LENGTH), HEADER_LENGTH + chunk.length);
  return result;
}

function createChunk(type: string, data: readonly number[]): number[] {
  const body = [...Array.from(type, character => character.charCodeAt(0)), ...data];
  return [...encodeUint32(data.length), ...body, ...encodeUint32(calculateCrc(body))];
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff);
}

function calculateCrc(bytes: readonly number[]): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 1 ? (crc >>> 1) ^ CRC_POLYNOMIAL : crc >>> 1;
    }
  }
  return ~crc;
}
