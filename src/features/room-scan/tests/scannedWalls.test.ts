import { setPinned } from '#features/editor/application';
import { createWall } from '#features/elements/application';
import { getWallLayout } from '#features/elements/domain';
import { listElementTypes, listLevels } from '#features/model/domain';
import { commitCommand } from '#test/builders/createTestEditor';
import { createScanItem, createScanWalls, FIXED_ROOM, listRoomCorners } from '#test/builders/scans';
import {
  createScanEditor,
  listElements,
  listRoomAreas,
  listUnjoinedEnds,
  placeTestScan,
} from './placeTestScan';

const createRoomWalls = (min, max) => createScanWalls(listRoomCorners(min, max));

function listThicknesses(model) {
  return listElements(model, 'wall')
    .map(wall => getWallLayout(wall, model).thickness)
    .sort((a, b) => a - b);
}

function countSkewWalls(model) {
  return listElements(model, 'wall').filter(
    ({ baseLine: [start, end] }) => start.x !== end.x && start.y !== end.y,
  ).length;
}

describe('the walls of one room', () => {
  it('grow outward, so that the room keeps its measured area', () => {
    const editor = createScanEditor();
    const type = listElementTypes(editor.model, 'wall').find(({ name }) => name === 'Generic 300');

    const { model } = placeTestScan(FIXED_ROOM, { editor, wallTypeId: type.id });

    expect(listThicknesses(model)).toEqual([300, 300, 300, 300]);
    expect(listRoomAreas(model)).toEqual([12]);
  });

  it('close corners that the scan missed by 150 mm or overshot', () => {
    const walls = [
      createScanItem([0, 150], [0, 2850]),
      createScanItem([150, 3000], [4150, 3000]),
      createScanItem([4000, 3100], [4000, 150]),
      createScanItem([4000, 0], [-150, 0]),
    ];

    const { model } = placeTestScan({ walls });

    expect(listUnjoinedEnds(model)).toEqual([]);
    expect(listRoomAreas(model)).toEqual([12]);
  });

  it.each([
    { shouldSquare: true, skewCount: 0 },
    { shouldSquare: false, skewCount: 4 },
  ])(
    'include $skewCount skew ones if shouldSquare is $shouldSquare',
    ({ shouldSquare, skewCount }) => {
      const walls = createScanWalls([
        [0, 0],
        [60, 3000],
        [4000, 3050],
        [4000, 0],
      ]);

      expect(countSkewWalls(placeTestScan({ walls }, { shouldSquare }).model)).toBe(skewCount);
    },
  );

  it('keep a recess of 400 × 300 mm open', () => {
    const [first, second, ...others] = listRoomCorners([0, 0], [4000, 3000]);
    const recess = listRoomCorners([1000, 3000], [1400, 3300]);

    const { model } = placeTestScan({
      walls: createScanWalls([first, second, ...recess, ...others]),
    });

    expect(listRoomAreas(model)).toEqual([12.12]);
  });

  it('include an arc for a curved surface', () => {
    const createMeasurement = value => ({ value, unit: { converter: { coefficient: 1 } } });
    const radius = 2 * Math.SQRT2;
    const [startAngle, endAngle] = [225, 315].map(createMeasurement);
    const [west, north, ...others] = FIXED_ROOM.walls;
    const bay = { ...north, curve: { center: [0, 2], radius, startAngle, endAngle } };

    const { model } = placeTestScan({ walls: [west, bay, ...others] });

    const segmentArea = (radius ** 2 / 2) * (Math.PI / 2 - 1);
    expect(listRoomAreas(model)[0]).toBeCloseTo(12 + segmentArea, 2);
  });

  it('include one wall for the three faces of a free-standing partition', () => {
    const corners = listRoomCorners([0, 0], [4000, 3000]);
    const partition = listRoomCorners([2000, 0], [2140, 1500]).reverse();

    const { model } = placeTestScan({ walls: createScanWalls([...corners, ...partition]) });

    expect(listThicknesses(model)).toEqual([100, 100, 100, 100, 140]);
    expect(listRoomAreas(model)).toEqual([11.79]);
  });
});

describe('the two faces of a partition', () => {
  const NEXT_ROOM = { walls: createRoomWalls([4160, 0], [7160, 3000]) };

  it('become one wall of the measured thickness', () => {
    const { model } = placeTestScan({ rooms: [FIXED_ROOM, NEXT_ROOM] });

    expect(listThicknesses(model)).toEqual([100, 100, 100, 100, 160]);
    expect(listRoomAreas(model)).toEqual([9, 12]);
  });

  it('become one wall of the measured thickness across two scans', () => {
    const { editor, model } = placeTestScan(FIXED_ROOM);

    placeTestScan(NEXT_ROOM, { editor, origin: [4160, 0] });

    expect(listThicknesses(model)).toEqual([100, 100, 100, 100, 100, 100, 160]);
    expect(listRoomAreas(model)).toEqual([9, 12]);
  });

  it('leave a pinned wall as it is', () => {
    const { editor, model } = placeTestScan(FIXED_ROOM);
    const wallIds = listElements(model, 'wall').map(wall => wall.id);
    commitCommand(editor, setPinned(wallIds, true));

    placeTestScan(NEXT_ROOM, { editor, origin: [4160, 0] });

    expect(listThicknesses(model)).toEqual(Array(7).fill(100));
  });

  it('reuse a drawn wall without changing it', () => {
    const editor = createScanEditor();
    const { model } = editor;
    const baseLine = [
      { x: -180, y: -2000 },
      { x: -180, y: 9000 },
    ];
    const levelId = listLevels(model)[0].id;
    const wall = model.getRecord(
      'elements',
      commitCommand(editor, createWall({ levelId, baseLine })),
    );

    placeTestScan(FIXED_ROOM, { editor });

    expect(listElements(model, 'wall')).toHaveLength(4);
    expect(model.getRecord('elements', wall.id)).toBe(wall);
  });
});
