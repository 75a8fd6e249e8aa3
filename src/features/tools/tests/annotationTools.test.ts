import { createGrid } from '#features/datums/application';
import { deleteRecords } from '#features/editor/application';
import {
  addAnnotation,
  addSection,
  listAnnotationRecords,
  listAnnotationTexts,
} from '#test/builders/annotations';
import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import {
  addDoor,
  addPropertyLine,
  addRoom,
  addSlab,
  addWindow,
  createRectangleLoop,
} from '#test/builders/elements';
import { addRoof } from '#test/builders/roofs';
import { addWall, addWallLoop } from '#test/builders/walls';

let driver;
let editor;
let wallIds;

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
  editor = driver.editor;
  wallIds = addWallLoop(editor, [
    [0, 0],
    [6000, 0],
    [6000, 4000],
    [0, 4000],
  ]);
  addWindow(editor, wallIds[0], 2000);
  addSlab(editor, [createRectangleLoop([0, 0], [6000, 4000])]);
});

describe('the dimension tool', () => {
  beforeEach(() => driver.typeKeys('DI'));

  it('chains faces and jambs', () => {
    driver.tapPoints([-110, 500], [1410, 0], [2590, 0], [6090, 500], [3000, -1500]);

    expect(listAnnotationTexts(editor)).toEqual([['1500', '1200', '3500']]);
  });

  it('measures from a property line to a grid', () => {
    addPropertyLine(editor, [-4000, -1000], [-4000, 6000]);
    commitCommand(
      editor,
      createGrid({ start: { x: -1000, y: -1000 }, end: { x: -1000, y: 6000 } }),
    );

    driver.tapPoints([-4000, 2000], [-1000, 2000], [-2500, 3000]);

    expect(listAnnotationTexts(editor)).toEqual([['3000']]);
  });

  it('measures an oblique property line between its ends', () => {
    addPropertyLine(editor, [-9000, 0], [-6000, 4000]);

    driver.tapPoints([-9000, 0], [-6000, 4000], [-9000, 3000]);

    expect(listAnnotationTexts(editor)).toEqual([['5000']]);
  });

  it('picks the line of a wall that its option names', () => {
    driver.session.setDraftParameter('wallLine', 'centre');

    driver.tapPoints([100, 2000], [5900, 2000], [3000, 2500]);

    expect(listAnnotationTexts(editor)).toEqual([['6000']]);
  });

  it('places the chain at the last pick on Done', () => {
    driver.tapPoints([100, 2000], [5900, 2200]);

    driver.pressKey('Enter');

    expect(listAnnotationRecords(editor)).toMatchObject([{ geometry: [{ y: 2200 }] }]);
  });

  it('adds and removes lines of an existing chain', () => {
    driver.tapPoints([-100, 500], [1400, 0], [3000, -1500]);

    driver.tapPoints([200, -1500], [1400, 0], [2600, 0], [6100, 500]);
    driver.pressKey('Enter');

    expect(listAnnotationTexts(editor)).toEqual([['2700', '3500']]);
  });

  it('spaces a second chain 8 mm from the first on paper', () => {
    driver.tapPoints([-100, 500], [1400, 0], [700, -1500]);

    driver.tapPoints([-100, 500], [6100, 500], [700, -2360]);

    expect(listAnnotationRecords(editor)[1].geometry[0].y).toBe(-2300);
  });

  it('drops a pick whose wall is deleted meanwhile', () => {
    driver.tapPoints([100, 2000], [5900, 2000]);

    commitCommand(editor, deleteRecords([wallIds[1]]));

    expect(driver.getState().canFinish).toBe(false);
  });

  it('measures between the corners and jambs of an elevation', () => {
    openSouthElevation(driver);

    driver.tapPoints([-60, 1500], [1400, 1500], [2600, 1500], [6080, 1500], [3500, -1500]);

    expect(listAnnotationTexts(editor)).toEqual([['1500', '1200', '3500']]);
  });

  it('measures between the levels, sill and head of an elevation', () => {
    openSouthElevation(driver);

    driver.tapPoints([-500, 0], [2000, 900], [2000, 2100], [-500, 3000], [-1500, 1500]);

    expect(listAnnotationTexts(editor)).toEqual([['900', '1200', '900']]);
  });
});

