import { createTestDriver } from '#test/builders/createTestDriver';
import { addDoor, addWindow } from '#test/builders/elements';
import { addWall, getVolumeM3 } from '#test/builders/walls';

let driver, editor, wallId;

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
  editor = driver.editor;
  wallId = addWall(editor, [0, 0], [8000, 0]);
});

describe('align', () => {
  beforeEach(() => {
    addWall(editor, [9000, 700], [12_000, 700]);
    driver.typeKeys('AL');
    driver.tapPoints([2000, 110], [10_000, 590]);
  });

  it('moves the second face onto the first', () => {
    expect(driver.listBaseLines()[1]).toEqual([9000, 200, 12_000, 200]);
  });

  it('takes a gap after the lift', () => {
    driver.enterValue('last.gap', 50);

    expect(driver.listBaseLines()[1]).toEqual([9000, 250, 12_000, 250]);
  });
});

it('aligns a parallel face rather than the end beside it', () => {
  addWall(editor, [9000, 700], [12_000, 700]);
  driver.typeKeys('AL');

  driver.tapPoints([2000, 110], [9000, 630]);

  expect(driver.listBaseLines()[1]).toEqual([9000, 200, 12_000, 200]);
});

describe('trim', () => {
  it('trims one wall and extends the other to their corner', () => {
    addWall(editor, [6000, 1000], [6000, 4000]);
    driver.typeKeys('TR');

    driver.tapPoints([2000, 0], [6000, 3000]);

    expect(driver.listBaseLines()).toEqual([
      [0, 0, 6000, 0],
      [6000, 0, 6000, 4000],
    ]);
  });

  it('ends several walls at one boundary', () => {
    addWall(editor, [2000, 1000], [2000, 4000]);
    addWall(editor, [6000, -2000], [6000, 4000]);
    driver.typeKeys('TR');
    driver.session.setMode('boundary');

    driver.tapPoints([4000, 0], [2000, 3000], [6000, 3000]);

    expect(driver.listBaseLines().slice(1)).toEqual([
      [2000, 0, 2000, 4000],
      [6000, 0, 6000, 4000],
    ]);
  });
});

describe('split', () => {
  beforeEach(() => {
    addDoor(editor, wallId, 1500);
    addWindow(editor, wallId, 6000);
    driver.typeKeys('SL');
  });

  it('gives each part its own opening', () => {
    driver.tapPoints([4000, 0]);

    const [first, second] = driver.listElements('wall');
    expect([...driver.listElements('door'), ...driver.listElements('window')]).toMatchObject([
      { hostWallId: first.id, offsetAlong: 1500 },
      { hostWallId: second.id, offsetAlong: 2000 },
    ]);
  });

  it('divides the volume', () => {
    driver.tapPoints([4000, 0]);

    expect(driver.listElements('wall').map(({ id }) => getVolumeM3(editor.model, [id]))).toEqual([
      expect.closeTo((4 * 3 - 0.9 * 2.1) * 0.2, 6),
      expect.closeTo((4 * 3 - 1.2 * 1.2) * 0.2, 6),
    ]);
  });

  it('is refused inside a door', () => {
    expect(() => driver.tapPoints([1500, 0])).toThrow(
      expect.objectContaining({ code: 'splitAtOpening' }),
    );
  });

  it('takes the length of a part after the lift', () => {
    driver.tapPoints([4000, 0]);

    driver.enterValue('last.cornerBefore', 3210);

    expect(driver.listBaseLines()).toEqual([
      [0, 0, 3210, 0],
      [3210, 0, 8000, 0],
    ]);
  });

  it('prefers the selected wall at a junction', () => {
    addWall(editor, [3000, -2000], [3000, 2000]);
    editor.setSelection([wallId]);

    driver.tapPoints([3000, 0]);

    expect(driver.listBaseLines()[1]).toEqual([3000, -2000, 3000, 2000]);
    expect(driver.listBaseLines()).toHaveLength(3);
  });
});

describe('offset', () => {
  const listWallYs = () => driver.listBaseLines().map(([, y]) => y);

  beforeEach(() => driver.typeKeys('OF'));

  it('copies to the tapped side by the typed distance', () => {
    driver.typeValues(1300);

    driver.tapPoints([2000, -150]);

    expect(listWallYs()).toEqual([0, -1300]);
  });

  it('copies the selected wall towards a distant tap', () => {
    editor.setSelection([wallId]);

    driver.tapPoints([2000, 5000]);

    expect(listWallYs()).toEqual([0, 1000]);
  });

  it('moves the original as far as it is dragged', () => {
    driver.session.setMode('withoutCopy');

    driver.dragThrough([
      [2000, 0],
      [2300, 2410],
    ]);

    expect(listWallYs()).toEqual([2400]);
  });

  it('corrects the last distance', () => {
    driver.dragThrough([
      [2000, 0],
      [2000, -2400],
    ]);

    driver.enterValue('last.distance', 2345);

    expect(listWallYs()).toEqual([0, -2345]);
  });
});
