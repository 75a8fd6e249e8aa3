import { isRuleSatisfied } from '../domain';

describe('isRuleSatisfied', () => {
  it.each([
    ['text', 'Küche', 'contains', 'KUCH', true],
    ['text', 'EI 30', 'equals', 'EI', false],
    ['text', ' ', 'isEmpty', '', true],
    ['area', 20_004_000, 'equals', 20e6, true],
    ['area', null, 'lessThan', 20e6, false],
    ['length', 900.001, 'greaterThan', 900, false],
    ['length', -50, 'lessThan', 0, true],
    ['choice', 'aB', 'equals', 'Ab', false],
    ['boolean', false, 'equals', false, true],
  ])('evaluates the %s %p %s %p as %p', (kind, value, op, ruleValue, expected) => {
    expect(isRuleSatisfied({ param: 'key', op, value: ruleValue }, kind, value)).toBe(expected);
  });
});
