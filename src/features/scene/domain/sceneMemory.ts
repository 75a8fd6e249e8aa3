/** The system ends an app well before it has used all of the device's memory. */
const USABLE_MEMORY_FRACTION = 0.25;

/** Applies to any device, because the pauses for garbage collection grow with the heap. */
const MAXIMUM_BUDGET_BYTES = 1e9;

/** Solids, cache entries and seams. A wall of the tower sample takes more, and a door much less. */
const HEAP_BYTES_PER_ELEMENT = 30_000;

/** The average of the tower sample. */
const TYPICAL_VERTEX_BYTES_PER_ELEMENT = 12_000;

/** In the element's mesh, in its chunk's GLB, and in the renderer. */
const VERTEX_COPY_COUNT = 3;

/** The total for one element in the realistic style. */
const TEXTURED_BYTES_PER_ELEMENT = 100_000;

export function getSceneBudgetBytes(totalMemoryBytes: number): number {
  return Math.min(totalMemoryBytes * USABLE_MEMORY_FRACTION, MAXIMUM_BUDGET_BYTES);
}

export function estimateSceneBytes(
  elementCount: number,
  vertexByteCount = elementCount * TYPICAL_VERTEX_BYTES_PER_ELEMENT,
): number {
  return elementCount * HEAP_BYTES_PER_ELEMENT + vertexByteCount * VERTEX_COPY_COUNT;
}

export function isModelTooLargeForTextures(
  elementCount: number,
  totalMemoryBytes: number,
): boolean {
  return elementCount * TEXTURED_BYTES_PER_ELEMENT > getSceneBudgetBytes(totalMemoryBytes);
}
