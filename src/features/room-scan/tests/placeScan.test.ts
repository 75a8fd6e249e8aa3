import { getOpeningPlacement, getSketchArea } from '#features/elements/domain';
import { getLevelElevation } from '#features/model/domain';
import { getCurveMidpoint } from '#shared/domain/geometry';
import { createScanItem, createScanWalls, FIXED_ROOM, listRoomCorners } from '#test/builders/scans';
import {
  createScanEditor,
  listElements,
  listRoomAreas,
  placeTestScan,
  readPlan,
} from './placeTestScan';

const getTypeName = (model, { typeId }) => model.getRecord('elementTypes', typeId).name;

function placeObject(category, sizes) {
  const object = createScanItem([400, 1000], [400, 1700], sizes, { category: { [category]: {} } });
  return placeTestScan({ ...FIXED_ROOM, objects: [object] });
}

describe('placeScan', () => {
  it('is one undo step', () => {
    const editor = createScanEditor();
    placeTestScan(FIXED_ROOM, { editor });

    editor.undo();

    expect(editor.model.listRecords('elements')).toEqual([]);
  });

  it('creates every element in the first phase by default', () => {
    const { model } = placeTestScan(FIXED_ROOM);

    const phaseNames = model
      .listRecords('elements')
      .map(element => model.getRecord('phases', element.phaseCreatedId).name);
    expect(phaseNames).toEqual(Array(8).fill('Existing'));
  });

  it('adds nothing for a second scan of the same room', () => {
    const { editor, model } = placeTestScan(FIXED_ROOM);

    placeTestScan(FIXED_ROOM, { editor, origin: [30, -20] });

    expect(model.listRecords('elements')).toHaveLength(8);
  });

  it('puts each storey of a structure on its own level', () => {
    const walls = [0, 1, 2].flatMap(story => FIXED_ROOM.walls.map(wall => ({ ...wall, story })));

    const { model } = placeTestScan({ walls });

    const rooms = listElements(model, 'room');
    expect(rooms.map(room => getLevelElevation(model, room.levelId))).toEqual([0, 3000, 6000]);
  });

  it('omits excluded items', () => {
    const excludedIds = readPlan(FIXED_ROOM)
      .items.filter(item => item.type !== 'wall')
      .map(item => item.id);

    const { model } = placeTestScan(FIXED_ROOM, { excludedIds });

    const categories = new Set(model.listRecords('elements').map(element => element.category));
    expect(categories).toEqual(new Set(['wall', 'room']));
  });

  it('refuses a scan without items', () => {
    expect(() => placeTestScan({ walls: [] })).toThrow(
      expect.objectContaining({ code: 'emptyScan' }),
    );
  });
});

describe('scanned doors and windows', () => {
  it('are hosted at their measured position and size', () => {
    const { model } = placeTestScan(FIXED_ROOM);

    const [window] = listElements(model, 'window');
    expect(window).toMatchObject({ width: 1200, height: 1200, sillHeight: 900 });
    expect(getCurveMidpoint(getOpeningPlacement(window, model).centreLine)).toEqual({
      x: 2000,
      y: 3050,
    });
  });

  it('slide into a wall that they overrun, and end at its top', () => {
    const doors = [createScanItem([4000, 880], [4000, -20], { top: 2520 })];

    const { model } = placeTestScan({ ...FIXED_ROOM, doors });

    expect(listElements(model, 'door')).toMatchObject([
      { offsetAlong: 2550, width: 900, height: 2500 },
    ]);
  });

  it('are trimmed where they overlap a little', () => {
    const windows = [createScanItem([4000, 2280], [4000, 1280], { bottom: 900, top: 2000 })];

    const { model } = placeTestScan({ ...FIXED_ROOM, windows });

    expect(listElements(model, 'window')).toMatchObject([{ width: 980 }]);
  });

  it('are created once if they were scanned from both sides', () => {
    const nextRoom = {
      walls: createScanWalls(listRoomCorners([4120, 0], [7000, 3000])),
      doors: [createScanItem([4120, 420], [4120, 1330], { top: 2030 })],
    };

    const { model, report } = placeTestScan({ rooms: [FIXED_ROOM, nextRoom] });

    expect(listElements(model, 'door')).toHaveLength(1);
    expect(report.unhostedOpenings).toBe(0);
  });

  it('are reported if they have no wall', () => {
    const { report } = placeTestScan({ ...FIXED_ROOM, walls: FIXED_ROOM.walls.slice(0, 2) });

    expect(report.unhostedOpenings).toBe(1);
  });
});

describe('scanned floors and rooms', () => {
  it('give a floor that reaches the outer faces of the walls', () => {
    const [floor] = listElements(placeTestScan(FIXED_ROOM).model, 'floor');

    expect(getSketchArea(floor.boundary)).toBeCloseTo(4200 * 3200, -2);
  });

  it('give a closed room a floor although the file lists none', () => {
    const { model } = placeTestScan({ walls: FIXED_ROOM.walls });

    expect(listElements(model, 'floor')).toHaveLength(1);
  });

  it('name a room after the section in it', () => {
    const sections = [{ label: 'kitchen', center: [2, 0, -1.5] }];

    const { model } = placeTestScan({ ...FIXED_ROOM, sections });

    expect(listElements(model, 'room')).toMatchObject([{ name: 'Kitchen' }]);
  });

  it('close one open side with a room separator', () => {
    const { model } = placeTestScan({ ...FIXED_ROOM, walls: FIXED_ROOM.walls.slice(0, 3) });

    expect(listElements(model, 'roomSeparator')).toHaveLength(1);
    expect(listRoomAreas(model)[0]).toBeCloseTo(12, 1);
  });

  it('report a scan of two walls as open instead of inventing a room', () => {
    const { model, report } = placeTestScan({ ...FIXED_ROOM, walls: FIXED_ROOM.walls.slice(0, 2) });

    expect(listElements(model, 'room')).toEqual([]);
    expect(report.openStoreys).toBe(1);
  });
});

describe('scanned furniture', () => {
  it('comes from the library at its measured size, with its back to the wall', () => {
    const { model } = placeObject('refrigerator', { top: 1740, depth: 640 });

    const [component] = listElements(model, 'component');
    expect(getTypeName(model, component)).toBe('Refrigerator');
    expect(component).toMatchObject({
      point: { x: 400, y: 1350 },
      rotation: 90,
      width: 700,
      depth: 640,
      height: 1740,
    });
  });

  it('is a wall cabinet if it is storage that hangs above a worktop', () => {
    const { model } = placeObject('storage', { bottom: 1400, top: 2100, depth: 340 });

    const [component] = listElements(model, 'component');
    expect([getTypeName(model, component), component.heightOffset]).toEqual(['Wall cabinet', 1400]);
  });

  it('is reported if the library has no family for it', () => {
    expect(placeObject('stairs', { depth: 2000 }).report.unknownObjects).toBe(1);
  });
});
