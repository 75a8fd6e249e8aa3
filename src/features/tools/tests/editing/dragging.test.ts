import { createGrid } from '#features/datums/application';
import { getWallLayout } from '#features/elements/domain';
import { calculateBounds2 } from '#shared/domain/geometry';
import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { addDoor, addSlab, addWindow, createRectangleLoop } from '#test/builders/elements';
import { addWall, addWallRectangle } from '#test/builders/walls';

let driver, editor;

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
  editor = driver.editor;
});

describe('dragging a selected wall', () => {
  beforeEach(() => {
    addWallRectangle(editor, [0, 0], [6000, 4000]);
    driver.tapPoints([3000, 0]);
  });

  it('moves it sideways in length steps and stretches its neighbours', () => {
    driver.dragThrough([
      [3000, 0],
      [3400, -1010],
    ]);

    expect(driver.listBaseLines()).toEqual([
      [0, -1000, 6000, -1000],
      [6000, -1000, 6000, 4000],
      [6000, 4000, 0, 4000],
      [0, 4000, 0, -1000],
    ]);
  });

  it('previews the stretched neighbours', () => {
    driver.sendPointer('down', [3000, 0]);
    driver.sendPointer('move', [3000, -1000]);

    const filledPoints = driver
      .getState()
      .overlay.filter(({ fill }) => fill)
      .flatMap(({ contours }) => contours.flat());
    expect(calculateBounds2(filledPoints)).toMatchObject({
      minY: expect.closeTo(-1100),
      maxY: expect.closeTo(4100),
    });
  });

  it('does not snap to the wall itself', () => {
    driver.dragThrough([
      [2500, 0],
      [2500, -150],
    ]);

    expect(driver.listBaseLines()[0]).toEqual([0, -150, 6000, -150]);
  });

  it('snaps the held face to a grid', () => {
    commitCommand(
      editor,
      createGrid({ start: { x: -2000, y: -1234 }, end: { x: 9000, y: -1234 } }),
    );

    driver.dragThrough([
      [2500, -100],
      [2500, -1200],
    ]);

    expect(driver.listBaseLines()[0]).toEqual([0, -1134, 6000, -1134]);
  });

  it('takes a typed distance after the lift', () => {
    driver.dragThrough([
      [3000, 0],
      [3000, -1000],
    ]);

    driver.typeValues(735);

    expect(driver.listBaseLines()[0]).toEqual([0, -735, 6000, -735]);
  });

  it('is refused while the wall is pinned', () => {
    driver.typeKeys('PN');

    expect(() =>
      driver.dragThrough([
        [3000, 0],
        [3000, -1000],
      ]),
    ).toThrow(expect.objectContaining({ code: 'recordPinned' }));
  });
});

describe('a handle in plan', () => {
  it('joins the end of a wall to the end of another', () => {
    editor.setSelection([addWall(editor, [0, 0], [3000, 0])]);
    addWall(editor, [4321, 1234], [4321, 5000]);

    driver.dragThrough([
      [3000, 0],
      [4300, 1200],
    ]);

    expect(driver.listBaseLines()[0]).toEqual([0, 0, 4321, 1234]);
  });

  it('extends an oblique wall in its own direction', () => {
    editor.setSelection([addWall(editor, [0, 0], [4000, 3000])]);

    driver.dragThrough([
      [4000, 3000],
      [4780, 3630],
    ]);

    expect(driver.listBaseLines()[0]).toEqual([0, 0, 4800, 3600]);
  });

  it('bends a wall', () => {
    editor.setSelection([addWall(editor, [0, 0], [4000, 0], { bulge: 0.5 })]);

    driver.dragThrough([
      [2000, -1000],
      [2000, -2000],
    ]);

    expect(driver.listElements('wall')[0].bulge).toBeCloseTo(1);
  });

  it('straightens an arc near its chord', () => {
    editor.setSelection([addWall(editor, [0, 0], [4000, 0], { bulge: 0.5 })]);

    driver.dragThrough([
      [2000, -1000],
      [2100, -60],
    ]);

    expect(driver.listElements('wall')[0].bulge).toBeFalsy();
  });

  it('moves an edge of a floor', () => {
    editor.setSelection([addSlab(editor, [createRectangleLoop([0, 0], [6000, 4000])])]);

    driver.dragThrough([
      [6000, 2000],
      [7000, 2400],
    ]);

    expect(driver.listElements('floor')[0].boundary).toEqual([
      createRectangleLoop([0, 0], [7000, 4000]),
    ]);
  });

  it('slides a door along its wall', () => {
    editor.setSelection([addDoor(editor, addWall(editor, [0, 0], [6000, 0]), 1000)]);

    driver.dragThrough([
      [1000, 0],
      [2200, 500],
    ]);

    expect(driver.listElements('door')[0].offsetAlong).toBe(2200);
  });

  it('flips a door when it is tapped', () => {
    editor.setSelection([
      addDoor(editor, addWall(editor, [0, 0], [6000, 0]), 1000, { isFacingFlipped: false }),
    ]);

    driver.tapPoints([1000, -850]);

    expect(driver.listElements('door')[0].isFacingFlipped).toBe(true);
  });
});

describe('in an elevation', () => {
  let wallId;

  beforeEach(() => {
    wallId = addWall(editor, [0, 0], [6000, 0]);
    openSouthElevation(driver);
  });

  it('drags a sill', () => {
    editor.setSelection([addWindow(editor, wallId, 2000)]);

    driver.dragThrough([
      [2000, 900],
      [2200, 500],
    ]);

    expect(driver.listElements('window')[0]).toMatchObject({ offsetAlong: 2000, sillHeight: 500 });
  });

  it('drags the top of a wall', () => {
    editor.setSelection([wallId]);

    driver.dragThrough([
      [3000, 3000],
      [3000, 3800],
    ]);

    expect(getWallLayout(driver.listElements('wall')[0], editor.model).topElevation).toBe(3800);
  });

  it('raises a wall once when its level is selected with it', () => {
    editor.setSelection([wallId, 'level-1']);

    driver.dragThrough([
      [1000, 2000],
      [1000, 2400],
    ]);

    expect(getWallLayout(driver.listElements('wall')[0], editor.model).baseElevation).toBe(400);
  });

  it('drags a level by its line', () => {
    editor.setSelection(['level-2']);

    driver.dragThrough([
      [-500, 3000],
      [-800, 3400],
    ]);

    expect(editor.model.getRecord('levels', 'level-2').elevation).toBe(3400);
  });
});

it('does not flip a wall that a finger taps beside its flip handle', () => {
  const fingerDriver = createTestDriver({ mmPerPoint: 50, pointerKind: 'finger' });
  fingerDriver.editor.setSelection([addWall(fingerDriver.editor, [0, 0], [8000, 0])]);

  fingerDriver.tapPoints([4000, 0]);

  expect(fingerDriver.listElements('wall')[0].flip).toBe(false);
});
