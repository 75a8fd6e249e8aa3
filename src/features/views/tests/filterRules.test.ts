import { deleteRecords } from '#features/editor/application';
import { commitCommand } from '#test/builders/createTestEditor';
import { openVersion1Project } from '#test/builders/releasedFiles';
import { isRuleSatisfied, listFilterFields } from '../domain';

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

it('lists the filter fields of roofs if the only roof is an extrusion', () => {
  const editor = openVersion1Project();
  const roof = editor.model.listRecords('elements').find(({ shape }) => shape === 'footprint');
  commitCommand(editor, deleteRecords([roof.id]));

  const fields = listFilterFields(editor.model, ['roof'], key => key);

  expect(fields).toContainEqual(expect.objectContaining({ key: 'roofForm', choices: [] }));
});
