import { deleteRecords } from '#features/editor/application';
import { createRoomEditor, putRoom, setLevelElevation } from './createRoomEditor';

const getRoomX = editor => editor.model.findRecord('elements', 'a')?.point.x;

describe('runTransaction', () => {
  it('rounds lengths to 0.001 mm', () => {
    const editor = createRoomEditor();

    editor.runTransaction(putRoom('a', 0.1 + 0.2));

    expect(getRoomX(editor)).toBe(0.3);
  });

  it('commits nothing if one edit is refused', () => {
    const editor = createRoomEditor();

    const result = editor.runTransaction(transaction => {
      putRoom('a', 1)(transaction);
      putRoom('b', -1)(transaction);
    });

    expect(result.error.code).toBe('negativeX');
    expect(editor.model.listRecords('elements')).toEqual([]);
  });

  it.each([NaN, Infinity, 2e9])('refuses the length %d', x => {
    expect(createRoomEditor().runTransaction(putRoom('a', x)).error.code).toBe('valueOutOfRange');
  });

  it('refuses to delete a record that another refers to', () => {
    const result = createRoomEditor().runTransaction(deleteRecords(['wool']));

    expect(result.error).toMatchObject({ code: 'recordInUse', parameters: { count: 1 } });
  });

  it('removes deleted records from the selection', () => {
    const editor = createRoomEditor();
    editor.runTransaction(putRoom('a', 1));
    editor.setSelection(['a']);

    editor.runTransaction(deleteRecords(['a']));

    expect(editor.store.getState().selectedIds).toEqual([]);
  });

  it.each([
    ['a move', putRoom('a', 2, { pinned: true })],
    ['a deletion', deleteRecords(['a'])],
    ['a move of its level', setLevelElevation(500)],
  ])('protects a pinned element from %s', (_description, command) => {
    const editor = createRoomEditor();
    editor.runTransaction(putRoom('a', 1, { pinned: true }));

    expect(editor.runTransaction(command).error.code).toBe('recordPinned');
  });
});

describe('history', () => {
  it('keeps the last 200 steps', () => {
    const editor = createRoomEditor();
    for (let x = 1; x <= 205; x++) {
      editor.runTransaction(putRoom('a', x));
    }

    while (editor.store.getState().canUndo) {
      editor.undo();
    }

    expect(getRoomX(editor)).toBe(5);
  });

  it('reapplies an undone step', () => {
    const editor = createRoomEditor();
    editor.runTransaction(putRoom('a', 1));
    editor.undo();

    editor.redo();

    expect(getRoomX(editor)).toBe(1);
  });

  it('undoes an extended step as a whole', () => {
    const editor = createRoomEditor();
    editor.runTransaction(putRoom('a', 1));
    editor.runTransaction(putRoom('a', 2), { shouldExtendLastStep: true });

    editor.undo();

    expect(getRoomX(editor)).toBeUndefined();
  });

  it('adds no step for an edit that changes nothing', () => {
    const editor = createRoomEditor();

    editor.runTransaction(setLevelElevation(0.0001));

    expect(editor.store.getState().canUndo).toBe(false);
  });
});
