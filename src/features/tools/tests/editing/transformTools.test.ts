import { listLevels } from '#features/model/domain';
import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { addDoor, addWindow } from '#test/builders/elements';
import { addWall } from '#test/builders/walls';

let driver, editor, wallId;

const listWallYs = () => driver.listBaseLines().map(([, y]) => y);
const matchErrorCode = code => expect.objectContaining({ code });

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
  editor = driver.editor;
  wallId = addWall(editor, [0, 0], [5000, 0]);
  editor.setSelection([wallId]);
});

describe('move', () => {
  it('asks for the elements if the tool comes first', () => {
    editor.setSelection([]);
    driver.typeKeys('MV');

    driver.tapPoints([2000, 0]);
    driver.session.finishTool();
    driver.tapPoints([0, 0], [0, 2000]);

    expect(driver.listBaseLines()).toEqual([[0, 2000, 5000, 2000]]);
  });

  it('takes a typed length and angle', () => {
    driver.typeKeys('MV');
    driver.tapPoints([0, 0]);

    driver.typeValues(1250, 90);

    expect(listWallYs()).toEqual([1250]);
  });

  it('corrects the last move after the lift', () => {
    driver.typeKeys('MV');
    driver.dragThrough([
      [0, 0],
      [0, 2000],
    ]);

    driver.enterValue('last.length', 1875);

    expect(listWallYs()).toEqual([1875]);
  });

  it('refuses a pinned wall', () => {
    driver.typeKeys('PNMV');

    expect(() => driver.tapPoints([0, 0], [0, 2000])).toThrow(matchErrorCode('recordPinned'));
  });

  it('moves a window along and up in an elevation', () => {
    editor.setSelection([addWindow(editor, wallId, 1000)]);
    openSouthElevation(driver);
    driver.typeKeys('MV');

    driver.tapPoints([8000, 5000], [8400, 5300]);

    expect(driver.listElements('window')[0]).toMatchObject({ offsetAlong: 1400, sillHeight: 1200 });
  });
});

describe('copy', () => {
  it('repeats, each time from the last copy', () => {
    driver.typeKeys('CO');

    driver.tapPoints([0, 0], [0, 2000], [0, 3000]);
    driver.enterValue('length', 700);

    expect(listWallYs()).toEqual([0, 2000, 3000, 3700]);
  });

  it('continues from a corrected copy', () => {
    driver.typeKeys('CO');
    driver.tapPoints([0, 0], [0, 2000]);

    driver.enterValue('last.length', 1500);
    driver.enterValue('length', 1500);

    expect(listWallYs()).toEqual([0, 1500, 3000]);
  });

  it('offers no choice about elements unless a level is selected', () => {
    driver.typeKeys('CO');

    expect(driver.getState().modeIds).toEqual([]);
  });

  it.each([
    { modeId: 'levelOnly', wallCount: 0 },
    { modeId: 'levelWithElements', wallCount: 1 },
  ])('copies a level with $wallCount walls in the mode $modeId', ({ modeId, wallCount }) => {
    openSouthElevation(driver);
    editor.setSelection(['level-1']);
    driver.typeKeys('CO');
    driver.session.setMode(modeId);

    driver.tapPoints([-1000, 0], [-1000, 6000]);

    const copy = listLevels(editor.model).find(level => level.elevation === 6000);
    expect(driver.listElements('wall').filter(wall => wall.levelId === copy.id)).toHaveLength(
      wallCount,
    );
  });
});

describe('rotate', () => {
  beforeEach(() => driver.typeKeys('RO'));

  it('turns about the middle of the selection by a typed angle', () => {
    driver.typeValues(90);

    expect(driver.listBaseLines()).toEqual([[2500, -2500, 2500, 2500]]);
  });

  it('turns about a dragged centre', () => {
    driver.dragThrough([
      [2500, 0],
      [20, 10],
    ]);

    driver.tapPoints([5000, 0], [30, 3000]);

    expect(driver.listBaseLines()).toEqual([[0, 0, 0, 5000]]);
  });

  it('turns about a centre that is tapped and then placed', () => {
    driver.tapPoints([2500, 0], [5000, 0]);

    driver.typeValues(180);

    expect(driver.listBaseLines()).toEqual([[10_000, 0, 5000, 0]]);
  });

  it('rounds a free drag to an angle step', () => {
    driver.dragThrough([
      [4500, 800],
      [1750, 2020],
    ]);

    expect(driver.getValue('last.angle')).toBe(90);
  });

  it('corrects the last angle', () => {
    driver.typeValues(30);

    driver.enterValue('last.angle', -90);

    expect(driver.listBaseLines()).toEqual([[2500, 2500, 2500, -2500]]);
  });
});

