import { commitCommand } from '#test/builders/createTestEditor';
import { addDoor, addRoomSeparator, addWindow } from '#test/builders/elements';
import { addWall, createEditorWithWall, getBaseLineEnds, getVolumeM3 } from '#test/builders/walls';
import { offsetRecord, splitRecord, trimToBoundary, trimToCorner } from '../../application';

function createPick(id, x, y = 0) {
  return { id, point: { x, y } };
}

function createVerticalLine(x) {
  return { start: { x, y: 1000 }, end: { x, y: 2000 } };
}

describe('splitRecord', () => {
  function createWallWithOpenings(fields = {}) {
    const { editor, wallId } = createEditorWithWall({ length: 8000, ...fields });
    return {
      editor,
      wallId,
      doorId: addDoor(editor, wallId, 1500),
      windowId: addWindow(editor, wallId, 6000),
    };
  }

  it('gives each part the openings that lie in it', () => {
    const { editor, wallId, doorId, windowId } = createWallWithOpenings();

    const secondId = commitCommand(editor, splitRecord(createPick(wallId, 4000)));

    expect(editor.model.getRecord('elements', doorId)).toMatchObject({
      hostWallId: wallId,
      offsetAlong: 1500,
    });
    expect(editor.model.getRecord('elements', windowId)).toMatchObject({
      hostWallId: secondId,
      offsetAlong: 2000,
    });
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(2.022, 6);
    expect(getVolumeM3(editor.model, [secondId])).toBeCloseTo(2.112, 6);
  });

  it.each([
    ['splitAtOpening', 1500, {}],
    ['splitOutsideCurve', 8000, {}],
    ['wallTooShort', 5, {}],
    ['recordPinned', 4000, { pinned: true }],
  ])('refuses with %s at %d', (code, x, fields) => {
    const { editor, wallId } = createWallWithOpenings(fields);

    expect(editor.runTransaction(splitRecord(createPick(wallId, x)))).toMatchObject({
      error: { code },
    });
  });

  it('refuses a record without a curve', () => {
    const { editor, doorId } = createWallWithOpenings();

    expect(editor.runTransaction(splitRecord(createPick(doorId, 1500)))).toMatchObject({
      error: { code: 'curveRequired' },
    });
  });

  it('divides a semicircle into two quarters', () => {
    const { editor, wallId } = createEditorWithWall({ length: 4000, bulge: 1 });

    const secondId = commitCommand(editor, splitRecord(createPick(wallId, 2000, -2100)));

    expect(getBaseLineEnds(editor, secondId)[0]).toEqual([2000, -2000]);
    expect(editor.model.getRecord('elements', secondId).bulge).toBeCloseTo(
      Math.tan(Math.PI / 8),
      9,
    );
  });
});

describe('trimToCorner', () => {
  it('trims one record and extends another of a different category', () => {
    const { editor, wallId } = createEditorWithWall();
    const separatorId = addRoomSeparator(editor, [3000, 1000], [3000, 4000]);

    commitCommand(
      editor,
      trimToCorner(createPick(wallId, 1000), createPick(separatorId, 3000, 2000)),
    );

    expect(getBaseLineEnds(editor, wallId)[1]).toEqual([3000, 0]);
    expect(getBaseLineEnds(editor, separatorId)[0]).toEqual([3000, 0]);
  });

  it('refuses parallel walls', () => {
    const { editor, wallId } = createEditorWithWall();
    const otherId = addWall(editor, [0, 1000], [5000, 1000]);

    const result = editor.runTransaction(
      trimToCorner(createPick(wallId, 1000), createPick(otherId, 1000, 1000)),
    );

    expect(result).toMatchObject({ error: { code: 'curvesDoNotMeet' } });
  });
});

describe('trimToBoundary', () => {
  it.each([
    [2000, 1000, [0, 2000]],
    [2000, 4000, [2000, 5000]],
    [7000, 1000, [0, 7000]],
    [-1000, 4000, [-1000, 5000]],
  ])('at x = %d, picked at %d, leaves %j', (boundaryX, pickX, expectedRange) => {
    const { editor, wallId } = createEditorWithWall();

    commitCommand(editor, trimToBoundary(createPick(wallId, pickX), createVerticalLine(boundaryX)));

    expect(getBaseLineEnds(editor, wallId).map(([x]) => x)).toEqual(expectedRange);
  });

  it('leaves a door in place', () => {
    const { editor, wallId } = createEditorWithWall();
    const doorId = addDoor(editor, wallId, 3500);

    commitCommand(editor, trimToBoundary(createPick(wallId, 4000), createVerticalLine(2000)));

    expect(editor.model.getRecord('elements', doorId).offsetAlong).toBe(1500);
  });

  it('refuses to cut off a door', () => {
    const { editor, wallId } = createEditorWithWall();
    addDoor(editor, wallId, 3500);

    const result = editor.runTransaction(
      trimToBoundary(createPick(wallId, 1000), createVerticalLine(2000)),
    );

    expect(result).toMatchObject({ error: { code: 'openingDoesNotFit' } });
  });
});

describe('offsetRecord', () => {
  it('copies a wall to the picked side', () => {
    const { editor, wallId } = createEditorWithWall();

    const copyId = commitCommand(
      editor,
      offsetRecord({ ...createPick(wallId, 1000, -50), distance: 1200, isCopy: true }),
    );

    expect([wallId, copyId].map(id => getBaseLineEnds(editor, id)[0][1])).toEqual([0, -1200]);
  });

  it('moves an arc concentrically', () => {
    const { editor, wallId } = createEditorWithWall({ length: 4000, bulge: 1 });

    commitCommand(
      editor,
      offsetRecord({ ...createPick(wallId, 2000, -1000), distance: 500, isCopy: false }),
    );

    expect(getBaseLineEnds(editor, wallId)).toEqual([
      [500, 0],
      [3500, 0],
    ]);
  });

  it('refuses to pass the centre of an arc', () => {
    const { editor, wallId } = createEditorWithWall({ length: 4000, bulge: 1 });

    const result = editor.runTransaction(
      offsetRecord({ ...createPick(wallId, 2000, -1000), distance: 2500, isCopy: true }),
    );

    expect(result).toMatchObject({ error: { code: 'offsetTooLarge' } });
  });
});
