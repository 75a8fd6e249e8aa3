import { deleteRecords, setParameter } from '#features/editor/application';
import { findEnclosure, findRoomEnclosure } from '#features/elements/domain';
import { convertToRadians, createRotation, transformPoint } from '#shared/domain/geometry';
import { createFzkHaus } from '#test/builders/buildings/createFzkHaus';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addRoom, addRoomSeparator, getParameterValue } from '#test/builders/elements';
import { addWall, addWallChain, addWallLoop, addWallRectangle } from '#test/builders/walls';

// prettier-ignore
const L_SHAPE = [[0, 0], [6000, 0], [6000, 3000], [3000, 3000], [3000, 5000], [0, 5000]];

function createPlacement(degrees, offset) {
  const rotation = createRotation({ x: 0, y: 0 }, convertToRadians(degrees));
  return ([x, y]) => {
    const point = transformPoint(rotation, { x, y });
    return [point.x + offset, point.y - offset];
  };
}

function getAreaM2(editor, [x, y], levelId = 'level-1') {
  const enclosure = findEnclosure(editor.model, levelId, { x, y });
  return enclosure && enclosure.area / 1e6;
}

/** The interior faces are on the rectangle from (0, 0) to (4000, 5000). */
function createEnclosedEditor() {
  const editor = createTestEditor();
  return { editor, wallIds: addWallRectangle(editor, [-100, -100], [4100, 5100]) };
}

describe('a room whose walls are 100 km long', () => {
  it('has the area between their interior faces', () => {
    const editor = createTestEditor();
    addWallRectangle(editor, [-100, -100], [1e8 + 100, 5100]);

    expect(getAreaM2(editor, [1000, 1000])).toBeCloseTo(100_000 * 5);
  });
});

describe.each([
  ['at the origin', createPlacement(0, 0)],
  ['rotated by 17°', createPlacement(17, 0)],
  ['rotated and 500 km from the origin', createPlacement(211, 5e8)],
])('a building %s', (_name, transform) => {
  it('has the room areas of the FZK-Haus in Archicad', () => {
    const { editor, roomIds } = createFzkHaus(transform);

    const areas = Object.values(roomIds).map(id => findRoomEnclosure(editor.model, id).area / 1e6);

    expect(areas).toEqual([22.0725, 12.5027, 12.985].map(area => expect.closeTo(area, 4)));
  });

  it('measures an L-shaped room to the interior faces', () => {
    const editor = createTestEditor();
    addWallLoop(editor, L_SHAPE.map(transform));

    const roomId = addRoom(editor, transform([1000, 1000]));

    expect(getParameterValue(editor.model, roomId, 'area') / 1e6).toBeCloseTo(21.84, 4);
    expect(getParameterValue(editor.model, roomId, 'perimeter')).toBeCloseTo(21200, 1);
  });

  it('gives no area to a room in the recess of an L shape', () => {
    const editor = createTestEditor();
    addWallLoop(editor, L_SHAPE.map(transform));

    const roomId = addRoom(editor, transform([5000, 4000]));

    expect(getParameterValue(editor.model, roomId, 'area')).toBeNull();
  });

  it('measures a round room as a circle', () => {
    const editor = createTestEditor();
    addWallLoop(editor, [transform([-3100, 0]), transform([3100, 0])], { bulge: 1 });

    expect(getAreaM2(editor, transform([0, 500]))).toBeCloseTo(Math.PI * 3 ** 2, 2);
  });
});