describe('mirror', () => {
  it('copies about a picked line', () => {
    addWall(editor, [0, 2000], [5000, 2000]);
    driver.typeKeys('MM');

    driver.tapPoints([1000, 2000]);

    expect(listWallYs()).toEqual([0, 2000, 4000]);
  });

  it('moves the hinge of a door from 550 to 11450 and keeps the side that it opens to', () => {
    addDoor(editor, wallId, 1000, { isFacingFlipped: false });
    driver.typeKeys('DM');
    driver.session.setMode('withoutCopy');

    driver.dragThrough([
      [6000, 1000],
      [6000, 3000],
    ]);

    // The wall now runs towards -x, so +y is its right, and the hinge is 550 from its start.
    expect(driver.listBaseLines()).toEqual([[12_000, 0, 7000, 0]]);
    expect(driver.listElements('door')).toMatchObject([
      { offsetAlong: 1000, isHandFlipped: false, isFacingFlipped: true },
    ]);
  });
});

it('flips a wall by its handle and leaves its door as it is', () => {
  const door = editor.model.getRecord('elements', addDoor(editor, wallId, 1000));

  driver.tapPoints([2500, 850]);

  expect(driver.listElements('wall')[0].flip).toBe(true);
  expect(driver.listElements('door')).toEqual([door]);
});

describe('array', () => {
  beforeEach(() => driver.typeKeys('AR'));

  it('repeats a picked step', () => {
    driver.enterValue('count', 4);

    driver.tapPoints([0, 0], [0, 1000]);

    expect(listWallYs()).toEqual([0, 1000, 2000, 3000]);
  });

  it('corrects the count and then the step of the last array', () => {
    driver.tapPoints([0, 0], [0, 1000]);

    driver.enterValue('count', 2);
    driver.enterValue('last.length', 1200);

    expect(listWallYs()).toEqual([0, 1200]);
  });

  it.each([1, 2.5, 501])('refuses a count of %d', count => {
    expect(() => driver.enterValue('count', count)).toThrow(matchErrorCode('arrayCountOutOfRange'));
  });

  it('fills the circle around a placed centre when the tool is finished', () => {
    driver.session.setMode('radial');
    driver.dragThrough([
      [2500, 0],
      [-1000, 0],
    ]);
    driver.enterValue('count', 2);

    driver.session.finishTool();

    expect(driver.listBaseLines().map(([x, y]) => [x, y])).toEqual([
      [0, 0],
      [-2000, 0],
    ]);
  });

  it('keeps the preview of the circle while the pointer hovers', () => {
    driver.session.setMode('radial');
    driver.dragThrough([
      [2500, 0],
      [-1000, 0],
    ]);
    const { overlay } = driver.getState();

    driver.sendPointer('hover', [7000, 3000]);

    expect(driver.getState().overlay).toEqual(overlay);
  });

  it('keeps a full circle full when its count changes', () => {
    driver.session.setMode('radial');
    driver.dragThrough([
      [2500, 0],
      [-1000, 0],
    ]);
    driver.enterValue('angle', '');

    driver.enterValue('count', 4);

    expect(driver.listBaseLines().map(([x, y]) => [x, y])).toEqual([
      [0, 0],
      [-1000, 1000],
      [-2000, 0],
      [-1000, -1000],
    ]);
  });
});

describe('scale', () => {
  beforeEach(() => driver.typeKeys('RE'));

  it('takes a typed factor', () => {
    driver.typeValues(2);

    expect(driver.listBaseLines()).toEqual([[-2500, 0, 7500, 0]]);
  });

  it('brings a reference point to a typed distance from the centre', () => {
    driver.dragThrough([
      [2500, 0],
      [0, 0],
    ]);
    driver.tapPoints([5000, 0]);

    driver.enterValue('length', 6200);

    expect(driver.listBaseLines()).toEqual([[0, 0, 6200, 0]]);
  });

  it('refuses a factor of 0', () => {
    expect(() => driver.typeValues(0)).toThrow(matchErrorCode('factorNotPositive'));
  });
});
