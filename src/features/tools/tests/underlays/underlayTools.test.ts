import { setPinned } from '#features/editor/application';
import { setLayerVisibility } from '#features/underlays/application';
import { createRotation } from '#shared/domain/geometry';
import { transformInPlan } from '#test/builders/commands';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import {
  addPhotoUnderlay,
  addUnderlay,
  createLinePath,
  ROOM_PATHS,
} from '#test/builders/underlays';
import { addWall } from '#test/builders/walls';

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

describe('the second contact of the Calibrate tool', () => {
  let id, initialUnderlay, idleOverlay;

  beforeEach(() => {
    id = addPhotoUnderlay(driver.editor);
    initialUnderlay = getUnderlay(id);
    driver.session.activateTool('calibrate');
    driver.tapPoints([0, 0]);
    idleOverlay = driver.getState().overlay;
    driver.sendPointer('down', [2000, 0]);
  });

  it('shows a preview', () => {
    expect(driver.getState().overlay).not.toEqual(idleOverlay);
  });

  it('leads to one undo step', () => {
    driver.sendPointer('up', [2000, 0]);
    driver.typeValues(4000);

    driver.session.undo();

    expect(getUnderlay(id)).toEqual(initialUnderlay);
  });

  it('opens no keypad when it is cancelled', () => {
    driver.pressKey('Escape');
    driver.sendPointer('up', [2000, 0]);

    expect(driver.getState()).toMatchObject({ toolId: 'calibrate', overlay: idleOverlay });
    expect(driver.getState().entry).toBeFalsy();
  });

  it('loses its preview when a pinch interrupts it', () => {
    driver.sendPointer('interrupt', [2000, 0]);

    expect(driver.getState().overlay).toEqual(idleOverlay);
  });

  it('can be repeated after a pinch', () => {
    driver.sendPointer('interrupt', [2000, 0]);

    driver.tapPoints([2000, 0]);
    driver.typeValues(4000);

    expect(getUnderlay(id).mmPerUnit).toBe(2 * initialUnderlay.mmPerUnit);
  });
});
