const CHUNK_BYTE_COUNT = 65_536;
const SEMICOLON = 0x3b;

/** Yields the text of a STEP file in parts that end with a semicolon, as each entity does. */
export function* decodeChunks(bytes: Uint8Array): Generator<string, void> {
  const decoder = new TextDecoder();
  let start = 0;
  while (start < bytes.length) {
    const semicolonIndex = bytes.indexOf(SEMICOLON, start + CHUNK_BYTE_COUNT);
    const end = semicolonIndex < 0 ? bytes.length : semicolonIndex + 1;
    yield decoder.decode(bytes.subarray(start, end));
    start = end;
  }
}
