/**
 * Work that can take longer than a frame. It yields between steps of a few ms, optionally with its
 * progress from 0 to 1. Keep hot loops in plain functions: Hermes runs generator bodies slowly.
 */
export type Job<Result> = Generator<number | void, Result, void>;

/** Runs `job` to its end without interruption. */
export function completeJob<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) {
    step = job.next();
  }
  return step.value;
}
