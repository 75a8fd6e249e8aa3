import type { Job } from '#shared/domain/job';

const SLICE_DURATION_MS = 6;

export interface JobOptions {
  /** Receives values from 0 to 1, at most once per slice. */
  readonly onProgress?: (progress: number) => void;
}

export type JobOutcome<Result> =
  { readonly isCancelled: false; readonly value: Result } | { readonly isCancelled: true };

export interface RunningJob<Result> {
  /** Rejects with the error that the job throws. */
  readonly outcome: Promise<JobOutcome<Result>>;
  cancel(): void;
}

/** Advances `job` in time slices, so that input events are handled between them. */
export function startJob<Result>(
  job: Job<Result>,
  { onProgress }: JobOptions = {},
): RunningJob<Result> {
  let isCancelled = false;

  async function runSlices(): Promise<JobOutcome<Result>> {
    for (;;) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (isCancelled) {
        // Runs the job's `finally` blocks, which release what it holds.
        job.return(undefined as Result);
        return { isCancelled: true };
      }
      const step = runSlice(job, onProgress);
      if (step.done) {
        return { isCancelled: false, value: step.value };
      }
    }
  }

  return {
    outcome: runSlices(),
    cancel: () => {
      isCancelled = true;
    },
  };
}

function runSlice<Result>(
  job: Job<Result>,
  onProgress: JobOptions['onProgress'],
): IteratorResult<number | void, Result> {
  const deadline = Date.now() + SLICE_DURATION_MS;
  let progress: number | undefined;
  let step = job.next();
  while (!step.done) {
    progress = step.value ?? progress;
    if (Date.now() >= deadline) {
      break;
    }
    step = job.next();
  }
  if (progress !== undefined) {
    onProgress?.(progress);
  }
  return step;
}
