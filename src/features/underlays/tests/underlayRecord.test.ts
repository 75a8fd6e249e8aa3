import { copyRecords, deleteRecords, setParameter, setPinned } from '#features/editor/application';
import { parseProjectFile, serializeProjectFile } from '#features/model/domain';
import {
  createReflection,
  createRotation,
  createScaling,
  createTranslation,
  roundLength,
} from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { findRefusalCode, moveRecords, transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addUnderlay, createRectanglePath } from '#test/builders/underlays';
import { classifyDrawingSize, findLikelyUnit, getUnderlayCorners } from '../domain';

const ORIGIN = { x: 0, y: 0 };
let editor;

beforeEach(() => {
  editor = createTestEditor();
});

const getDocument = () => editor.store.getState().document;

function addRectangle(minimum = [0, 0], maximum = [6000, 4000], options = {}) {
  return addUnderlay(editor, [{ paths: [createRectanglePath(minimum, maximum)] }], options);
}

/** Returns x and y of the drawing's bottom left corner, then of its top right corner. */
function getDiagonal(id) {
  const corners = getUnderlayCorners(editor.model.getRecord('imports', id));
  return [corners[0], corners[2]].flatMap(({ x, y }) => [x, y].map(roundLength));
}

describe('insertCadUnderlay', () => {
  it('keeps the coordinates of a drawing near its origin, in the chosen unit', () => {
    const id = addRectangle([1, 2], [7, 6], { mmPerUnit: 1000 });

    expect(getDiagonal(id)).toEqual([1000, 2000, 7000, 6000]);
  });

  it('centres a drawing in map coordinates on the origin, and keeps its offset', () => {
    const id = addRectangle([500_000, 5_400_000], [500_020, 5_400_010], { mmPerUnit: 1000 });

    expect(getDiagonal(id)).toEqual([-10_000, -5000, 10_000, 5000]);
    expect(editor.model.getRecord('imports', id).basePoint).toEqual({ x: 500_010, y: 5_400_005 });
  });

  it('lines up a second drawing in the same map coordinates', () => {
    addRectangle([500_000, 5_400_000], [500_020, 5_400_010], { mmPerUnit: 1000 });

    const id = addRectangle([500_000, 5_400_000], [500_008, 5_400_004], { mmPerUnit: 1000 });

    expect(getDiagonal(id)).toEqual([-10_000, -5000, -2000, -1000]);
  });

  it('refuses a unit that makes the drawing larger than 50 km', () => {
    expect(() => addRectangle([0, 0], [60_000, 10], { mmPerUnit: 1000 })).toThrow('60 km');
  });

  it('is read back from the project file unchanged', () => {
    addRectangle();

    const text = completeJob(serializeProjectFile({ document: getDocument(), revisionId: 'a' }));
    const { imports, chunks } = completeJob(parseProjectFile(text)).document;

    expect(imports.toJS()).toEqual(getDocument().imports.toJS());
    expect(chunks.toJS()).toEqual(getDocument().chunks.toJS());
  });
});

describe('an underlay', () => {
  it.each([
    ['moves', createTranslation({ x: 500, y: 0 }), [500, 0, 6500, 4000]],
    ['rotates', createRotation({ x: 6000, y: 0 }, Math.PI / 2), [6000, -6000, 2000, 0]],
    ['scales', createScaling({ x: 6000, y: 4000 }, 2), [-6000, -4000, 6000, 4000]],
  ])('%s', (_name, transform, expectedDiagonal) => {
    const id = addRectangle();

    commitCommand(editor, transformInPlan([id], transform));

    expect(getDiagonal(id)).toEqual(expectedDiagonal);
  });

  it('scales to a typed width', () => {
    const id = addRectangle();

    commitCommand(editor, setParameter([id], 'underlayWidth', 9000));

    expect(getDiagonal(id)).toEqual([0, 0, 9000, 6000]);
  });

  it('refuses to be mirrored', () => {
    const command = transformInPlan([addRectangle()], createReflection(ORIGIN, { x: 0, y: 1 }));

    expect(findRefusalCode(editor, command)).toBe('cannotMirror');
  });

  it.each([
    ['moved', id => moveRecords([id], [100, 0])],
    ['scaled about its origin', id => transformInPlan([id], createScaling(ORIGIN, 2))],
    ['deleted', id => deleteRecords([id])],
  ])('cannot be %s while it is pinned', (_name, createCommand) => {
    const id = addRectangle();
    commitCommand(editor, setPinned([id], true));

    expect(findRefusalCode(editor, createCommand(id))).toBe('recordPinned');
  });
});

describe('deleting an underlay', () => {
  it('deletes its chunks', () => {
    commitCommand(editor, deleteRecords([addRectangle()]));

    expect(getDocument().chunks.size).toBe(0);
  });

  it('is undone with its chunks', () => {
    const id = addRectangle();
    const { chunks } = getDocument();
    commitCommand(editor, deleteRecords([id]));

    editor.undo();

    expect(getDocument().chunks.toJS()).toEqual(chunks.toJS());
  });

  it('keeps the chunks that a copy shares', () => {
    const id = addRectangle();
    commitCommand(editor, copyRecords([id], { plan: createTranslation(ORIGIN), offsetZ: 0 }));

    commitCommand(editor, deleteRecords([id]));

    expect(getDocument().chunks.size).toBe(1);
  });

  it('follows from deleting its level', () => {
    addRectangle([0, 0], [6000, 4000], { levelId: 'level-2' });

    commitCommand(editor, deleteRecords(['level-2']));

    expect([getDocument().imports.size, getDocument().chunks.size]).toEqual([0, 0]);
  });
});

describe('the unit of a drawing', () => {
  const createExtents = side => ({ minX: 0, minY: 0, maxX: side, maxY: side / 2 });

  it.each([
    [18, 1, 'tooSmall'],
    [18_000, 1, 'plausible'],
    [18_000, 25.4, 'tooLarge'],
  ])('makes a side of %d units of %d mm %s', (side, mmPerUnit, expectedClass) => {
    expect(classifyDrawingSize(createExtents(side), mmPerUnit)).toBe(expectedClass);
  });

  it.each([
    [18, 'mm', 'metres'],
    [1800, 'mm', 'centimetres'],
    [5000, 'mm', 'millimetres'],
    [18_000, 'mm', 'millimetres'],
    [1800, 'ft-in', 'inches'],
    [60, 'ft-in', 'feet'],
    [0.5, 'mm', undefined],
  ])('with a side of %d in a project in %s is probably %s', (side, units, expectedName) => {
    expect(findLikelyUnit(createExtents(side), [], units)?.name).toBe(expectedName);
  });

  it('is the one that gives its door swings the width of doors', () => {
    expect(findLikelyUnit(createExtents(1800), [30, 32, 36], 'mm').name).toBe('inches');
  });
});
