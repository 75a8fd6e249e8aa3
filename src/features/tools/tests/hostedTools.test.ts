import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { addWall, addWallChain } from '#test/builders/walls';

/** The south wall runs from (0, 0) to (8000, 0), with a partition at x = 5000 on its north side. */
function createHouseDriver(shortcut) {
  const driver = createTestDriver({ shortcut, mmPerPoint: 20 });
  addWallChain(driver.editor, [
    [0, 4000],
    [0, 0],
    [8000, 0],
    [8000, 4000],
  ]);
  addWall(driver.editor, [5000, 0], [5000, 4000]);
  return driver;
}

describe('a door in plan', () => {
  it.each([
    [160, false],
    [-160, true],
  ])('opens to the side that is touched at y = %d', (y, isFacingFlipped) => {
    const driver = createHouseDriver('DR');

    driver.tapPoints([1500, y]);

    expect(driver.listElements('door')).toMatchObject([{ isFacingFlipped }]);
  });

  it('has its hinge towards the nearer corner', () => {
    const driver = createHouseDriver('DR');

    driver.tapPoints([1000, 100], [4000, 100]);

    expect(driver.listElements('door')).toMatchObject([
      { isHandFlipped: false },
      { isHandFlipped: true },
    ]);
  });

  it.each([
    ['inner', 100, 'last.cornerAfter', 4900 - 1234],
    ['outer', -100, 'last.cornerBefore', -100 + 1234],
  ])('is measured from the corners of the %s face', (_, y, key, offsetAlong) => {
    const driver = createHouseDriver('DR');
    driver.tapPoints([1500, y]);

    driver.enterValue(key, 1234);

    expect(driver.listElements('door')).toMatchObject([{ offsetAlong }]);
  });

  it('has its hinge towards the farther corner with the flip option', () => {
    const driver = createHouseDriver('DR');
    driver.session.setDraftParameter('isHandFlipped', true);

    driver.tapPoints([1000, 100]);

    expect(driver.listElements('door')).toMatchObject([{ isHandFlipped: true }]);
  });

  it('takes a distance from the nearer corner while it hovers', () => {
    const driver = createHouseDriver('DR');
    driver.sendPointer('hover', [7000, 100]);

    driver.typeValues(750);

    expect(driver.listElements('door')).toMatchObject([{ offsetAlong: 7900 - 750 }]);
  });

  it('is corrected by typing while the pointer still rests on it', () => {
    const driver = createHouseDriver('DR');
    driver.tapPoints([1500, 100]);
    driver.sendPointer('hover', [1540, 120]);

    driver.typeValues(750);

    expect(driver.listElements('door')).toMatchObject([{ offsetAlong: 850 }]);
  });

  it.each([
    ['the middle of the room', 2650, 2500],
    ['clear of a corner', 400, 100 + 450],
  ])('snaps to %s', (_, x, offsetAlong) => {
    const driver = createHouseDriver('DR');

    driver.tapPoints([x, 100]);

    expect(driver.listElements('door')).toMatchObject([{ offsetAlong }]);
  });

  it('is refused on a wall that is too short', () => {
    const driver = createTestDriver({ shortcut: 'DR' });
    addWall(driver.editor, [0, 0], [600, 0]);

    expect(() => driver.tapPoints([300, 0])).toThrow(
      expect.objectContaining({ code: 'openingDoesNotFit' }),
    );
  });

  it('can be typed into place after a refusal', () => {
    const driver = createHouseDriver('DR');
    driver.tapPoints([1000, 100]);
    expect(() => driver.tapPoints([1500, 100])).toThrow();

    driver.enterValue('cornerBefore', 2000);

    expect(driver.listElements('door')).toHaveLength(2);
  });
});

describe('in an elevation', () => {
  it('a window is centred on the tapped height', () => {
    const driver = createHouseDriver('WN');
    openSouthElevation(driver);

    driver.tapPoints([2010, 2020]);

    expect(driver.listElements('window')).toMatchObject([
      { offsetAlong: 2000, sillHeight: 2000 - 600 },
    ]);
  });

  it('a door stands on the storey that is tapped', () => {
    const driver = createTestDriver({ shortcut: 'DR' });
    addWall(driver.editor, [0, 0], [8000, 0], { height: 6000 });
    openSouthElevation(driver);

    driver.tapPoints([2000, 4300]);

    expect(driver.listElements('door')).toMatchObject([{ sillHeight: 3000 }]);
  });

  it('a level takes a typed storey height', () => {
    const driver = createHouseDriver('');
    openSouthElevation(driver);
    driver.typeKeys('LL');
    driver.tapPoints([2000, 5600]);

    driver.enterValue('last.storeyHeight', 2750);

    expect(
      driver.editor.model
        .listRecords('levels')
        .map(level => level.elevation)
        .sort(),
    ).toEqual([0, 3000, 5750]);
  });
});
