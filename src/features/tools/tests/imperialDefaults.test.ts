import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';

describe('a tool in a project in feet and inches', () => {
  it.each([
    ['WO', 'width'],
    ['WO', 'height'],
    ['DO', 'width'],
    ['DO', 'overhang'],
    ['CE', 'heightOffset'],
  ])('starts %s with a %s of whole inches', (shortcut, fieldName) => {
    const editor = createTestEditor();
    commitCommand(editor, ({ model, putRecord }) =>
      putRecord('project', { ...model.getProject(), units: 'ft-in' }),
    );

    const { draft } = createTestDriver({ editor, shortcut, units: 'ft-in' }).getState();

    const inches = draft[fieldName] / 25.4;
    expect(inches).toBeCloseTo(Math.round(inches), 4);
  });
});
