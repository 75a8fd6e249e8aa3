import {
  findMaximumBy,
  findMinimumBy,
  getMaximumBy,
  getMinimumBy,
  sumBy,
} from '#shared/domain/collections';

const NAMES = ['floor', 'wall', 'column', 'door', 'window'];
const getLength = name => name.length;

describe('extrema', () => {
  it('returns the first of the items with the lowest value', () => {
    expect(findMinimumBy(NAMES, getLength)).toBe('wall');
  });

  it('returns the first of the items with the highest value', () => {
    expect(findMaximumBy(NAMES, getLength)).toBe('column');
  });

  it.each([findMinimumBy, findMaximumBy])('%p returns undefined for no items', findItem => {
    expect(findItem([], getLength)).toBeUndefined();
  });

  it.each([getMinimumBy, getMaximumBy])('%p throws for no items', getItem => {
    expect(() => getItem([], getLength)).toThrow(RangeError);
  });
});

describe('sumBy', () => {
  it('adds the value of each item', () => {
    expect(sumBy(NAMES, getLength)).toBe(5 + 4 + 6 + 4 + 6);
  });
});
