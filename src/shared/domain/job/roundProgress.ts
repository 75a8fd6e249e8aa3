const PROGRESS_STEP_COUNT = 20;

/** Limits the renders that the progress of one job causes. */
export function roundProgress(progress: number): number {
  return Math.round(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
}
