import { createTranslation } from '#shared/domain/geometry';
import { createTestDocument } from '#test/builders/createTestDocument';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addDoor } from '#test/builders/elements';
import { addWall, getBaseLineEnds } from '#test/builders/walls';
import {
  copyRecords,
  copyToClipboard,
  copyToLevels,
  createLinearArray,
  createRadialArray,
  deleteRecords,
  pasteClipboard,
} from '../../application';

const OFFSET = { x: 0, y: 2000 };
const TRANSLATION = { plan: createTranslation(OFFSET), offsetZ: 0 };

/** The document has a third level at 7000 and a grid named 1. */
function createWallWithDoor(wallFields = {}) {
  const levels = [{ id: 'level-3', name: 'Level 3', elevation: 7000, order: 2, pinned: false }];
  const grids = [
    {
      id: 'grid-1',
      name: '1',
      bubbles: 'both',
      start: { x: 0, y: 0 },
      end: { x: 9000, y: 0 },
      pinned: false,
    },
  ];
  const editor = createTestEditor(createTestDocument({ levels, grids }));
  const wallId = addWall(editor, [1000, 0], [6000, 0], wallFields);
  return { editor, wallId, doorId: addDoor(editor, wallId, 1000) };
}

function commitCopies(editor, command) {
  return commitCommand(editor, command).map(id => editor.model.locateRecord(id).record);
}

describe('copyRecords', () => {
  it('hosts the copy of a door in the copy of its wall, with the next mark', () => {
    const { editor, wallId } = createWallWithDoor();

    const [wall, door] = commitCopies(editor, copyRecords([wallId], TRANSLATION));

    expect(door).toMatchObject({ hostWallId: wall.id, offsetAlong: 1000, mark: '2' });
  });

  it('does not pin the copy of a pinned wall', () => {
    const { editor, wallId } = createWallWithDoor({ pinned: true });

    expect(commitCopies(editor, copyRecords([wallId], TRANSLATION))[0].pinned).toBe(false);
  });
});

describe('an array', () => {
  it('repeats a door along its wall', () => {
    const { editor, doorId } = createWallWithDoor();

    const doors = commitCopies(
      editor,
      createLinearArray({ ids: [doorId], count: 3, step: { x: 1500, y: 0, z: 0 } }),
    );

    expect(doors.map(door => door.offsetAlong)).toEqual([2500, 4000]);
  });

  it('names each grid', () => {
    const { editor } = createWallWithDoor();

    const grids = commitCopies(
      editor,
      createLinearArray({ ids: ['grid-1'], count: 4, step: { ...OFFSET, z: 0 } }),
    );

    expect(grids.map(grid => grid.name)).toEqual(['2', '3', '4']);
  });

  it('rotates each copy by one more step about a centre', () => {
    const { editor, wallId } = createWallWithDoor();

    const copies = commitCopies(
      editor,
      createRadialArray({ ids: [wallId], count: 3, centre: { x: 0, y: 0 }, stepAngle: 90 }),
    );

    const walls = copies.filter(copy => copy.category === 'wall');
    expect(walls.map(wall => getBaseLineEnds(editor, wall.id)[1])).toEqual([
      [0, 6000],
      [-6000, 0],
    ]);
  });

  it('of 500 is one undo step', () => {
    const { editor, wallId } = createWallWithDoor();
    commitCommand(
      editor,
      createLinearArray({ ids: [wallId], count: 500, step: { ...OFFSET, z: 0 } }),
    );

    editor.undo();

    expect(editor.model.listRecords('elements')).toHaveLength(2);
  });

  it.each([0, 360])('with a step of %d° is refused', stepAngle => {
    const { editor, wallId } = createWallWithDoor();

    const result = editor.runTransaction(
      createRadialArray({ ids: [wallId], count: 3, centre: OFFSET, stepAngle }),
    );

    expect(result).toMatchObject({ error: { code: 'arrayWithoutStep' } });
  });

  it.each([1, 2.5, 501])('of %d is refused', count => {
    const { editor, wallId } = createWallWithDoor();

    const result = editor.runTransaction(
      createLinearArray({ ids: [wallId], count, step: { ...OFFSET, z: 0 } }),
    );

    expect(result).toMatchObject({ error: { code: 'arrayCountOutOfRange' } });
  });
});

describe('pasteClipboard', () => {
  it('pastes a wall and its door after they were deleted', () => {
    const { editor, wallId } = createWallWithDoor();
    const clipboard = copyToClipboard(editor, [wallId]);
    commitCommand(editor, deleteRecords([wallId]));

    const [wall, door] = commitCopies(
      editor,
      pasteClipboard({ clipboard, levelId: 'level-1', offset: OFFSET }),
    );

    expect(wall.baseLine[0]).toEqual({ x: 1000, y: 2000 });
    expect(door.hostWallId).toBe(wall.id);
  });

  it('refuses a door whose wall was deleted', () => {
    const { editor, wallId, doorId } = createWallWithDoor();
    const clipboard = copyToClipboard(editor, [doorId]);
    commitCommand(editor, deleteRecords([wallId]));

    const result = editor.runTransaction(
      pasteClipboard({ clipboard, levelId: 'level-1', offset: OFFSET }),
    );

    expect(result).toMatchObject({ error: { code: 'clipboardOutdated' } });
  });
});

describe('copyToLevels', () => {
  it('shifts the top constraint with the base', () => {
    const { editor, wallId } = createWallWithDoor();

    const copies = commitCopies(editor, copyToLevels([wallId], ['level-2']));

    expect(copies).toMatchObject([
      { levelId: 'level-2', topConstraint: { levelId: 'level-3' } },
      { levelId: 'level-2', sillHeight: 0 },
    ]);
  });

  it('keeps the height on the highest level', () => {
    const { editor, wallId } = createWallWithDoor({
      topConstraint: { kind: 'level', levelId: 'level-2', offset: -200 },
    });

    const [wall] = commitCopies(editor, copyToLevels([wallId], ['level-3']));

    expect(wall).toMatchObject({ height: 2800, topConstraint: { kind: 'height' } });
  });

  it('hosts a door that is copied alone in the wall above', () => {
    const { editor, doorId } = createWallWithDoor();
    const upperWallId = addWall(editor, [0, 0], [6000, 0], { levelId: 'level-2' });

    const [door] = commitCopies(editor, copyToLevels([doorId], ['level-2']));

    expect(door).toMatchObject({ hostWallId: upperWallId, offsetAlong: 2000, sillHeight: 0 });
  });
});