describe('findEnclosure', () => {
  it('gives 20 m² for an interior of 4 x 5 m', () => {
    expect(getAreaM2(createEnclosedEditor().editor, [2000, 2000])).toBeCloseTo(20, 6);
  });

  it('finds no space inside a wall', () => {
    expect(getAreaM2(createEnclosedEditor().editor, [2000, -100])).toBeUndefined();
  });

  it('finds no space after one of its walls is deleted', () => {
    const { editor, wallIds } = createEnclosedEditor();

    commitCommand(editor, deleteRecords([wallIds[2]]));

    expect(getAreaM2(editor, [2000, 2000])).toBeUndefined();
  });

  it('ignores the walls of the level below', () => {
    expect(getAreaM2(createEnclosedEditor().editor, [2000, 2000], 'level-2')).toBeUndefined();
  });

  it('is bounded by walls that rise through the level', () => {
    const editor = createTestEditor();
    addWallRectangle(editor, [-100, -100], [4100, 5100], { height: 6000 });

    expect(getAreaM2(editor, [2000, 2000], 'level-2')).toBeCloseTo(20, 6);
  });

  it('ignores a wall that is not room-bounding', () => {
    const { editor } = createEnclosedEditor();

    addWall(editor, [-100, 3000], [4100, 3000], { isRoomBounding: false });

    expect(getAreaM2(editor, [2000, 2000])).toBeCloseTo(20, 6);
  });

  it.each([[500], [3500]])('subtracts free-standing walls, seen from x = %d', x => {
    const { editor } = createEnclosedEditor();

    addWall(editor, [1500, 1000], [1500, 3000]);
    addWall(editor, [2500, 1000], [2500, 4000]);

    expect(getAreaM2(editor, [x, 2000])).toBeCloseTo(20 - 2 * 0.2 - 3 * 0.2, 6);
  });

  it('subtracts a closed core once, whatever it contains', () => {
    const { editor } = createEnclosedEditor();

    addWallRectangle(editor, [1000, 1000], [3000, 3000]);
    addWall(editor, [1500, 2000], [2500, 2000]);

    expect(getAreaM2(editor, [500, 4000])).toBeCloseTo(20 - 2.2 * 2.2, 6);
  });

  it('finds the same space next to the tip of a wall that joins at a glancing angle', () => {
    const editor = createTestEditor();
    addWallRectangle(editor, [0, 0], [12000, 6000]);

    addWall(editor, [4000, 100], [12000, 1500], { typeId: 'wall-300' });

    expect(getAreaM2(editor, [1000, 110])).toBeCloseTo(getAreaM2(editor, [6000, 4000]), 6);
  });

  it('follows the mitre of an acute corner', () => {
    const { editor } = createEnclosedEditor();

    addWallChain(editor, [
      [1500, 500],
      [2000, 3500],
      [2500, 500],
    ]);

    expect(getAreaM2(editor, [500, 500])).toBeCloseTo(20 - 2 * Math.hypot(0.5, 3) * 0.2, 4);
  });
});

describe('a room separator', () => {
  it('divides a space', () => {
    const { editor } = createEnclosedEditor();

    addRoomSeparator(editor, [0, 2000], [4000, 2000]);

    expect([getAreaM2(editor, [500, 500]), getAreaM2(editor, [500, 4000])]).toEqual([8, 12]);
  });

  it.each([
    [0.5, 8],
    [5, 20],
  ])('that stops %d mm before a wall leaves %d m²', (gap, expectedArea) => {
    const { editor } = createEnclosedEditor();
    const separatorId = addRoomSeparator(editor, [0, 2000], [4000, 2000]);

    commitCommand(editor, setParameter([separatorId], 'length', 4000 - gap));

    expect(getAreaM2(editor, [500, 500])).toBeCloseTo(expectedArea, 6);
  });

  it('adds nothing to the perimeter where it only leads to an island', () => {
    const { editor } = createEnclosedEditor();
    addWall(editor, [2000, 1000], [2000, 3000]);

    addRoomSeparator(editor, [0, 2000], [1900, 2000]);

    const { perimeter } = findEnclosure(editor.model, 'level-1', { x: 500, y: 500 });
    expect(perimeter).toBeCloseTo(18000 + 4400, 3);
  });

  it('encloses a space without walls', () => {
    const editor = createTestEditor();

    addRoomSeparator(editor, [-2000, 0], [2000, 0]);
    addRoomSeparator(editor, [2000, 0], [-2000, 0], { bulge: 1 });

    expect(getAreaM2(editor, [0, 500])).toBeCloseTo((Math.PI * 2 ** 2) / 2, 5);
  });
});
