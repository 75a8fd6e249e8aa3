/** Returns a function to call after each of about `stepCount` steps, which reports the progress. */
export function createStepCounter(
  stepCount: number,
  onProgress?: (fraction: number) => void,
): () => void {
  let completedCount = 0;
  return () => onProgress?.(Math.min(1, ++completedCount / stepCount));
}
