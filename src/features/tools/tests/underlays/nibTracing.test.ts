import { createTestDriver } from '#test/builders/createTestDriver';
import { getSolidBounds } from '#test/builders/structure';
import { addUnderlay, createLinePath, createRectanglePath } from '#test/builders/underlays';

/** A wall with its faces on y = -300 and y = 0, and a nib from x = 3000 that reaches `y`. */
function createWallPaths(thickness, y) {
  const x = 3000 + thickness;
  return [
    createLinePath(0, -300, 6000, -300),
    createLinePath(0, 0, 3000, 0),
    createLinePath(3000, 0, 3000, y),
    createLinePath(3000, y, x, y),
    createLinePath(x, y, x, 0),
    createLinePath(x, 0, 6000, 0),
  ];
}

/** Returns the plan bounds of each wall, as `[minX, minY, maxX, maxY]`. */
function traceWalls(paths, points, pointerKind = 'stylus') {
  const driver = createTestDriver({ mmPerPoint: 20, pointerKind });
  addUnderlay(driver.editor, [{ paths }]);
  driver.typeKeys('WA');
  driver.tapPoints(...points);
  return driver.listElements('wall').map(({ id }) => {
    const { minX, minY, maxX, maxY } = getSolidBounds(driver.editor, id);
    return [minX, minY, maxX, maxY].map(value => Math.round(value) + 0);
  });
}

const WALL_POINT = [1000, 0];
const WALL_BOUNDS = [0, -300, 6000, 0];

describe.each(['stylus', 'finger'])('a tap with a %s on a nib', pointerKind => {
  it.each([
    [115, 440],
    [115, 250],
    [100, 80],
    [240, 240],
    [365, 125],
  ])('traces one that is %d thick and %d long', (thickness, length) => {
    const points = [WALL_POINT, [3000 + thickness / 2, length / 2]];

    const bounds = traceWalls(createWallPaths(thickness, length), points, pointerKind);

    expect(bounds).toEqual([WALL_BOUNDS, [3000, 0, 3000 + thickness, length]]);
  });
});

describe('a nib', () => {
  const paths = createWallPaths(115, 250);
  const nibBounds = [3000, 0, 3115, 250];

  it.each([[[2950, 180]], [[3060, 300]]])('is traced by a tap beside it, at %j', point => {
    expect(traceWalls(paths, [WALL_POINT, point])).toEqual([WALL_BOUNDS, nibBounds]);
  });

  it('can be traced before its wall', () => {
    expect(traceWalls(paths, [[3060, 150], WALL_POINT])).toEqual([nibBounds, WALL_BOUNDS]);
  });

  it('can be drawn as a rectangle against its wall', () => {
    const rectangles = [
      createRectanglePath([0, -300], [6000, 0]),
      createRectanglePath([3000, 0], [3115, 250]),
    ];

    expect(traceWalls(rectangles, [WALL_POINT, [3060, 60]])).toEqual([WALL_BOUNDS, nibBounds]);
  });

  it('leaves a tap that is nearer to its wall to that wall', () => {
    expect(traceWalls(paths, [[2900, 30]])).toEqual([WALL_BOUNDS]);
  });
});

describe('short lines that are no nib', () => {
  it('bound a niche', () => {
    expect(traceWalls(createWallPaths(300, -150), [[3150, -100]])).toEqual([WALL_BOUNDS]);
  });

  it('bound a pier between two windows', () => {
    const paths = [
      [0, 1500],
      [1500, 2800],
      [2800, 3200],
      [3200, 4500],
      [4500, 6000],
    ].map(([minX, maxX]) => createRectanglePath([minX, -300], [maxX, 0]));

    expect(traceWalls(paths, [[3000, -150]])).toEqual([WALL_BOUNDS]);
  });
});
