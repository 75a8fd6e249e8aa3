import { getWallLayout } from '#features/elements/domain';
import { listElementTypes } from '#features/model/domain';
import { calculateBounds2 } from '#shared/domain/geometry';
import { createTestDriver } from '#test/builders/createTestDriver';
import { createRenovation } from '#test/builders/renovations';
import { addUnderlay, createLinePath, createRectanglePath } from '#test/builders/underlays';
import { addWall, addWallLoop } from '#test/builders/walls';

/** A wall that is 200 thick, with openings from 2000 to 2760 and from 4000 to 5510. */
const PIER_PATHS = [
  createRectanglePath([0, -100], [2000, 100]),
  createRectanglePath([2760, -100], [4000, 100]),
  createRectanglePath([5510, -100], [7000, 100]),
];
const QUARTER_BULGE = Math.tan(Math.PI / 8);

let driver;

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 5 });
});

const createFaces = (...yValues) => yValues.map(y => createLinePath(0, y, 6000, y));
const getTypeName = ({ typeId }) => driver.editor.model.getRecord('elementTypes', typeId).name;

describe('a traced wall', () => {
  function traceLayers(layers, ...points) {
    addUnderlay(driver.editor, layers);
    driver.typeKeys('WA');
    driver.tapPoints(...points);
  }

  const tracePaths = (paths, ...points) => traceLayers([{ paths }], ...points);
  const getThickness = () =>
    getWallLayout(driver.listElements('wall')[0], driver.editor.model).thickness;

  it('gets a new type of the drawn thickness', () => {
    tracePaths(createFaces(0, 365), [3000, 0]);

    expect(getThickness()).toBe(365);
    expect(driver.listElements('wall').map(getTypeName)).toEqual(['Traced wall 365']);
  });

  it('shares its type with a wall that is drawn 3 mm thinner', () => {
    tracePaths(createFaces(0, 365, 3000, 3362), [3000, 0], [3000, 3000]);

    expect(driver.listElements('wall').map(getTypeName)).toEqual([
      'Traced wall 365',
      'Traced wall 365',
    ]);
  });

  it('keeps the chosen type if that has the drawn thickness', () => {
    tracePaths(createFaces(0, 203), [3000, 0]);

    expect(driver.listElements('wall')[0].typeId).toBe('wall-200');
  });

  it('keeps the chosen type after a drag to one side', () => {
    tracePaths(createFaces(0, 365));

    driver.dragThrough([
      [3000, 0],
      [3000, 600],
    ]);

    expect(getThickness()).toBe(200);
  });

  it('is a whole number of eighths of an inch in an imperial project', () => {
    driver = createTestDriver({ mmPerPoint: 5, units: 'ft-in' });

    tracePaths(createFaces(0, 153), [3000, 0]);

    expect(getThickness()).toBe(152.4);
  });

  it('spans both leaves of a cavity wall', () => {
    tracePaths(createFaces(0, 115, 240, 415), [3000, 0]);

    expect(getThickness()).toBe(415);
  });

  it('does not span the cupboard behind a partition', () => {
    tracePaths(createFaces(0, 70, 320), [3000, 0]);

    expect(getThickness()).toBe(70);
  });

  it('is not measured on the foundation wall that shares its face', () => {
    traceLayers(
      [
        { name: 'S-STEM-WALL', paths: createFaces(0, 300) },
        { name: 'A-WALL', paths: createFaces(0, 150) },
      ],
      [3000, 0],
    );

    expect(getThickness()).toBe(150);
  });

  it('ends where its thickness changes', () => {
    tracePaths(
      [...createFaces(0), createLinePath(0, 300, 2500, 300), createLinePath(2500, 115, 6000, 115)],
      [2200, 0],
    );

    expect(driver.listBaseLines()).toEqual([[0, 0, 2500, 0]]);
  });

  it('runs through the openings between its piers', () => {
    tracePaths(PIER_PATHS, [3400, -100]);

    expect(driver.listBaseLines()).toEqual([[0, -100, 7000, -100]]);
  });

  it('has a plain opening wherever one is drawn', () => {
    tracePaths(PIER_PATHS, [3400, -100]);

    expect(driver.listElements('opening')).toMatchObject([
      { offsetAlong: 2380, width: 760 },
      { offsetAlong: 4755, width: 1510 },
    ]);
  });

  it('exchanges a plain opening for the door that is placed in it', () => {
    tracePaths(PIER_PATHS, [3400, -100]);

    driver.typeKeys('DR');
    driver.tapPoints([2200, 0]);

    expect(driver.listElements('door')).toMatchObject([{ offsetAlong: 2380 }]);
    expect(driver.listElements('opening')).toMatchObject([{ offsetAlong: 4755 }]);
  });

  it('does not run on to the tick of a dimension', () => {
    tracePaths([PIER_PATHS[0], createLinePath(3000, -100, 3000, 100)], [1000, -100]);

    expect(driver.listBaseLines()).toEqual([[0, -100, 2000, -100]]);
  });

  it('has its exterior outdoors after a tap on its inner face', () => {
    tracePaths(
      [createRectanglePath([0, 0], [6000, 4000]), createRectanglePath([200, 200], [5800, 3800])],
      [3000, 200],
    );

    expect(driver.listBaseLines()).toEqual([[200, 200, 5800, 200]]);
    expect(driver.listElements('wall')).toMatchObject([{ locationLine: 'finishInt', flip: true }]);
  });

  it('shares its endpoint with the wall that it meets at a corner', () => {
    tracePaths(
      [createRectanglePath([0, 0], [6000, 4000]), createRectanglePath([200, 200], [5800, 3800])],
      [3000, 0],
      [6000, 2000],
    );

    expect(driver.listBaseLines()).toEqual([
      [0, 0, 6000, 0],
      [6000, 0, 6000, 4000],
    ]);
  });
});

