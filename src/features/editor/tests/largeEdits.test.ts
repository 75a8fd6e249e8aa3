import {
  createEditor,
  createLinearArray,
  deleteRecords,
  findDeletionRefusal,
  setParameter,
  setPinned,
} from '#features/editor/application';
import { getElementGeometry } from '#features/elements/domain';
import { extrudeBounds, INFINITE_BOUNDS } from '#shared/domain/geometry';
import { commitCommand, createColdModel } from '#test/builders/createTestEditor';
import { addWall, createEditorWithWall } from '#test/builders/walls';
import { installFakeTimers } from '#test/fakes/installFakeTimers';

const WORLD_BOUNDS = extrudeBounds(INFINITE_BOUNDS, -Infinity, Infinity);
const ARRAY_COUNT = 260;

/** Three walls in a U, and a command whose 518 copies continue its two legs. */
function createEditorWithArray() {
  const source = createEditorWithWall();
  const wallIds = [0, 5000].map(x => addWall(source.editor, [x, 0], [x, 2000]));
  let idCount = 0;
  const editor = createEditor(createColdModel(source.editor), () => `copy-${++idCount}`, {
    shouldSliceLargeEdits: true,
  });
  const step = { x: 0, y: 2000, z: 0 };
  const arrayCommand = createLinearArray({ ids: wallIds, count: ARRAY_COUNT, step });
  return { editor, wallIds, arrayCommand };
}

function listIndexedIds(model) {
  return model.searchElementIds(WORLD_BOUNDS);
}

function countWalls({ model }) {
  return model.derive(listIndexedIds, '').length;
}

/** Stops after the array's records are written, and before they are validated. */
async function advanceToMiddle({ largeEdits }) {
  while (largeEdits.store.getState().progress < 0.5) {
    await jest.advanceTimersToNextTimerAsync();
  }
}

beforeEach(() => {
  installFakeTimers();
  // A slice ends by the clock, which fake timers stop.
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => ++time);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('startTransaction', () => {
  it('commits a small edit before it returns', () => {
    const { editor, wallIds } = createEditorWithArray();

    editor.startTransaction(deleteRecords(wallIds));

    expect(countWalls(editor)).toBe(1);
  });

  it('commits an edit of a material at once, however many walls use it', () => {
    const { editor, wallIds, arrayCommand } = createEditorWithArray();
    commitCommand(editor, arrayCommand);
    const geometry = getElementGeometry(editor.model, wallIds[0]);
    const material = editor.model.getRecord('materials', geometry.solids[0].materialId);

    editor.startTransaction(({ putRecord }) =>
      putRecord('materials', { ...material, name: 'Adobe' }),
    );

    expect(editor.model.getRecord('materials', material.id).name).toBe('Adobe');
  });

  it('shows no part of a large edit while it runs', async () => {
    const { editor, arrayCommand } = createEditorWithArray();

    editor.startTransaction(arrayCommand);
    await advanceToMiddle(editor);

    expect([editor.largeEdits.isRunning, countWalls(editor)]).toEqual([true, 3]);
  });

  it('updates the cached searches when a large edit ends', async () => {
    const { editor, arrayCommand } = createEditorWithArray();
    countWalls(editor);

    editor.startTransaction(arrayCommand);
    await jest.runAllTimersAsync();

    expect(countWalls(editor)).toBe(1 + 2 * ARRAY_COUNT);
  });

  it('updates the cached geometry when a large edit ends', async () => {
    const { editor, wallIds, arrayCommand } = createEditorWithArray();
    commitCommand(editor, arrayCommand);
    const { levelId } = editor.model.getRecord('elements', wallIds[0]);
    getElementGeometry(editor.model, wallIds[0]);

    editor.startTransaction(setParameter([levelId], 'elevation', 400));
    await jest.runAllTimersAsync();

    expect(getElementGeometry(editor.model, wallIds[0]).bounds.minZ).toBe(400);
  });

  it('passes the value of a large edit to onCommit', async () => {
    const { editor, arrayCommand } = createEditorWithArray();
    const onCommit = jest.fn();

    editor.startTransaction(arrayCommand, { onCommit });
    await jest.runAllTimersAsync();

    expect(onCommit.mock.calls.map(([ids]) => ids.length)).toEqual([2 * (ARRAY_COUNT - 1)]);
  });

  it('leaves the editor as it was when a large edit is cancelled', async () => {
    const { editor, arrayCommand } = createEditorWithArray();
    const initialState = editor.store.getState();
    editor.startTransaction(arrayCommand);
    await advanceToMiddle(editor);

    editor.largeEdits.cancelEdits();
    await jest.runAllTimersAsync();

    expect(editor.store.getState()).toBe(initialState);
  });

  it('reports the refusal of a large edit, and commits none of it', async () => {
    const { editor, wallIds, arrayCommand } = createEditorWithArray();
    commitCommand(editor, arrayCommand);
    commitCommand(editor, setPinned(wallIds, true));

    editor.startTransaction(deleteRecords(listIndexedIds(editor.model)));
    await jest.runAllTimersAsync();

    expect(editor.largeEdits.store.getState()).toMatchObject({ error: { code: 'recordPinned' } });
    expect(countWalls(editor)).toBe(1 + 2 * ARRAY_COUNT);
  });

  it('keeps a transaction that is committed during a large edit', async () => {
    const { editor, arrayCommand } = createEditorWithArray();
    editor.startTransaction(arrayCommand);
    await advanceToMiddle(editor);

    addWall(editor, [-9000, 0], [-5000, 0]);
    await jest.runAllTimersAsync();

    expect(countWalls(editor)).toBe(2 + 2 * ARRAY_COUNT);
  });

  it('runs an edit that starts during a large edit after it', async () => {
    const { editor, wallIds, arrayCommand } = createEditorWithArray();

    editor.startTransaction(arrayCommand);
    editor.startTransaction(deleteRecords(wallIds));
    await jest.runAllTimersAsync();

    expect(countWalls(editor)).toBe(1 + 2 * (ARRAY_COUNT - 1));
  });
});

describe('findDeletionRefusal', () => {
  it('returns the refusal of a small deletion', () => {
    const { editor, wallIds } = createEditorWithArray();
    commitCommand(editor, setPinned(wallIds, true));

    expect(findDeletionRefusal(editor, wallIds)).toMatchObject({ code: 'recordPinned' });
  });

  it('does not preview a large deletion', () => {
    const { editor, wallIds, arrayCommand } = createEditorWithArray();
    commitCommand(editor, arrayCommand);
    commitCommand(editor, setPinned(wallIds, true));

    expect(findDeletionRefusal(editor, listIndexedIds(editor.model))).toBeUndefined();
  });
});

describe('undo of a large edit', () => {
  it('reverts the whole step', async () => {
    const { editor, arrayCommand } = createEditorWithArray();
    commitCommand(editor, arrayCommand);

    editor.undo();
    await jest.runAllTimersAsync();

    expect([countWalls(editor), editor.store.getState().canRedo]).toEqual([3, true]);
  });

  it('keeps the step when it is cancelled', async () => {
    const { editor, arrayCommand } = createEditorWithArray();
    commitCommand(editor, arrayCommand);
    editor.undo();
    await advanceToMiddle(editor);

    editor.largeEdits.cancelEdits();
    editor.undo();
    await jest.runAllTimersAsync();

    expect(countWalls(editor)).toBe(3);
  });
});
