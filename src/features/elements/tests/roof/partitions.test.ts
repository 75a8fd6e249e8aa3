import { setParameter } from '#features/editor/application';
import { toggleTopAttachment } from '#features/elements/application';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addWindow, createRectangleLoop, getParameterValue } from '#test/builders/elements';
import { addRoof } from '#test/builders/roofs';
import { getSolidBounds } from '#test/builders/structure';
import { addWall, addWallRectangle, getVolumeM3 } from '#test/builders/walls';

const RIDGE_ELEVATION = 5500;

let editor;

/** The outer faces are on the rectangle to (6000, 9000). */
beforeEach(() => {
  editor = createTestEditor();
  addWallRectangle(editor, [100, 100], [5900, 8900], { height: 2500 });
});

/** The underside is at 2500 over x = 0 and x = 6000. */
function addGableRoof(maxY = 9000) {
  addRoof(editor, [createRectangleLoop([0, 0], [6000, maxY])], { form: 'gable', slope: 45 });
}

function addPartition(height) {
  return addWall(editor, [500, 4000], [5500, 4000], { height });
}

describe('a partition under a new roof', () => {
  it('keeps its own top', () => {
    const wallId = addPartition(2500);

    addGableRoof();

    expect(getSolidBounds(editor, wallId).maxZ).toBe(2500);
  });

  it('stays unattached if it only touches the eaves', () => {
    const wallId = addWall(editor, [100, 4000], [5900, 4000], { height: 2500 });

    addGableRoof();

    expect(getParameterValue(editor.model, wallId, 'topConstraint')).toBe('unconnected');
  });

  it('is cut where it would pass through the roof, and rises nowhere', () => {
    const wallId = addPartition(4000);

    addGableRoof();

    // A triangle of 1 x 1 m is missing at each end.
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo((5 * 4 - 1) * 0.2, 3);
  });

  it('refuses a window above its limited height', () => {
    const wallId = addPartition(4000);
    addGableRoof();

    expect(() => addWindow(editor, wallId, 2500, { sillHeight: 3200 })).toThrow(
      expect.objectContaining({ code: 'openingDoesNotFit' }),
    );
  });

  it('reaches the ridge once its height is no longer limited', () => {
    const wallId = addPartition(4000);
    addGableRoof();

    commitCommand(editor, setParameter([wallId], 'isHeightLimited', false));

    expect(getSolidBounds(editor, wallId).maxZ).toBeCloseTo(RIDGE_ELEVATION);
  });

  it.each([2500, 4000])('reaches the ridge when it is attached, from a height of %d', height => {
    const wallId = addPartition(height);
    addGableRoof();

    commitCommand(editor, toggleTopAttachment(wallId));

    expect(getSolidBounds(editor, wallId).maxZ).toBeCloseTo(RIDGE_ELEVATION);
  });

  it('becomes the gable of a roof that ends on it', () => {
    const wallId = addWall(editor, [100, 7000], [5900, 7000], { height: 2500 });

    addGableRoof(7100);

    expect(getSolidBounds(editor, wallId).maxZ).toBeCloseTo(RIDGE_ELEVATION);
  });
});

describe('an exterior wall behind a porch', () => {
  it('rises to the roof that covers both', () => {
    const wall = editor.model
      .listRecords('elements')
      .find(({ baseLine }) => baseLine.every(({ y }) => y === 8900));

    addGableRoof(12_000);

    expect(getSolidBounds(editor, wall.id).maxZ).toBeCloseTo(RIDGE_ELEVATION);
  });
});
