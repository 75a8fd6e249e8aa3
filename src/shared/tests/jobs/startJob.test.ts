import { startJob } from '#shared/application/jobs';

describe('startJob', () => {
  it('resolves to the value that the job returns', async () => {
    function* computeValue() {
      yield;
      return 7;
    }

    expect(await startJob(computeValue()).outcome).toEqual({ isCancelled: false, value: 7 });
  });

  it('rejects with the error that the job throws', async () => {
    function* throwError() {
      yield;
      throw new RangeError('step 2 failed');
    }

    await expect(startJob(throwError()).outcome).rejects.toThrow('step 2 failed');
  });

  it('does not wait for a timer', async () => {
    function* runOneStep() {
      yield;
    }
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await startJob(runOneStep()).outcome;

    expect(setTimeoutSpy).not.toHaveBeenCalled();
  });

  it('runs the cleanup of a job that is cancelled between slices', async () => {
    const releaseResources = jest.fn();
    function* runInfiniteJob() {
      try {
        for (;;) {
          yield 0;
        }
      } finally {
        releaseResources();
      }
    }

    const job = startJob(runInfiniteJob(), { onProgress: () => job.cancel() });

    expect(await job.outcome).toEqual({ isCancelled: true });
    expect(releaseResources).toHaveBeenCalledTimes(1);
  });
});
