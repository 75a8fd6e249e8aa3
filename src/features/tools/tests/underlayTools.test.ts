import { setPinned } from '#features/editor/application';
import { getWallLayout } from '#features/elements/domain';
import { setLayerVisibility } from '#features/underlays/application';
import { createRotation, getCurvePoint, roundLength } from '#shared/domain/geometry';
import { transformInPlan } from '#test/builders/commands';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import {
  addPhotoUnderlay,
  addUnderlay,
  createLinePath,
  createRectanglePath,
} from '#test/builders/underlays';
import { addWall, getVolumeM3 } from '#test/builders/walls';

/** The faces of walls that are 200 thick. */
const ROOM_PATHS = [
  createRectanglePath([0, 0], [6000, 4000]),
  createRectanglePath([200, 200], [5800, 3800]),
];

let driver;

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 5 });
});

const addPaths = (...paths) => addUnderlay(driver.editor, [{ paths }]);
const getSelectedIds = () => driver.editor.store.getState().selectedIds;
const getUnderlay = id => driver.editor.model.getRecord('imports', id);

describe('snapping to an underlay', () => {
  const CROSS_PATHS = [createLinePath(1003, 1007, 5003, 1007), createLinePath(2011, 0, 2011, 3000)];

  function drawWallStart(point) {
    driver.typeKeys('WA');
    driver.session.setMode('line');
    driver.tapPoints(point, [9000, 9000]);
    return driver.listBaseLines()[0].slice(0, 2);
  }

  it.each([
    ['an endpoint', [1020, 1020], [1003, 1007]],
    ['a midpoint', [3015, 1020], [3003, 1007]],
    ['an intersection', [2030, 1020], [2011, 1007]],
    ['a line', [4200, 1030], [expect.any(Number), 1007]],
  ])('finds %s', (_name, point, expectedPoint) => {
    addPaths(...CROSS_PATHS);

    expect(drawWallStart(point)).toEqual(expectedPoint);
  });

  it('finds the middle of an arc, far from its chord', () => {
    addPaths(createLinePath(3, 7, 4003, 7, 1));

    expect(drawWallStart([2010, -1980])).toEqual([2003, -1993]);
  });

  it('follows a rotation of the underlay', () => {
    const rotation = createRotation({ x: 0, y: 0 }, Math.PI / 2);
    commitCommand(driver.editor, transformInPlan([addPaths(...CROSS_PATHS)], rotation));

    expect(drawWallStart([-1020, 1020])).toEqual([-1007, 1003]);
  });

  it('ignores a hidden layer', () => {
    commitCommand(driver.editor, setLayerVisibility(addPaths(...CROSS_PATHS), [0], false));

    expect(drawWallStart([1000, 1000])).toEqual([1000, 1000]);
  });

  it('ignores the lines of a hatch', () => {
    addUnderlay(driver.editor, [{ paths: CROSS_PATHS, style: { isPattern: true } }]);

    expect(drawWallStart([1000, 1000])).toEqual([1000, 1000]);
  });

  it('finds the closest end among more lines than one search lists', () => {
    const xValues = Array.from({ length: 1000 }, (_value, index) => 1000 + index / 10);
    addPaths(...xValues.map(x => createLinePath(x, 1007, x, 3000)));

    expect(drawWallStart([1077.71, 1007])).toEqual([1077.7, 1007]);
  });
});

describe('selecting an underlay', () => {
  it('takes a tap on one of its lines', () => {
    const id = addPaths(...ROOM_PATHS);

    driver.tapPoints([3000, 0]);

    expect(getSelectedIds()).toEqual([id]);
  });

  it('yields to a wall on the same line', () => {
    addPaths(...ROOM_PATHS);
    const wallId = addWall(driver.editor, [0, 0], [6000, 0]);

    driver.tapPoints([3000, 0]);

    expect(getSelectedIds()).toEqual([wallId]);
  });

  it('ignores a tap while it is pinned', () => {
    commitCommand(driver.editor, setPinned([addPhotoUnderlay(driver.editor)], true));

    driver.tapPoints([3000, 0]);

    expect(getSelectedIds()).toEqual([]);
  });

  it('lets a drag move it by a corner', () => {
    const id = addPaths(...ROOM_PATHS);
    driver.tapPoints([3000, 0]);

    driver.dragThrough([
      [5990, 10],
      [7000, 0],
    ]);

    expect(getUnderlay(id).origin).toEqual({ x: 1000, y: 0 });
  });
});

