import fc from 'fast-check';
import { deleteRecords } from '#features/editor/application';
import { createColdModel } from '#test/builders/createTestEditor';
import { createRoomEditor, putRoom, setLevelElevation } from './createRoomEditor';

const SEARCH_BOUNDS = { minX: 0, minY: -1, minZ: -1, maxX: 100, maxY: 1, maxZ: 1 };

const listNearRooms = model => model.searchElements(SEARCH_BOUNDS);
const summarizeModel = model => [model.derive(listNearRooms, ''), model.listDependents('level-1')];

describe('createTemporaryReader', () => {
  it('finds the elements of its model', () => {
    const editor = createRoomEditor();
    editor.runTransaction(putRoom('a', 50));

    const rooms = editor.model.createTemporaryReader().derive(listNearRooms, '');

    expect(rooms).toMatchObject([{ id: 'a' }]);
  });

  it("adds nothing to its model's cache", () => {
    const { model } = createRoomEditor();
    const derivation = jest.fn();

    model.createTemporaryReader().derive(derivation, '');
    model.derive(derivation, '');

    expect(derivation).toHaveBeenCalledTimes(2);
  });
});

describe('derive', () => {
  it('keeps a value when an edit is outside the bounds that it searched', () => {
    const editor = createRoomEditor();
    const rooms = editor.model.derive(listNearRooms, '');

    editor.runTransaction(putRoom('a', 500));

    expect(editor.model.derive(listNearRooms, '')).toBe(rooms);
  });

  it('keeps a value across a preview that changes it', () => {
    const editor = createRoomEditor();
    const rooms = editor.model.derive(listNearRooms, '');

    const preview = editor.previewTransaction(putRoom('a', 50), ({ model }) =>
      model.derive(listNearRooms, ''),
    );

    expect(preview.value).toHaveLength(1);
    expect(editor.model.derive(listNearRooms, '')).toBe(rooms);
  });

  it('measures elements again after one of them moves', () => {
    const editor = createRoomEditor();
    editor.runTransaction(putRoom('a', 50));
    const measureRoom = model => model.measureElements([model.getRecord('elements', 'a')]);
    editor.model.derive(measureRoom, '');

    editor.runTransaction(setLevelElevation(400));

    expect(editor.model.derive(measureRoom, '')).toMatchObject({ minX: 50, minZ: 400 });
  });

  it('reports the invalidated keys to subscribers', () => {
    const editor = createRoomEditor();
    editor.model.derive(listNearRooms, 'key');
    const listener = jest.fn();
    editor.model.subscribe(change => listener(change.getInvalidatedKeys(listNearRooms)));

    editor.runTransaction(putRoom('a', 50));

    expect(listener.mock.calls).toEqual([[['key']]]);
  });

  it('passes the discarded value to the next computation', () => {
    const editor = createRoomEditor();
    const derivation = jest.fn(listNearRooms);
    const rooms = editor.model.derive(derivation, '');
    editor.runTransaction(putRoom('a', 50));

    editor.model.derive(derivation, '');

    expect(derivation.mock.lastCall[2]).toBe(rooms);
  });

  it('frees a discarded value that is not computed again before the next commit', () => {
    const editor = createRoomEditor();
    const derivation = jest.fn(listNearRooms);
    editor.model.derive(derivation, '');
    editor.runTransaction(putRoom('a', 50));
    editor.runTransaction(putRoom('b', 500));

    editor.model.derive(derivation, '');

    expect(derivation.mock.lastCall[2]).toBeUndefined();
  });

  it('equals a cold computation after any sequence of edits, refusals, previews and undos', () => {
    const id = fc.constantFrom('a', 'b', 'c');
    const command = fc.oneof(
      fc.tuple(id, fc.integer({ min: -50, max: 200 })).map(([roomId, x]) => putRoom(roomId, x)),
      id.map(roomId => deleteRecords([roomId])),
      fc.constantFrom(0, 9000).map(setLevelElevation),
    );
    const action = fc.oneof(
      command.map(edit => editor => editor.runTransaction(edit)),
      command.map(
        edit => editor =>
          editor.previewTransaction(edit, ({ model }) => model.derive(summarizeModel, '')),
      ),
      fc.constantFrom(
        editor => editor.undo(),
        editor => editor.redo(),
      ),
    );

    fc.assert(
      fc.property(fc.array(action, { minLength: 30 }), actions => {
        const editor = createRoomEditor();
        for (const runAction of actions) {
          runAction(editor);

          expect(editor.model.derive(summarizeModel, '')).toEqual(
            summarizeModel(createColdModel(editor)),
          );
        }
      }),
    );
  });
});
