const CHUNK_BYTE_COUNT = 65_536;
const SEMICOLON = 0x3b;
const ENTITY_END_PATTERN = /^\);[\r\n#]/;

/** Yields the text of a STEP file in parts that end with an entity. */
export function* decodeChunks(bytes: Uint8Array): Generator<string, void> {
  const decoder = new TextDecoder();
  let start = 0;
  while (start < bytes.length) {
    const end = findEntityEnd(bytes, start + CHUNK_BYTE_COUNT);
    yield decoder.decode(bytes.subarray(start, end));
    start = end;
  }
}

/** Skips the semicolons in strings. Returns the length of `bytes` if no entity ends after `start`. */
function findEntityEnd(bytes: Uint8Array, start: number): number {
  let index = bytes.indexOf(SEMICOLON, start);
  while (index >= 0) {
    if (ENTITY_END_PATTERN.test(String.fromCharCode(...bytes.subarray(index - 1, index + 2)))) {
      return index + 1;
    }
    index = bytes.indexOf(SEMICOLON, index + 1);
  }
  return bytes.length;
}
