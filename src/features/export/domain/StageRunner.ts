import { scaleProgress, type Job } from '#shared/domain/job';

/** Runs one stage of an export. It rejects if the export is cancelled. */
export type StageRunner = <Result>(job: Job<Result>) => Promise<Result>;

/** Returns a runner whose jobs report progress between `start` and `end`. */
export function scaleRunner(runJob: StageRunner, start: number, end: number): StageRunner {
  return job => runJob(scaleProgress(job, start, end));
}
