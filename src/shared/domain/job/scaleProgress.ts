import type { Job } from './Job';

/** Runs `job` as the part of a larger job that lies between the progress values `start` and `end`. */
export function* scaleProgress<Result>(job: Job<Result>, start: number, end: number): Job<Result> {
  let step = job.next();
  while (!step.done) {
    yield typeof step.value === 'number' ? start + step.value * (end - start) : undefined;
    step = job.next();
  }
  return step.value;
}
