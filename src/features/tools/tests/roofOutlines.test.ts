import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { createRectangleLoop } from '#test/builders/elements';
import { addCurtainWall } from '#test/builders/structure';
import { addWallChain, addWallRectangle } from '#test/builders/walls';

let driver;

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
});

/** Three walls and a glazed south side, with outer faces on the rectangle to (12000, 8000). */
function addGlazedBuilding() {
  addWallChain(driver.editor, [
    [100, 0],
    [100, 7900],
    [11_900, 7900],
    [11_900, 0],
  ]);
  addCurtainWall(driver.editor, [11_900, 0], [100, 0]);
}

function sketchRoof(modeId, ...points) {
  driver.session.activateTool('roof');
  driver.session.setMode(modeId);
  driver.tapPoints(...points);
  driver.pressKey('Enter');
  return driver.listElements('roof')[0];
}

describe('the outline of a roof', () => {
  it('follows the panels of a curtain wall between walls', () => {
    addGlazedBuilding();

    const roof = sketchRoof('buildingOutline', [5000, 3000]);

    expect(new Set(roof.boundary[0])).toEqual(new Set(createRectangleLoop([0, 0], [12_000, 8000])));
  });

  it('has the corners of an L-shaped building of curtain walls', () => {
    const corners = [
      [0, 0],
      [9000, 0],
      [9000, 4000],
      [5000, 4000],
      [5000, 8000],
      [0, 8000],
    ];
    corners.forEach((start, index) =>
      addCurtainWall(driver.editor, start, corners[(index + 1) % corners.length]),
    );

    const roof = sketchRoof('buildingOutline', [2000, 2000]);

    expect(new Set(roof.boundary[0].map(({ x, y }) => [x, y]))).toEqual(new Set(corners));
  });

  it('takes a picked curtain wall as an edge', () => {
    addGlazedBuilding();

    const roof = sketchRoof('pickWalls', [50, 4000], [5000, 7950], [11_950, 4000], [5000, 0]);

    expect(new Set(roof.boundary[0])).toEqual(new Set(createRectangleLoop([0, 0], [12_000, 8000])));
  });

  it('comes from the top storey in a plan that is cut above the building', () => {
    const { editor } = driver;
    ['level-1', 'level-2'].forEach(levelId =>
      addWallRectangle(editor, [0, 0], [9000, 6000], { levelId }),
    );
    const view = editor.model.getRecord('views', 'plan-1');
    const viewRange = { top: 300_000, cut: 300_000, bottom: 0 };
    commitCommand(editor, ({ putRecord }) => putRecord('views', { ...view, viewRange }));

    const roof = sketchRoof('buildingOutline', [2000, 2000]);

    expect(roof).toMatchObject({ levelId: 'level-2', heightOffset: 3000 });
  });

  it('shows a slope of 0° on a flat roof', () => {
    addGlazedBuilding();
    driver.session.activateTool('roof');
    driver.session.setDraftParameter('roofForm', 'flat');

    driver.tapPoints([5000, 3000]);

    expect(driver.getValue('slope:0')).toBe(0);
  });

  it('is refused where no walls enclose the tap', () => {
    expect(() => sketchRoof('buildingOutline', [2000, 2000])).toThrow(
      expect.objectContaining({ code: 'buildingNotFound' }),
    );
  });
});
