import { createTestEditor } from '#test/builders/createTestEditor';
import { createContinuousEdit, setParameter } from '../application';

describe('createContinuousEdit', () => {
  it.each([
    ['continues its undo step after an edit that is not undoable', false, 3000],
    ['starts a new undo step after an undoable edit', true, 3100],
  ])('%s', (_name, isUndoable, expectedElevation) => {
    const editor = createTestEditor();
    const runEdit = createContinuousEdit(editor);
    runEdit(setParameter(['level-2'], 'elevation', 3100));
    editor.runTransaction(setParameter(['level-1'], 'elevation', -450), { isUndoable });
    runEdit(setParameter(['level-2'], 'elevation', 3200));

    editor.undo();

    expect(editor.model.getRecord('levels', 'level-2').elevation).toBe(expectedElevation);
  });
});
