import { sumBy } from '#shared/domain/collections';

const GLB_MAGIC = 0x46546c67;
const GLB_VERSION = 2;
const JSON_CHUNK_TYPE = 0x4e4f534a;
const BINARY_CHUNK_TYPE = 0x004e4942;
const FILE_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;

/** Returns the bytes of ASCII `text`, padded with spaces to a multiple of 4. */
export function encodePaddedAscii(text: string): Uint8Array {
  const { length } = text;
  const bytes = new Uint8Array(Math.ceil(length / 4) * 4).fill(' '.charCodeAt(0));
  for (let index = 0; index < length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

/**
 * Writes the GLB container. `gltf` gets one buffer, which is `arrays` end to end.
 * The length of each must be a multiple of 4 bytes.
 */
export function encodeGlb(gltf: object, arrays: readonly ArrayBufferView[]): Uint8Array {
  const binarySize = sumBy(arrays, array => array.byteLength);
  const json = encodePaddedAscii(
    JSON.stringify({ ...gltf, buffers: [{ byteLength: binarySize }] }),
  );
  const jsonOffset = FILE_HEADER_SIZE + CHUNK_HEADER_SIZE;
  const jsonEnd = jsonOffset + json.length;
  const glb = new Uint8Array(jsonEnd + CHUNK_HEADER_SIZE + binarySize);

  // GLB is little-endian, like typed arrays on every supported processor.
  const header = [GLB_MAGIC, GLB_VERSION, glb.length, json.length, JSON_CHUNK_TYPE];
  new Uint32Array(glb.buffer).set(header);
  glb.set(json, jsonOffset);
  new Uint32Array(glb.buffer, jsonEnd).set([binarySize, BINARY_CHUNK_TYPE]);
  let offset = jsonEnd + CHUNK_HEADER_SIZE;
  for (const { buffer, byteOffset, byteLength } of arrays) {
    glb.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += byteLength;
  }
  return glb;
}
