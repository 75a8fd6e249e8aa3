import { decodeChunks } from '../decodeChunks';

/**
 * Tests whether the text of any entity matches `pattern`. This rules out a rare construct in a
 * fraction of the time that web-ifc takes to parse all entities of its class.
 */
export function hasTextMatch(bytes: Uint8Array, pattern: RegExp): boolean {
  for (const text of decodeChunks(bytes)) {
    if (pattern.test(text)) {
      return true;
    }
  }
  return false;
}
