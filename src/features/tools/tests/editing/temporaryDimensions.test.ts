import { createGrid } from '#features/datums/application';
import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { addWindow } from '#test/builders/elements';
import { addWall, addWallRectangle, getVolumeM3 } from '#test/builders/walls';

let driver, editor;

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
  editor = driver.editor;
});

describe('the length of a wall', () => {
  beforeEach(() => {
    addWall(editor, [0, 0], [5000, 0]);
    driver.tapPoints([4000, 0]);
  });

  it('moves the end that is closer to the selecting tap', () => {
    driver.enterValue('length', 4200);

    expect(driver.listBaseLines()).toEqual([[0, 0, 4200, 0]]);
  });

  it.each([
    { control: 'arrow', point: [-100, -540] },
    { control: 'handle', point: [0, 0] },
  ])('moves the other end after a tap on its $control', ({ point }) => {
    driver.tapPoints(point);

    driver.enterValue('length', 4200);

    expect(driver.listBaseLines()).toEqual([[800, 0, 5000, 0]]);
  });

  it('cannot be negative', () => {
    expect(() => driver.enterValue('length', -100)).toThrow(
      expect.objectContaining({ code: 'lengthIsZero' }),
    );
  });
});

describe('in a rectangle of walls', () => {
  let southId;

  beforeEach(() => {
    [southId] = addWallRectangle(editor, [0, 0], [6000, 4000]);
  });

  it('shows the clear distances from a partition to its neighbours', () => {
    editor.setSelection([addWall(editor, [2000, 0], [2000, 4000])]);

    expect([driver.getValue('leftDistance'), driver.getValue('rightDistance')]).toEqual([
      1800, 3800,
    ]);
  });

  it('moves a partition to a typed clear distance', () => {
    editor.setSelection([addWall(editor, [2000, 0], [2000, 4000])]);

    driver.enterValue('rightDistance', 3000);

    expect(driver.listBaseLines()[4]).toEqual([2800, 0, 2800, 4000]);
  });

  it('moves a window to a typed distance from the inner corner', () => {
    editor.setSelection([addWindow(editor, southId, 2000)]);

    driver.enterValue('cornerAfter', 1000);

    expect(driver.listElements('window')[0].offsetAlong).toBe(5900 - 1000);
  });

  it('sets a sill height in an elevation', () => {
    editor.setSelection([addWindow(editor, southId, 2000)]);
    openSouthElevation(driver);

    driver.enterValue('sillHeight', 1100);

    expect(driver.listElements('window')[0].sillHeight).toBe(1100);
  });

  it.each(['elevation', 'heightBelow'])('moves a level by its %s', key => {
    openSouthElevation(driver);
    editor.setSelection(['level-2']);

    driver.enterValue(key, 2750);

    expect(editor.model.getRecord('levels', 'level-2').elevation).toBe(2750);
  });

  it('has no dimensions for a selected wall that the view does not show', () => {
    editor.setSelection([addWall(editor, [0, 0], [5000, 0], { levelId: 'level-2' })]);

    expect(driver.getState().values).toEqual([]);
  });
});

it('sets the height of a wall in an elevation', () => {
  const wallId = addWall(editor, [0, 0], [5000, 0]);
  openSouthElevation(driver);
  editor.setSelection([wallId]);

  driver.enterValue('height', 2000);

  expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(5 * 0.2 * 2);
});

it('moves a grid to a typed distance from the next one', () => {
  const [, gridId] = [0, 5000].map(x =>
    commitCommand(editor, createGrid({ start: { x, y: 0 }, end: { x, y: 9000 } })),
  );
  driver.tapPoints([5000, 3000]);

  driver.enterValue('leftDistance', 7200);

  expect(editor.model.getRecord('grids', gridId).start.x).toBe(7200);
});
