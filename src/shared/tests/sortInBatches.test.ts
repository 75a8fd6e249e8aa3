import fc from 'fast-check';
import { completeJob, sortInBatches } from '#shared/domain/job';

describe('sortInBatches', () => {
  it('gives the order of a stable sort', () => {
    const compareLastDigits = (a, b) => (a % 10) - (b % 10);

    fc.assert(
      fc.property(fc.array(fc.nat(), { maxLength: 900, size: 'max' }), items => {
        expect(completeJob(sortInBatches(items, compareLastDigits))).toEqual(
          [...items].sort(compareLastDigits),
        );
      }),
    );
  });
});
