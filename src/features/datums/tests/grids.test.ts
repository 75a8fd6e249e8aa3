import { appendGrid, createGrid, createReferencePlane } from '#features/datums/application';
import { listGrids } from '#features/datums/domain';
import {
  createLinearArray,
  offsetRecord,
  setParameter,
  setPinned,
  splitRecord,
} from '#features/editor/application';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';

function addGrid(editor, [startX, startY], [endX, endY]) {
  return commitCommand(
    editor,
    createGrid({ start: { x: startX, y: startY }, end: { x: endX, y: endY } }),
  );
}

function listGridNames(editor) {
  return listGrids(editor.model).map(grid => grid.name);
}

describe('grids', () => {
  it('continues letters for vertical grids and numbers for horizontal ones', () => {
    const editor = createTestEditor();

    addGrid(editor, [0, 0], [0, 9000]);
    addGrid(editor, [0, 0], [9000, 0]);
    addGrid(editor, [4000, 9000], [4000, 0]);
    addGrid(editor, [0, 4000], [9000, 4000]);

    expect(listGridNames(editor)).toEqual(['A', 'B', '1', '2']);
  });

  it('takes letters for horizontal grids if the vertical ones were given numbers', () => {
    const editor = createTestEditor();
    commitCommand(editor, setParameter([addGrid(editor, [0, 0], [0, 9000])], 'name', '1'));

    addGrid(editor, [0, 0], [9000, 0]);

    expect(listGridNames(editor)).toEqual(['1', 'A']);
  });

  it('names each grid of an array', () => {
    const editor = createTestEditor();
    const ids = [addGrid(editor, [0, 0], [0, 9000])];

    commitCommand(editor, createLinearArray({ ids, count: 3, step: { x: 6000, y: 0, z: 0 } }));

    expect(listGridNames(editor)).toEqual(['A', 'B', 'C']);
  });

  it('names the second part of a split grid', () => {
    const editor = createTestEditor();
    const id = addGrid(editor, [0, 0], [0, 9000]);

    commitCommand(editor, splitRecord({ id, point: { x: 0, y: 4000 } }));

    expect(listGridNames(editor)).toEqual(['A', 'B']);
  });

  it('appends a grid by repeating the last bay in its direction', () => {
    const editor = createTestEditor();
    addGrid(editor, [0, 9000], [9000, 9000]);
    addGrid(editor, [0, 5400], [9000, 5400]);

    const id = commitCommand(editor, appendGrid({ isVertical: false }));

    expect(editor.model.getRecord('grids', id).start).toEqual({ x: 0, y: 1800 });
  });

  it('moves a vertical grid to a typed x position', () => {
    const editor = createTestEditor();
    const id = addGrid(editor, [1000, 0], [1000, 9000]);

    commitCommand(editor, setParameter([id], 'position', -2500));

    expect(editor.model.getRecord('grids', id).end).toEqual({ x: -2500, y: 9000 });
  });

  it('refuses to move a pinned grid', () => {
    const editor = createTestEditor();
    const id = addGrid(editor, [0, 0], [0, 9000]);
    commitCommand(editor, setPinned([id], true));

    expect(editor.runTransaction(setParameter([id], 'position', 1)).error.code).toBe(
      'recordPinned',
    );
  });

  it('refuses a grid without length', () => {
    expect(() => addGrid(createTestEditor(), [0, 0], [0, 0])).toThrow(
      'must be at least 10, received 0',
    );
  });
});

describe('reference planes', () => {
  it('offsets a named plane to an unnamed copy', () => {
    const editor = createTestEditor();
    const id = commitCommand(
      editor,
      createReferencePlane({ start: { x: 0, y: 0 }, end: { x: 5000, y: 0 } }),
    );
    commitCommand(editor, setParameter([id], 'name', 'Ridge'));

    const copyId = commitCommand(
      editor,
      offsetRecord({ id, point: { x: 0, y: 1 }, distance: 600, isCopy: true }),
    );

    expect(editor.model.getRecord('referencePlanes', copyId)).toMatchObject({
      name: '',
      start: { x: 0, y: 600, z: 0 },
    });
  });
});
