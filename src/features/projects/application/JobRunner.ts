import { startJob, type JobOptions, type JobOutcome } from '#shared/application/jobs';
import type { ConversionOptions } from '#shared/application/ports';
import { completeJob, type Job } from '#shared/domain/job';

export class JobCancelledError extends Error {}

/** Runs the jobs of one use case, one at a time, under the control of its caller. */
export class JobRunner {
  private mode: 'sliced' | 'uninterrupted' | 'cancelled' = 'sliced';
  private stopSlices?: () => void;
  private readonly abortController = new AbortController();

  constructor(private readonly options: JobOptions = {}) {}

  /** Rejects with a `JobCancelledError` after `cancel`. */
  async run<Result>(job: Job<Result>): Promise<Result> {
    if (this.mode === 'sliced') {
      const outcome = await this.runSlices(job);
      if (!outcome.isCancelled) {
        return outcome.value;
      }
    }
    if (this.mode === 'cancelled') {
      throw new JobCancelledError('the job runner was cancelled');
    }
    return completeJob(job);
  }

  /** Lets a conversion be cancelled with the jobs, and report progress from 0 to `endProgress`. */
  getConversionOptions(endProgress: number): ConversionOptions {
    return {
      signal: this.abortController.signal,
      onProgress: progress => this.options.onProgress?.(progress * endProgress),
    };
  }

  cancel(): void {
    this.mode = 'cancelled';
    this.abortController.abort();
    this.stopSlices?.();
  }

  /** Completes the current job and all later ones without waiting for a timer. */
  disableSlicing(): void {
    this.mode = 'uninterrupted';
    this.stopSlices?.();
  }

  private runSlices<Result>(job: Job<Result>): Promise<JobOutcome<Result>> {
    return new Promise((resolve, reject) => {
      const runningJob = startJob(job, this.options);
      runningJob.outcome.then(resolve, reject);
      this.stopSlices = () => {
        runningJob.cancel();
        resolve({ isCancelled: true });
      };
    });
  }
}
