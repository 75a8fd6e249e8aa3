import { useEffect, useEffectEvent, useState } from 'react';
import { startJob, type JobOptions } from '#shared/application/jobs';
import type { Job } from '#shared/domain/job';
import { useErrorToast } from '../overlays';

interface JobResultOptions extends JobOptions {
  /** The job also runs again when this changes, such as the document behind a model. */
  readonly version?: unknown;
}

/**
 * Runs a job in time slices whenever `createJob` changes, and shows its error. The result is
 * undefined until the first job ends, and then stays until the next one does.
 */
export function useJobResult<Result>(
  createJob: (() => Job<Result>) | undefined,
  { version, onProgress }: JobResultOptions = {},
): Result | undefined {
  const showError = useEffectEvent(useErrorToast());
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    const job = createJob && startJob(createJob(), { onProgress });
    job?.outcome
      .then(outcome => !outcome.isCancelled && setResult(outcome.value))
      .catch(error => showError(error));
    return job?.cancel;
  }, [createJob, version, onProgress]);

  return result;
}
