/** Solids, edges and textured mesh. The tower sample takes 80 kB under Node, of which 11 kB are GLB. */
const BYTES_PER_ELEMENT = 100_000;

/** The system ends an app well before it has used all of the device's memory. */
const USABLE_MEMORY_FRACTION = 0.25;

export function isModelTooLargeForTextures(
  elementCount: number,
  totalMemoryBytes: number,
): boolean {
  return elementCount * BYTES_PER_ELEMENT > totalMemoryBytes * USABLE_MEMORY_FRACTION;
}
