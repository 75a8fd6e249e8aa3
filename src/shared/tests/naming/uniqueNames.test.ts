import { createSequentialName, createUniqueName } from '#shared/domain/naming';

describe('createSequentialName', () => {
  it.each([
    ['9', '10'],
    ['Level 09', 'Level 10'],
    ['A', 'B'],
    ['H', 'J'],
    ['Z', 'AA'],
    ['Section AZ', 'Section BA'],
    ['ROOF', 'ROOF 2'],
  ])('continues %s with %s', (name, expectedName) => {
    expect(createSequentialName(name, [{ name }])).toBe(expectedName);
  });

  it('skips names that are in use', () => {
    expect(createSequentialName('1', [{ name: '1' }, { name: '2' }])).toBe('3');
  });
});

describe('createUniqueName', () => {
  it('replaces the copy number of a copy', () => {
    expect(createUniqueName('Plan (2)', [{ name: 'Plan' }, { name: 'Plan (2)' }])).toBe('Plan (3)');
  });
});
