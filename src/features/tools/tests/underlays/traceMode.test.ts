import { setPinned } from '#features/editor/application';
import { getWallLayout } from '#features/elements/domain';
import { getCurvePoint, roundLength } from '#shared/domain/geometry';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import {
  addPhotoUnderlay,
  addUnderlay,
  createLinePath,
  ROOM_PATHS,
} from '#test/builders/underlays';
import { addWall, getVolumeM3 } from '#test/builders/walls';

let driver;

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 5 });
});

const addPaths = (...paths) => addUnderlay(driver.editor, [{ paths }]);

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
