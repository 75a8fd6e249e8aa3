import { BoundedCache } from '#shared/domain/collections';

function listCreatedKeys(keys) {
  const cache = new BoundedCache(2);
  const createdKeys = [];
  keys.forEach(key => cache.getValue(key, () => ({ index: createdKeys.push(key) })));
  return createdKeys;
}

describe('BoundedCache', () => {
  it('creates each value once while it has room', () => {
    expect(listCreatedKeys(['a', 'b', 'a', 'b'])).toEqual(['a', 'b']);
  });

  it('discards the oldest value when it is full', () => {
    expect(listCreatedKeys(['a', 'b', 'c', 'b', 'a'])).toEqual(['a', 'b', 'c', 'a']);
  });
});
