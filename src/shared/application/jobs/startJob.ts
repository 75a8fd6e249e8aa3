import {
  unstable_LowPriority as LOW_PRIORITY,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';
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

  const outcome = new Promise<JobOutcome<Result>>((resolve, reject) => {
    function advanceJob(): void {
      if (isCancelled) {
        // Runs the job's `finally` blocks, which release what it holds.
        job.return(undefined as Result);
        resolve({ isCancelled: true });
        return;
      }
      const step = runSlice(job, onProgress);
      if (step.done) {
        resolve({ isCancelled: false, value: step.value });
      } else {
        scheduleTask(advanceJob, reject);
      }
    }
    scheduleTask(advanceJob, reject);
  });

  return {
    outcome,
    cancel: () => {
      isCancelled = true;
    },
  };
}

/**
 * On a device `setTimeout(0)` waits for the next frame, which would leave most of each frame idle.
 * React's scheduler runs a task of low priority as soon as no event, timer or render is waiting.
 */
function scheduleTask(task: () => void, onError: (error: unknown) => void): void {
  scheduleCallback(LOW_PRIORITY, () => {
    try {
      task();
    } catch (error) {
      onError(error);
    }
  });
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