describe('the Trace mode of the wall tool', () => {
  function startTracing(...paths) {
    addPaths(...paths);
    driver.typeKeys('WA');
  }

  /** Returns the y values of the faces of the first wall, in its middle. */
  function listFaceYValues() {
    const layout = getWallLayout(driver.listElements('wall')[0], driver.editor.model);
    return [layout.leftOffset, layout.rightOffset]
      .map(offset => roundLength(getCurvePoint(layout.curve, layout.length / 2, offset).y))
      .sort((a, b) => a - b);
  }

  function getFootprintM2() {
    const ids = driver.listElements('wall').map(({ id }) => id);
    const heightM = 3;
    return getVolumeM3(driver.editor.model, ids) / heightM;
  }

  it('is absent from a plan without a drawing', () => {
    addPhotoUnderlay(driver.editor);

    driver.typeKeys('WA');

    expect(driver.getState().modeIds).not.toContain('trace');
  });

  it('is no longer the default once the user has left it', () => {
    startTracing(...ROOM_PATHS);
    driver.session.setMode('arc');

    driver.typeKeys('MDWA');

    expect(driver.getState().modeId).toBe('line');
  });

  it('gives way to drawing lines when the import is undone', () => {
    startTracing(...ROOM_PATHS);
    driver.session.undo();

    driver.tapPoints([0, 0], [2000, 0]);

    expect(driver.listBaseLines()).toEqual([[0, 0, 2000, 0]]);
  });

  it('centres a wall on a single line', () => {
    startTracing(createLinePath(0, 0, 5000, 0));

    driver.tapPoints([2000, 20]);

    expect(driver.listBaseLines()).toEqual([[0, 0, 5000, 0]]);
    expect(listFaceYValues()).toEqual([-100, 100]);
  });

  it.each([
    ['outer', [3000, -20]],
    ['inner', [3000, 220]],
  ])('puts a wall between two faces after a tap on the %s one', (_name, point) => {
    startTracing(...ROOM_PATHS);

    driver.tapPoints(point);

    expect(listFaceYValues()).toEqual([0, 200]);
  });

  it('puts a wall on the side to which the user drags', () => {
    startTracing(createLinePath(0, 0, 5000, 0));

    driver.dragThrough([
      [2000, 0],
      [2000, -400],
    ]);

    expect(listFaceYValues()).toEqual([-200, 0]);
  });

  it('follows an arc, between its concentric faces', () => {
    startTracing(createLinePath(-3000, 0, 3000, 0, 1), createLinePath(-2800, 0, 2800, 0, 1));

    driver.tapPoints([0, -3010]);

    expect(listFaceYValues()).toEqual([-3000, -2800]);
  });

  it('bridges the gap of a partition, but not a wider one without jambs', () => {
    startTracing(
      createLinePath(0, 0, 2000, 0),
      createLinePath(2120, 0, 4000, 0),
      createLinePath(4900, 0, 7000, 0),
    );

    driver.tapPoints([3000, 0]);

    expect(driver.listBaseLines()).toEqual([[0, 0, 4000, 0]]);
  });

  it('bridges a door when the user drags across it', () => {
    startTracing(createLinePath(0, 0, 4000, 0), createLinePath(4900, 0, 7000, 0));

    driver.dragThrough([
      [3000, 0],
      [5500, 150],
    ]);

    expect(driver.listBaseLines()).toEqual([[0, 0, 7000, 0]]);
  });

  it('extends a traced wall instead of doubling it', () => {
    startTracing(createLinePath(0, 0, 4000, 0), createLinePath(4900, 0, 7000, 0));
    driver.tapPoints([3000, 0]);

    driver.dragThrough([
      [3000, 0],
      [5500, 0],
    ]);

    expect(driver.listBaseLines()).toEqual([[0, 0, 7000, 0]]);
  });

  it('refuses the other face of a traced wall', () => {
    startTracing(createLinePath(0, 0, 6000, 0), createLinePath(0, 240, 6000, 240));
    driver.tapPoints([3000, 0]);

    expect(() => driver.tapPoints([3000, 240])).toThrow('covers the traced line');
  });

  it('prefers a layer that is named for walls to a closer line', () => {
    addUnderlay(driver.editor, [{ name: 'A-Stěny', paths: [createLinePath(0, 0, 5000, 0)] }]);
    startTracing(createLinePath(-3000, 30, 9000, 30));

    driver.tapPoints([2000, 30]);

    expect(driver.listBaseLines()).toEqual([[0, 0, 5000, 0]]);
  });

  it('closes a room whose inner and outer faces are tapped in turn', () => {
    startTracing(...ROOM_PATHS);

    driver.tapPoints([3000, 0], [5800, 2000], [3000, 4000], [200, 2000]);

    expect(getFootprintM2()).toBeCloseTo(6 * 4 - 5.6 * 3.6);
  });

  it.each([
    ['after', [1000, 0], [3000, 2000]],
    ['before', [3000, 2000], [1000, 0]],
  ])('joins a partition that is traced %s the wall that it meets', (_name, ...points) => {
    startTracing(
      createLinePath(0, 0, 6000, 0),
      createLinePath(0, 365, 6000, 365),
      createLinePath(3000, 365, 3000, 4000),
    );

    driver.tapPoints(...points);

    expect(getFootprintM2()).toBeCloseTo(6 * 0.365 + 3.635 * 0.2);
  });

  it('leaves a pinned neighbour as it is', () => {
    const wallId = addWall(driver.editor, [0, 0], [2800, 0]);
    commitCommand(driver.editor, setPinned([wallId], true));
    startTracing(createLinePath(3000, 100, 3000, 4000));

    driver.tapPoints([3000, 2000]);

    expect(driver.listBaseLines()).toEqual([
      [0, 0, 2800, 0],
      [3000, 100, 3000, 4000],
    ]);
  });
});

