import { createGrid } from '#features/datums/application';
import { getCurtainGrid, listCurtainDoors } from '#features/elements/domain';
import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { addBeam, addColumn, addFooting } from '#test/builders/structure';
import { addWall } from '#test/builders/walls';

function createDriver() {
  return createTestDriver({ mmPerPoint: 10 });
}

function startTool({ session }, toolId, modeId) {
  session.activateTool(toolId);
  session.setMode(modeId);
}

function addGrids(editor) {
  const lines = [
    ...[0, 6000, 12_000].map(x => ({ start: { x, y: -2000 }, end: { x, y: 8000 } })),
    ...[0, 6000].map(y => ({ start: { x: -2000, y }, end: { x: 14_000, y } })),
  ];
  return lines.map(line => commitCommand(editor, createGrid(line)));
}

describe('grid tool', () => {
  it('moves the last grid to a typed distance from its neighbour', () => {
    const driver = createDriver();
    driver.typeKeys('GR');
    driver.tapPoints([0, 0], [0, 8000], [5900, 0], [5900, 8000]);

    driver.enterValue('last.spacing', 6000);

    expect(
      driver.editor.model
        .listRecords('grids')
        .map(grid => grid.end.x)
        .sort(),
    ).toEqual([0, 6000]);
  });
});

describe('column tool', () => {
  it('rotates the last column by a typed angle', () => {
    const driver = createDriver();
    driver.typeKeys('CL');
    driver.tapPoints([1000, 1000]);

    driver.enterValue('last.rotation', 30);

    expect(driver.listElements('column')).toMatchObject([{ rotation: 30 }]);
  });

  it('fills the free intersections of the grids that a box touches', () => {
    const driver = createDriver();
    addGrids(driver.editor);
    addColumn(driver.editor, [0, 0]);
    startTool(driver, 'column', 'atGrids');

    driver.dragThrough([
      [-1000, -1000],
      [7000, 7000],
    ]);
    driver.session.finishTool();

    expect(driver.listElements('column')).toHaveLength(4);
  });

  it('takes grids that were selected before it started', () => {
    const driver = createDriver();
    driver.editor.setSelection(addGrids(driver.editor));
    startTool(driver, 'column', 'atGrids');

    driver.session.finishTool();

    expect(driver.listElements('column')).toHaveLength(6);
  });
});

describe('beam tool', () => {
  function placeAtGrids(driver) {
    driver.editor.setSelection(addGrids(driver.editor));
    startTool(driver, 'beam', 'atGrids');
    driver.session.finishTool();
  }

  it('spans between neighbouring columns on the selected grids', () => {
    const driver = createDriver();
    [0, 6000, 12_000].forEach(x => addColumn(driver.editor, [x, 0]));
    addColumn(driver.editor, [0, 6000]);

    placeAtGrids(driver);

    expect(new Set(driver.listBaseLines('beam'))).toEqual(
      new Set([
        [0, 0, 0, 6000],
        [0, 0, 6000, 0],
        [6000, 0, 12_000, 0],
      ]),
    );
  });

  it('skips a span that has a beam', () => {
    const driver = createDriver();
    [0, 6000, 12_000].forEach(x => addColumn(driver.editor, [x, 0]));
    addBeam(driver.editor, [0, 0], [6000, 0]);

    placeAtGrids(driver);

    expect(driver.listElements('beam')).toHaveLength(2);
  });

  it('chains beams through the centres of columns', () => {
    const driver = createDriver();
    [
      [1003, 1007],
      [7003, 1007],
      [7003, 5007],
    ].forEach(point => addColumn(driver.editor, point));
    driver.typeKeys('BM');

    driver.tapPoints([1050, 1060], [6930, 980], [7040, 4930]);

    expect(driver.listBaseLines('beam')).toEqual([
      [1003, 1007, 7003, 1007],
      [7003, 1007, 7003, 5007],
    ]);
  });
});

describe('footing tool', () => {
  it('gives each host in a box the footing that suits it', () => {
    const driver = createDriver();
    addColumn(driver.editor, [0, 3000]);
    addWall(driver.editor, [0, 0], [5000, 0]);
    startTool(driver, 'footing', 'severalHosts');

    driver.dragThrough([
      [-1000, -1000],
      [6000, 4000],
    ]);
    driver.session.finishTool();

    expect(
      driver
        .listElements('footing')
        .map(({ typeId }) => typeId)
        .sort(),
    ).toEqual(['footing-pad', 'footing-strip']);
  });
});

describe('rebar tool', () => {
  it('puts a mat into the footing under a tapped column', () => {
    const driver = createDriver();
    const hostId = addFooting(driver.editor, addColumn(driver.editor, [0, 0]));
    startTool(driver, 'rebar', 'barMat');

    driver.tapPoints([0, 0]);

    expect(driver.listElements('rebar')).toMatchObject([{ hostId, shape: 'mat' }]);
  });

  it('reinforces a beam that is overhead in plan', () => {
    const driver = createDriver();
    const hostId = addBeam(driver.editor, [0, 0], [6000, 0]);
    startTool(driver, 'rebar', 'stirrups');

    driver.tapPoints([3000, 0]);

    expect(driver.listElements('rebar')).toMatchObject([{ hostId, shape: 'stirrup' }]);
  });
});

describe('curtain wall tools', () => {
  let driver;

  beforeEach(() => {
    driver = createDriver();
    driver.typeKeys('CW');
    driver.tapPoints([0, 0], [4500, 0]);
  });

  function getGrid() {
    return getCurtainGrid(driver.listElements('curtainWall')[0], driver.editor.model);
  }

  it('add a vertical line in plan at a typed distance', () => {
    startTool(driver, 'curtainGrid', 'addVerticalLine');

    driver.tapPoints([2000, 0]);
    driver.enterValue('last.distanceBefore', 900);

    expect(getGrid().u).toEqual([0, 1500, 2400, 3000, 4500]);
  });

  it('add a horizontal line in an elevation', () => {
    openSouthElevation(driver);
    startTool(driver, 'curtainGrid', 'addHorizontalLine');

    driver.tapPoints([2000, 2110]);

    expect(getGrid().v).toEqual([0, 2100, 3000]);
  });

  it('include the door tool, which turns a cell into a door', () => {
    driver.session.activateTool('door');

    driver.tapPoints([2000, 20]);

    expect(
      listCurtainDoors(driver.listElements('curtainWall')[0], driver.editor.model),
    ).toHaveLength(1);
  });

  it('remove a tapped line', () => {
    startTool(driver, 'curtainGrid', 'removeGridLine');

    driver.tapPoints([3040, 20]);

    expect(getGrid().u).toEqual([0, 1500, 4500]);
  });

  it('glaze an empty cell again in an elevation', () => {
    startTool(driver, 'curtainPanel', 'emptyPanel');
    driver.tapPoints([2000, 0]);
    openSouthElevation(driver);
    driver.session.setMode('glassPanel');

    driver.tapPoints([2000, 1500]);

    expect(driver.listElements('curtainWall')[0].panelOverrides).toEqual([]);
  });
});
