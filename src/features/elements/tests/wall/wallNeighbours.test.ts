import { setElementType, setPinned } from '#features/editor/application';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { dragHandle, moveRecords } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addDoor } from '#test/builders/elements';
import {
  addWall,
  addWallChain,
  addWallRectangle,
  createEditorWithWall,
  getBaseLineEnds,
} from '#test/builders/walls';
import { getElementGeometry } from '../../domain';

const SOUTH_ELEVATION_FRAME = {
  ...WORLD_FRAME,
  yAxis: { x: 0, y: 0, z: 1 },
  zAxis: { x: 0, y: -1, z: 0 },
};

function createRoom() {
  const editor = createTestEditor();
  const [southId, eastId, , westId] = addWallRectangle(editor, [0, 0], [4000, 3000]);
  return { editor, southId, eastId, westId };
}

describe('moving a wall', () => {
  it.each([0, 300])('by (%d, -500) stretches its neighbours along their own direction', x => {
    const { editor, southId, eastId, westId } = createRoom();

    commitCommand(editor, moveRecords([southId], [x, -500]));

    const corners = [getBaseLineEnds(editor, westId)[1], getBaseLineEnds(editor, eastId)[0]];
    expect(corners).toEqual([
      [0, -500],
      [4000, -500],
    ]);
    expect(getBaseLineEnds(editor, southId)).toEqual(corners);
  });

  it('lengthens it between neighbours that diverge', () => {
    const editor = createTestEditor();
    const [, wallId] = addWallChain(editor, [
      [0, 0],
      [1000, 1000],
      [3000, 1000],
      [4000, 0],
    ]);

    commitCommand(editor, moveRecords([wallId], [0, -400]));

    expect(getBaseLineEnds(editor, wallId)).toEqual([
      [600, 600],
      [3400, 600],
    ]);
  });

  it('leaves the door of a stretched neighbour in place', () => {
    const { editor, southId, eastId } = createRoom();
    const doorId = addDoor(editor, eastId, 1500);

    commitCommand(editor, moveRecords([southId], [0, -500]));

    expect(editor.model.getRecord('elements', doorId).offsetAlong).toBe(2000);
  });

  it('is refused if a neighbour would become too short for its door', () => {
    const { editor, southId, eastId } = createRoom();
    addDoor(editor, eastId, 1000);

    expect(editor.runTransaction(moveRecords([southId], [0, 800]))).toMatchObject({
      error: { code: 'openingDoesNotFit' },
    });
  });

  it('is refused if it would stretch a pinned neighbour', () => {
    const { editor, southId, eastId } = createRoom();
    commitCommand(editor, setPinned([eastId], true));

    expect(editor.runTransaction(moveRecords([southId], [0, -500]))).toMatchObject({
      error: { code: 'recordPinned' },
    });
  });

  it('stretches a branch that ends on its face', () => {
    const { editor, wallId } = createEditorWithWall();
    const branchId = addWall(editor, [2000, 100], [2000, 3000]);

    commitCommand(editor, moveRecords([wallId], [0, -500]));

    expect(getBaseLineEnds(editor, branchId)[0]).toEqual([2000, -400]);
  });

  it('keeps its end on an oblique host', () => {
    const editor = createTestEditor();
    addWall(editor, [0, 0], [4000, 2000]);
    const branchId = addWall(editor, [2000, 1000], [2000, 5000]);

    commitCommand(editor, moveRecords([branchId], [1000, 0]));

    expect(getBaseLineEnds(editor, branchId)[0]).toEqual([3000, 1500]);
  });

  it('slides along two walls in line without changing them', () => {
    const editor = createTestEditor();
    const [firstId] = addWallChain(editor, [
      [0, 0],
      [2000, 0],
      [4000, 0],
    ]);
    const branchId = addWall(editor, [2000, 0], [2000, 3000]);

    commitCommand(editor, moveRecords([branchId], [700, 0]));

    expect(getBaseLineEnds(editor, firstId)[1]).toEqual([2000, 0]);
  });

  it('takes the end of a tangent arc along', () => {
    const { editor, wallId } = createEditorWithWall();
    const arcId = addWall(editor, [5000, 0], [5000, 4000], { bulge: 1 });

    commitCommand(editor, moveRecords([wallId], [0, -500]));

    expect(getBaseLineEnds(editor, arcId)[0]).toEqual([5000, -500]);
  });

  it('past the far end of a neighbour leaves that neighbour unchanged', () => {
    const { editor, southId, eastId } = createRoom();

    commitCommand(editor, moveRecords([southId], [0, 5000]));

    expect(getBaseLineEnds(editor, eastId)[0]).toEqual([4000, 0]);
  });
});

describe('a thinner type', () => {
  it('keeps a branch on the face', () => {
    const { editor, wallId } = createEditorWithWall();
    const branchId = addWall(editor, [2000, 100], [2000, 3000]);

    commitCommand(editor, setElementType([wallId], 'wall-100'));

    expect(getBaseLineEnds(editor, branchId)[0]).toEqual([2000, 50]);
  });
});

describe('the handles of a wall', () => {
  it('leave a door in place when the start is dragged', () => {
    const { editor, wallId } = createEditorWithWall();
    const doorId = addDoor(editor, wallId, 3000);

    commitCommand(editor, dragHandle(wallId, 'start', [1000, 0]));

    expect(editor.model.getRecord('elements', doorId).offsetAlong).toBe(2000);
  });

  it('take a corner along when an end is dragged along the other wall', () => {
    const { editor, southId, eastId } = createRoom();

    commitCommand(editor, dragHandle(southId, 'end', [4000, -1000]));

    expect(getBaseLineEnds(editor, eastId)[0]).toEqual([4000, -1000]);
  });

  it.each([
    ['top', { minZ: 0, maxZ: 1000 }],
    ['base', { minZ: 1000, maxZ: 2500 }],
  ])('move only the %s in an elevation', (handleKey, expectedBounds) => {
    const { editor, wallId } = createEditorWithWall({ height: 2500 });

    commitCommand(editor, dragHandle(wallId, handleKey, [2500, 0, 1000], SOUTH_ELEVATION_FRAME));

    expect(getElementGeometry(editor.model, wallId).bounds).toMatchObject(expectedBounds);
  });
});