describe('a stroke', () => {
  beforeEach(() => driver.typeKeys('DQ'));

  it('dimensions every wall face that it crosses, square to the walls', () => {
    addWall(editor, [3500, 0], [3500, 4000], { typeId: 'wall-100' });

    driver.dragThrough([
      [-800, 1700],
      [6900, 2300],
    ]);

    expect(listAnnotationTexts(editor)).toEqual([['200', '3350', '100', '2350', '200']]);
  });

  it('dimensions the grids if it crosses no wall', () => {
    [0, 6000, 10_500].forEach(x =>
      commitCommand(editor, createGrid({ start: { x, y: -3000 }, end: { x, y: 6000 } })),
    );

    driver.dragThrough([
      [-800, -2000],
      [11_000, -2100],
    ]);

    expect(listAnnotationTexts(editor)).toEqual([['6000', '4500']]);
  });

  it('dimensions the floors that a section cuts', () => {
    addSlab(editor, [createRectangleLoop([0, 0], [6000, 4000])], { levelId: 'level-2' });
    driver.openView(addSection(editor, 2000));

    driver.dragThrough([
      [3000, -900],
      [3100, 3600],
    ]);

    expect(listAnnotationTexts(editor)).toEqual([['200', '2800', '200']]);
  });

  it('is refused where it crosses nothing', () => {
    expect(() =>
      driver.dragThrough([
        [1000, 2000],
        [3000, 2000],
      ]),
    ).toThrow(expect.objectContaining({ code: 'nothingToMeasure' }));
  });
});

it('dimensions a facade with one tap, also on a window', () => {
  driver.typeKeys('DF');

  driver.tapPoints([2000, 0]);

  expect(listAnnotationTexts(editor)).toEqual([['1500', '1200', '3500'], ['6200']]);
});

it.each([
  { position: [12_000, 800], expected: '45°' },
  { position: [9000, 1500], expected: '135°' },
])('measures the angle of $expected that contains the last tap', ({ position, expected }) => {
  addAnnotation(editor, 'detailLine', {
    points: [
      [10_000, 0],
      [14_000, 0],
    ],
  });
  addAnnotation(editor, 'detailLine', {
    points: [
      [10_000, 0],
      [13_000, 3000],
    ],
  });
  driver.session.activateTool('angleDimension');

  driver.tapPoints([13_000, 0], [12_000, 2000], position);

  expect(listAnnotationTexts(editor).flat()).toEqual([expected]);
});

it('measures the pitch of a roof against a level in a section', () => {
  addRoof(editor, [createRectangleLoop([0, 0], [6000, 9000])], {
    form: 'gable',
    slope: 30,
    heightOffset: 3500,
  });
  driver.openView(addSection(editor, 7000));
  driver.session.activateTool('angleDimension');
  const roofTop = 3500 + 2000 * Math.tan(Math.PI / 6) + 200 / Math.cos(Math.PI / 6);

  driver.tapPoints([2000, roofTop], [-2000, 3000], [3000, 3500]);

  expect(listAnnotationTexts(editor)).toEqual([['30°']]);
});

it('measures the radius of the tapped face of a curved wall', () => {
  addWall(editor, [10_000, 0], [14_000, 0], { bulge: 1 });
  driver.session.activateTool('radiusDimension');

  driver.tapPoints([12_000, -2100], [13_000, -3500]);

  expect(listAnnotationTexts(editor)).toEqual([['R 2100']]);
});

describe('tagging', () => {
  beforeEach(() => {
    addRoom(editor, [3000, 2000], { name: 'Hall' });
  });

  it('gives a dragged tag a leader', () => {
    driver.typeKeys('TG');

    driver.dragThrough([
      [2000, 0],
      [2500, -1500],
    ]);

    expect(listAnnotationRecords(editor)).toMatchObject([
      { hasLeader: true, geometry: [{ x: 500, y: -1500 }] },
    ]);
  });

  it('refuses a second tap on a tagged element', () => {
    driver.typeKeys('TG');
    driver.tapPoints([2000, 0]);

    expect(() => driver.tapPoints([2000, 0])).toThrow(
      expect.objectContaining({ code: 'alreadyTagged' }),
    );
  });

  it('tags the room in a section, not the wall beyond it', () => {
    driver.openView(addSection(editor, 2000));
    driver.typeKeys('TG');

    driver.tapPoints([3000, 1500]);

    expect(listAnnotationTexts(editor)[0]).toContain('Hall');
  });

  it('tags all rooms, doors and windows of the plan only', () => {
    addDoor(editor, wallIds[1], 2000);
    addDoor(editor, addWall(editor, [0, 0], [6000, 0], { levelId: 'level-2' }), 4000);
    addRoom(editor, [3000, 2000], { levelId: 'level-2' });

    driver.typeKeys('TA');

    expect(listAnnotationRecords(editor)).toHaveLength(3);
  });

  it('tags all selected walls', () => {
    editor.setSelection(wallIds);

    driver.typeKeys('TA');

    expect(listAnnotationRecords(editor).map(({ refs }) => refs[0].elementId)).toEqual(wallIds);
  });

  it('leaves a tagged room selectable', () => {
    driver.typeKeys('TA');

    driver.tapPoints([1000, 3000]);

    expect(editor.store.getState().selectedIds).toEqual([driver.listElements('room')[0].id]);
  });
});

it('attaches a spot elevation to the edge near a tap in an elevation', () => {
  openSouthElevation(driver);
  driver.typeKeys('EL');

  driver.tapPoints([2000, 2140]);

  expect(listAnnotationTexts(editor)).toEqual([['+2100']]);
});