describe('the Calibrate tool', () => {
  it('scales a photo about the first point, without rounding either point', () => {
    const id = addPhotoUnderlay(driver.editor);
    driver.session.activateTool('calibrate');

    driver.tapPoints([1003, 0], [3010, 0]);
    driver.typeValues(4014);

    expect(getUnderlay(id)).toMatchObject({ mmPerUnit: 20, origin: { x: -1003, y: 0 } });
  });

  it('takes both points from one stroke, and snaps them to the drawing', () => {
    const id = addPaths(...ROOM_PATHS);
    driver.session.activateTool('calibrate');

    driver.dragThrough([
      [15, -10],
      [5980, 20],
    ]);
    driver.typeValues(9000);

    expect(getUnderlay(id).mmPerUnit).toBe(1.5);
  });

  it('opens the keypad after the second point', () => {
    addPhotoUnderlay(driver.editor);
    driver.session.activateTool('calibrate');

    driver.tapPoints([0, 0], [2000, 0]);

    expect(driver.getState().entry.label).toMatchObject({ key: 'distance', value: 2000 });
  });

  it('refuses a distance of 0', () => {
    addPhotoUnderlay(driver.editor);
    driver.session.activateTool('calibrate');
    driver.tapPoints([0, 0], [2000, 0]);

    expect(() => driver.typeValues(0)).toThrow('distance must be greater than 0');
  });

  it('says so if the plan has no underlay', () => {
    driver.session.activateTool('calibrate');

    expect(() => driver.tapPoints([0, 0])).toThrow('no underlay');
  });
});
