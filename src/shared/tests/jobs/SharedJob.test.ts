import { completeJob, runInBatches, SharedJob } from '#shared/domain/job';

describe('SharedJob', () => {
  it('continues where an abandoned caller left off', () => {
    const processedItems = [];
    const job = new SharedJob(runInBatches(['a', 'b', 'c'], item => processedItems.push(item), 1));

    job.resume().next();
    completeJob(job.resume());

    expect(processedItems).toEqual(['a', 'b', 'c']);
  });

  it('throws its error to every caller', () => {
    const job = new SharedJob(runInBatches(['{'], text => JSON.parse(text)));

    expect(() => completeJob(job.resume())).toThrow(SyntaxError);
    expect(() => completeJob(job.resume())).toThrow(SyntaxError);
  });
});
