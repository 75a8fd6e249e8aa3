import { deleteRecords, moveHandle, setParameter } from '#features/editor/application';
import { getElementGeometry } from '#features/elements/domain';
import {
  createReflection,
  createTranslation,
  getTotalArea,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import { moveRecords, transformInPlan } from '#test/builders/commands';
import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { createRectangleLoop } from '#test/builders/elements';
import { listRoofFaces } from '#test/builders/roofs';
import { addWall, addWallRectangle, getVolumeM3 } from '#test/builders/walls';

const INSIDE = [5000, 3000];
const WEST_EDGE = [0, 2000];
const EAST_EDGE = [12_000, 2000];

/** The outer faces of the walls, which are 3000 high, are on the rectangle to (12000, 8000). */
function createHouseDriver() {
  const driver = createTestDriver({ mmPerPoint: 10 });
  addWallRectangle(driver.editor, [100, 100], [11_900, 7900]);
  return driver;
}

function tapWithTool(driver, toolId, ...points) {
  driver.session.activateTool(toolId);
  driver.tapPoints(...points);
}

function finishRoof(driver) {
  driver.pressKey('Enter');
  return driver.listElements('roof').pop();
}

function createRoofedDriver() {
  const driver = createHouseDriver();
  tapWithTool(driver, 'roof', INSIDE, WEST_EDGE, EAST_EDGE);
  finishRoof(driver);
  return driver;
}

function getBounds(driver, category) {
  return getElementGeometry(driver.editor.model, driver.listElements(category).pop().id).bounds;
}

describe('the roof tool', () => {
  it('makes a roof that follows its walls', () => {
    const driver = createRoofedDriver();
    const eastWall = driver
      .listElements('wall')
      .find(wall => wall.baseLine.every(({ x }) => x === 11_900));

    commitCommand(driver.editor, moveRecords([eastWall.id], [1000, 0]));

    expect(driver.listElements('roof')[0].boundary[0]).toContainEqual({ x: 13_000, y: 8000 });
  });

  it('takes the outline of the walls from one tap, without a garden wall', () => {
    const driver = createHouseDriver();
    addWall(driver.editor, [11_900, 4000], [15_000, 4000]);

    tapWithTool(driver, 'roof', INSIDE);

    expect(new Set(finishRoof(driver).boundary[0])).toEqual(
      new Set(createRectangleLoop([0, 0], [12_000, 8000])),
    );
  });

  it('rests the roof on the walls of the tapped building', () => {
    const driver = createHouseDriver();
    addWallRectangle(driver.editor, [15_000, 0], [18_000, 6000], { height: 2300 });

    tapWithTool(driver, 'roof', [16_000, 3000]);

    expect(finishRoof(driver).heightOffset).toBe(2300);
  });

  it('finds the walls of the level below', () => {
    const driver = createHouseDriver();
    driver.openView('plan-2');

    tapWithTool(driver, 'roof', INSIDE);

    expect(finishRoof(driver)).toMatchObject({ levelId: 'level-2', heightOffset: 0 });
  });

  it('raises a gable wall at a tapped edge', () => {
    const driver = createRoofedDriver();

    expect(getBounds(driver, 'wall').maxZ).toBeCloseTo(
      3000 + 4000 * Math.tan((35 * Math.PI) / 180),
    );
  });

  it('trims only the tapped part of an eave that is drawn as several edges', () => {
    const driver = createTestDriver({ mmPerPoint: 10 });
    driver.session.activateTool('roof');
    driver.session.setMode('line');
    driver.tapPoints([0, 0], [4000, 0], [8000, 0], [12_000, 0], [12_000, 8000], [0, 8000], [0, 0]);
    driver.session.setMode('overhang');

    driver.tapPoints([5000, 0]);

    const faces = listRoofFaces(driver.editor.model, finishRoof(driver).id);
    expect(faces).toHaveLength(4);
    expect(getTotalArea(faces.map(face => face.region)) / 1e6).toBeCloseTo(12.8 * 8.8 - 4 * 0.4);
  });

  it('takes a typed slope for one edge', () => {
    const driver = createHouseDriver();
    tapWithTool(driver, 'roof', INSIDE);

    driver.enterValue('slope:1', 60);

    expect(finishRoof(driver).slopes).toEqual([[35, 60, 35, 35]]);
  });

  it('takes the outer faces of walls that are picked from the inside', () => {
    const driver = createHouseDriver();
    driver.session.activateTool('roof');
    driver.session.setMode('pickWalls');

    driver.tapPoints([5000, 180], [5000, 7820], [180, 3000], [11_820, 3000]);

    expect(new Set(finishRoof(driver).boundary[0])).toEqual(
      new Set(createRectangleLoop([0, 0], [12_000, 8000])),
    );
  });
});

describe('the roof edges tool', () => {
  it('keeps a slope that is set in the properties while it is active', () => {
    const driver = createRoofedDriver();
    const roofIds = driver.listElements('roof').map(roof => roof.id);
    driver.editor.setSelection(roofIds);
    driver.session.activateTool('roofEdges');

    commitCommand(driver.editor, setParameter(roofIds, 'roofSlope', 50));

    expect(finishRoof(driver).slopes[0]).toContain(50);
  });

  it('keeps the ridge in place when one eave loses its overhang', () => {
    const driver = createRoofedDriver();
    const { maxZ } = getBounds(driver, 'roof');
    driver.editor.setSelection([driver.listElements('roof')[0].id]);
    driver.session.activateTool('roofEdges');
    driver.session.setMode('overhang');

    driver.tapPoints([3000, 0]);
    finishRoof(driver);

    expect(getBounds(driver, 'roof')).toMatchObject({
      minY: expect.closeTo(0),
      maxZ: expect.closeTo(maxZ),
    });
  });

  it('turns a tapped gable of the selected roof into a slope', () => {
    const driver = createRoofedDriver();
    driver.editor.setSelection([driver.listElements('roof')[0].id]);

    tapWithTool(driver, 'roofEdges', WEST_EDGE);

    expect(finishRoof(driver).slopes[0].filter(slope => slope === null)).toHaveLength(1);
  });
});

describe('the dormer tool', () => {
  it('slides a dormer that is tapped near the ridge down the slope', () => {
    const driver = createRoofedDriver();

    tapWithTool(driver, 'dormer', [5000, 3500]);

    expect(getBounds(driver, 'dormer').maxY).toBeLessThan(4000);
  });

  it('places a dormer on the face that is tapped in an elevation', () => {
    const driver = createRoofedDriver();
    openSouthElevation(driver);

    tapWithTool(driver, 'dormer', [5000, 3600]);

    expect(driver.listElements('dormer')).toMatchObject([{ point: { x: 5000 } }]);
  });
});

describe('an extrusion roof', () => {
  /** A semicircular vault of radius 6000. */
  function createVaultDriver() {
    const driver = createHouseDriver();
    openSouthElevation(driver);
    driver.session.activateTool('extrusionRoof');
    driver.session.setMode('arc');
    driver.tapPoints([0, 3000], [12_000, 3000], [6000, 9000]);
    return { driver, roof: finishRoof(driver) };
  }

  it('has the volume of its profile over the length of the building and its verges', () => {
    const { driver, roof } = createVaultDriver();

    expect(getVolumeM3(driver.editor.model, [roof.id])).toBeCloseTo(Math.PI * 6.1 * 0.2 * 8.6, 1);
  });

  it('raises the end wall to its curve', () => {
    const { driver } = createVaultDriver();

    const [{ id }] = driver.listElements('wall');

    expect(getElementGeometry(driver.editor.model, id).bounds.maxZ).toBeCloseTo(9000, -1);
  });

  it('is lengthened by its end handle', () => {
    const { driver, roof } = createVaultDriver();
    const position = { x: 0, y: 10_000, z: 0 };

    commitCommand(
      driver.editor,
      moveHandle({ id: roof.id, handleKey: 'end', position, viewFrame: WORLD_FRAME }),
    );

    expect(getBounds(driver, 'roof').maxY).toBeCloseTo(10_000);
  });

  it('follows its reference plane', () => {
    const { driver, roof } = createVaultDriver();
    const plan = createTranslation({ x: 0, y: -500 });

    commitCommand(driver.editor, transformInPlan([roof.workPlaneId], plan));

    expect(getBounds(driver, 'roof').minY).toBeCloseTo(-800);
  });

  it('stays when its reference plane is deleted', () => {
    const { driver, roof } = createVaultDriver();

    commitCommand(driver.editor, deleteRecords([roof.workPlaneId]));

    expect(getBounds(driver, 'roof').minY).toBeCloseTo(-300);
  });

  it('is mirrored to the other side of the axis', () => {
    const { driver, roof } = createVaultDriver();
    const plan = createReflection({ x: 0, y: 0 }, { x: 1, y: 0 });

    commitCommand(driver.editor, transformInPlan([roof.id], plan));

    expect(getBounds(driver, 'roof').minY).toBeCloseTo(-8300);
  });

  it('is refused if its profile turns back', () => {
    const driver = createHouseDriver();
    openSouthElevation(driver);

    tapWithTool(driver, 'extrusionRoof', [0, 3000], [6000, 5000], [4000, 7000]);

    expect(() => finishRoof(driver)).toThrow(expect.objectContaining({ code: 'profileInvalid' }));
  });
});
