import { setParameter } from '#features/editor/application';
import { setTypeParameter } from '#features/families/application';
import { findRefusalCode } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addRoom, addSlabInEnclosure, getParameterValue } from '#test/builders/elements';
import { addColumn, getSolidBounds } from '#test/builders/structure';
import { addWall, addWallRectangle, getVolumeM3 } from '#test/builders/walls';
import { createColumn } from '../../application';
import { findRoomEnclosure } from '../../domain';

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

describe('column', () => {
  it.each([
    ['column-300', 300 * 300],
    ['column-round', Math.PI * 200 ** 2],
    ['column-i', 2 * 200 * 15 + 170 * 10],
    ['column-hollow', 200 * 100 - 180 * 80],
    ['column-pipe', Math.PI * (100 ** 2 - 90 ** 2)],
  ])('of type %s has the volume of its section times its height', (typeId, area) => {
    const id = addColumn(editor, [0, 0], { typeId, rotation: 30 });

    expect(getParameterValue(editor.model, id, 'volume')).toBeCloseTo(area * 3000, 0);
  });

  it('follows its top level', () => {
    const id = addColumn(editor, [0, 0]);

    commitCommand(editor, setParameter(['level-2'], 'elevation', 4200));

    expect(getSolidBounds(editor, id).maxZ).toBe(4200);
  });

  it('turns its section by its rotation', () => {
    const id = addColumn(editor, [0, 0], { typeId: 'column-600', rotation: 90 });

    expect(getSolidBounds(editor, id)).toMatchObject({ maxX: 150, maxY: 300 });
  });

  it('is refused where a column stands', () => {
    addColumn(editor, [0, 0]);

    expect(
      findRefusalCode(editor, createColumn({ levelId: 'level-1', point: { x: 0, y: 0 } })),
    ).toBe('columnAlreadyPlaced');
  });

  it('takes its volume out of a wall', () => {
    const wallId = addWall(editor, [0, 0], [5000, 0]);

    addColumn(editor, [2000, 0]);

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(4.7 * 0.2 * 3, 6);
  });

  it('refuses flanges that leave no web', () => {
    const command = setTypeParameter({ typeId: 'column-i', name: 'flangeThickness', value: 100 });

    expect(findRefusalCode(editor, command)).toBe('profileTooThick');
  });
});

describe('a room of 4 × 5 m', () => {
  let roomId;

  beforeEach(() => {
    addWallRectangle(editor, [-100, -100], [4100, 5100]);
    roomId = addRoom(editor, [2000, 2500]);
  });

  it.each([
    ['a free column', [1000, 1000], 'column-300', 300 * 300],
    ['a round column', [1000, 1000], 'column-round', Math.PI * 200 ** 2],
    ['a column in a wall', [2000, -100], 'column-300', 300 * 50],
    ['a column in a corner', [-100, -100], 'column-300', 50 * 50],
    ['a column on its own point', [2000, 2500], 'column-300', 300 * 300],
  ])('loses the area of %s', (_name, point, typeId, area) => {
    addColumn(editor, point, { typeId });

    expect(findRoomEnclosure(editor.model, roomId).area).toBeCloseTo(20e6 - area, -1);
  });

  it('gets a floor that continues under its columns', () => {
    addColumn(editor, [1000, 1000]);
    addColumn(editor, [2000, -100]);

    const floorId = addSlabInEnclosure(editor, [2000, 2500]);

    expect(getParameterValue(editor.model, floorId, 'area')).toBeCloseTo(4400 * 5400, -2);
  });
});
