import { setParameter } from '#features/editor/application';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addPropertyLine } from '#test/builders/elements';
import { buildPlanSymbol } from '../buildPlanSymbol';

describe('a property line', () => {
  it.each([
    ['length', 10000, { x: 9000, y: 6000 }],
    ['angle', 90, { x: 1000, y: 5000 }],
  ])('keeps its start when its %s is edited', (key, value, expectedEnd) => {
    const editor = createTestEditor();
    const id = addPropertyLine(editor, [1000, 0], [5000, 3000]);

    commitCommand(editor, setParameter([id], key, value));

    expect(editor.model.getRecord('elements', id).baseLine).toEqual([
      { x: 1000, y: 0 },
      expectedEnd,
    ]);
  });

  it('is labelled with its length and its angle', () => {
    const editor = createTestEditor();

    const [, ...labels] = buildPlanSymbol(editor, addPropertyLine(editor, [0, 0], [4000, 3000]));

    expect(labels.map(label => label.text)).toEqual(['5000', `36° 52' 12"`]);
  });

  it('has upright labels when it runs to the left', () => {
    const editor = createTestEditor();

    const [, label] = buildPlanSymbol(editor, addPropertyLine(editor, [4000, 0], [0, 0]));

    expect(label.rotation).toBe(0);
  });

  it('is refused when it is shorter than 10 mm', () => {
    expect(() => addPropertyLine(createTestEditor(), [0, 0], [5, 0])).toThrow(
      expect.objectContaining({ code: 'lineTooShort' }),
    );
  });
});
