import { startJob } from '#shared/application/jobs';

describe('startJob', () => {
  it('resolves to the value that the job returns', async () => {
    function* computeValue() {
      yield;
      return 7;
    }

    expect(await startJob(computeValue()).outcome).toEqual({ isCancelled: false, value: 7 });
  });

  it('runs the cleanup of a job that is cancelled between slices', async () => {
    const releaseResources = jest.fn();
    function* runForever() {
      try {
        for (;;) {
          yield 0;
        }
      } finally {
        releaseResources();
      }
    }

    const job = startJob(runForever(), { onProgress: () => job.cancel() });

    expect(await job.outcome).toEqual({ isCancelled: true });
    expect(releaseResources).toHaveBeenCalledTimes(1);
  });
});