describe('a door or window in a traced wall', () => {
  function addTracedWall({ symbolPaths = [], wallLayerName = '0', ...wallFields } = {}) {
    addUnderlay(driver.editor, [
      { name: wallLayerName, paths: PIER_PATHS },
      { paths: symbolPaths },
    ]);
    addWall(driver.editor, [0, 0], [7000, 0], wallFields);
  }

  function placeElement(category, x) {
    driver.session.activateTool(category);
    driver.tapPoints([x, 50]);
    return driver.listElements(category).at(-1);
  }

  it('fills the drawn opening', () => {
    addTracedWall();

    expect(placeElement('door', 2200)).toMatchObject({ offsetAlong: 2380, width: 760 });
  });

  it('leaves no distance labels over the next opening', () => {
    addTracedWall();

    placeElement('door', 2200);

    expect(driver.getState().values).toEqual([]);
  });

  it('gets a type that is named for its size', () => {
    addTracedWall();

    expect(getTypeName(placeElement('door', 2200))).toMatch(/ 760 × 2100$/);
  });

  it('reuses the type of an earlier door of its size', () => {
    addTracedWall({ symbolPaths: [createLinePath(4760, -100, 4760, 100)] });
    const typeCount = listElementTypes(driver.editor.model, 'door').length;

    [2200, 4400].forEach(x => placeElement('door', x));

    expect(listElementTypes(driver.editor.model, 'door')).toHaveLength(typeCount + 1);
  });

  it('takes the hinge and the side of the drawn swing', () => {
    addTracedWall({ symbolPaths: [createLinePath(2000, -100, 2760, -860, QUARTER_BULGE)] });

    expect(placeElement('door', 2200)).toMatchObject({
      isHandFlipped: true,
      isFacingFlipped: true,
    });
  });

  it.each([
    ['its glass', '0', [-100, 0, 100]],
    ['the layer of its sills', 'Walls', [-100, 100]],
  ])('finds a window by %s', (_name, wallLayerName, yValues) => {
    addTracedWall({
      wallLayerName,
      symbolPaths: yValues.map(y => createLinePath(4000, y, 5510, y)),
    });

    expect(placeElement('window', 5000)).toMatchObject({ offsetAlong: 4755, width: 1510 });
  });

  it('keeps its own width in a pier', () => {
    addTracedWall();

    expect(placeElement('door', 3400).width).toBe(900);
  });

  it('keeps its own width in a wall of an earlier phase', () => {
    driver = createTestDriver({ mmPerPoint: 5, editor: createRenovation().editor });
    addTracedWall({ phaseCreatedId: 'phase-existing' });

    expect(placeElement('door', 4700).width).toBe(900);
  });
});

describe('a room in a traced plan', () => {
  /** The first line is at the tapped point, and the others follow below it. */
  function placeRoomOnLines(lines, point = [3100, 2050]) {
    const texts = lines.map((text, index) => ({
      text,
      position: { x: 3000, y: 2000 - 300 * index },
      size: 200,
      rotation: 0,
    }));
    addUnderlay(driver.editor, [{ paths: [createRectanglePath([0, 0], [6000, 4000])], texts }]);
    driver.typeKeys('RM');
    driver.tapPoints(point);
    return driver.listElements('room')[0].name;
  }

  it.each([
    [['Kuchyně'], 'Kuchyně'],
    [['Master', 'bedroom'], 'Master bedroom'],
    [['W.C.', '2.4 m²'], 'W.C.'],
    [['Provide a', 'fire door', 'with closer'], 'Room'],
  ])('is named from the tapped lines %j as "%s"', (lines, expectedName) => {
    expect(placeRoomOnLines(lines)).toBe(expectedName);
  });

  it('keeps its own name away from a drawn one', () => {
    expect(placeRoomOnLines(['Kitchen'], [1000, 1000])).toBe('Room');
  });
});

it('lays one floor under all rooms of a building', () => {
  addWallLoop(driver.editor, [
    [0, 0],
    [6000, 0],
    [6000, 4000],
    [0, 4000],
  ]);
  addWall(driver.editor, [3000, 0], [3000, 4000]);
  driver.typeKeys('SB');
  driver.session.setMode('buildingOutline');

  driver.tapPoints([1000, 1000]);
  driver.pressKey('Enter');

  expect(calculateBounds2(driver.listElements('floor')[0].boundary[0])).toEqual({
    minX: -100,
    minY: -100,
    maxX: 6100,
    maxY: 4100,
  });
});
