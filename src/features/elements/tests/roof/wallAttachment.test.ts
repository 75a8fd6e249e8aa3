import { deleteRecords, setParameter } from '#features/editor/application';
import { getElementGeometry } from '#features/elements/domain';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import {
  addSlab,
  addWindow,
  createLoop,
  createRectangleLoop,
  getParameterValue,
} from '#test/builders/elements';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { addRoof } from '#test/builders/roofs';
import { addWall, createEditorWithWall, getVolumeM3 } from '#test/builders/walls';

/** The underside of the roof is at 2500 at both ends of the wall, which is 6000 long. */
function createGable(roofMinY = -100) {
  const { editor, wallId } = createEditorWithWall({ length: 6000, height: 2500 });
  const boundary = [createRectangleLoop([0, roofMinY], [6000, 9000])];
  return {
    editor,
    model: editor.model,
    wallId,
    roofId: addRoof(editor, boundary, { form: 'gable' }),
  };
}

function getTop(model, wallId) {
  return getElementGeometry(model, wallId).bounds.maxZ;
}

describe('a gable wall', () => {
  it('reaches the ridge', () => {
    const { model, wallId } = createGable();

    expect(getTop(model, wallId)).toBeCloseTo(4232.05, 2);
  });

  it('includes its triangle in its area and volume', () => {
    const { model, wallId } = createGable();

    expect(getParameterValue(model, wallId, 'area') / 1e6).toBeCloseTo(20.196, 3);
    expect(getParameterValue(model, wallId, 'volume') / 1e9).toBeCloseTo(4.039, 3);
  });

  it('rises in its whole thickness if the roof ends on its centre line', () => {
    const { model, wallId } = createGable(0);

    expect(getVolumeM3(model, [wallId])).toBeCloseTo(4.039, 3);
  });

  it('follows a change of the slope', () => {
    const { editor, model, wallId, roofId } = createGable();
    getElementGeometry(model, wallId);

    commitCommand(editor, setParameter([roofId], 'roofSlope', 45));

    expect(getTop(model, wallId)).toBeCloseTo(5500);
  });

  it('takes a window above the eaves', () => {
    const { editor, model, wallId } = createGable();

    addWindow(editor, wallId, 3000, { sillHeight: 2600 });

    expect(getVolumeM3(model, [wallId])).toBeCloseTo(4.039 - 1.2 * 1.2 * 0.2, 3);
  });

  it('refuses a window whose corner is above the slope', () => {
    const { editor, wallId } = createGable();

    expect(() => addWindow(editor, wallId, 2000, { sillHeight: 2600 })).toThrow(
      expect.objectContaining({ code: 'openingDoesNotFit' }),
    );
  });

  it('returns to its own height when the roof is deleted', () => {
    const { editor, model, wallId, roofId } = createGable();

    commitCommand(editor, deleteRecords([roofId]));

    expect(getTop(model, wallId)).toBe(2500);
  });

  it('stays as high as its window when the roof is deleted', () => {
    const { editor, model, wallId, roofId } = createGable();
    addWindow(editor, wallId, 3000, { sillHeight: 2600 });

    commitCommand(editor, deleteRecords([roofId]));

    expect(getTop(model, wallId)).toBe(3800);
  });
});

describe('a wall under a new roof', () => {
  it('follows a valley', () => {
    const editor = createTestEditor();
    const wallId = addWall(editor, [0, 5000], [8000, 5000], { height: 2500 });
    const loop = createLoop([
      [0, 0],
      [10_000, 0],
      [10_000, 6000],
      [4000, 6000],
      [4000, 10_000],
      [0, 10_000],
    ]);

    addRoof(editor, [loop], { slope: 45 });

    // The rise is 0, 2, 1 and 1 m at x of 0, 2, 3 and 8 m.
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo((8 * 2.5 + 2 + 1.5 + 5) * 0.2, 3);
    expect(
      getElementGeometry(editor.model, wallId).solids.every(({ solid }) => isClosedSolid(solid)),
    ).toBe(true);
  });

  it('stays unattached if another wall stands on it', () => {
    const { editor, wallId } = createEditorWithWall({ length: 6000 });
    addWall(editor, [0, 0], [6000, 0], { levelId: 'level-2', height: 800 });

    addRoof(editor, [createRectangleLoop([0, -100], [6000, 9000])], { heightOffset: 3800 });

    expect(getTop(editor.model, wallId)).toBe(3000);
  });
});

describe('the top parameter of a wall', () => {
  it('attaches the wall to the underside of the floor above', () => {
    const { editor, wallId } = createEditorWithWall();
    addSlab(editor, [createRectangleLoop([-500, -500], [6000, 4000])], { levelId: 'level-2' });

    commitCommand(editor, setParameter([wallId], 'topConstraint', 'attached'));

    expect(getTop(editor.model, wallId)).toBe(2800);
  });

  it('detaches the wall when a level is chosen', () => {
    const { editor, model, wallId } = createGable();

    commitCommand(editor, setParameter([wallId], 'topConstraint', 'level-2'));

    expect(getTop(model, wallId)).toBe(3000);
  });

  it('refuses to attach under the open sky', () => {
    const { editor, wallId } = createEditorWithWall();

    const result = editor.runTransaction(setParameter([wallId], 'topConstraint', 'attached'));

    expect(result).toMatchObject({ error: { code: 'nothingAboveWall' } });
  });
});
