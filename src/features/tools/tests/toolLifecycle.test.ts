import { TOOL_TABLE } from '#features/tools/application';
import { addLibraryFamily } from '#test/builders/components';
import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { createRectangleLoop } from '#test/builders/elements';
import { addRoof } from '#test/builders/roofs';
import { addCurtainWall } from '#test/builders/structure';
import { addWall, addWallRectangle } from '#test/builders/walls';

const LINE = [
  [
    [1000, 1000],
    [3000, 2500],
  ],
];
const ARC = [...LINE, [[1500, 2500]]];
const ON_WALL = [
  [
    [1900, -100],
    [2000, -100],
  ],
];
const IN_ROOM = [[[2000, 2000]]];
const ON_FACADE = [[[2000, 1500]]];

/** `contacts` lists the points of each contact that the tool needs. `table` gets the new record. */
const CASES = [
  { toolId: 'wall', modeId: 'line', contacts: LINE },
  { toolId: 'wall', modeId: 'rectangle', contacts: LINE, recordCount: 4 },
  { toolId: 'wall', modeId: 'arc', contacts: ARC },
  { toolId: 'wall', modeId: 'freehand', contacts: LINE },
  ...['door', 'window', 'opening'].flatMap(toolId => [
    { toolId, contacts: ON_WALL },
    { toolId, contacts: ON_FACADE, isInElevation: true },
  ]),
  ...['againstWalls', 'dragToRotate'].map(modeId => ({
    toolId: 'component',
    modeId,
    contacts: ON_WALL,
  })),
  { toolId: 'room', contacts: IN_ROOM },
  ...['floor', 'ceiling'].flatMap(toolId => [
    { toolId, modeId: 'enclosure', contacts: IN_ROOM },
    { toolId, modeId: 'rectangle', contacts: LINE },
  ]),
  { toolId: 'roof', contacts: IN_ROOM },
  { toolId: 'extrusionRoof', contacts: LINE, isInElevation: true },
  ...['dormer', 'roofWindow'].map(toolId => ({ toolId, contacts: IN_ROOM, hasRoof: true })),
  ...['stair', 'ramp'].map(toolId => ({ toolId, contacts: LINE, recordCount: 3 })),
  { toolId: 'railing', contacts: LINE },
  ...['curtainWall', 'beam'].map(toolId => ({ toolId, contacts: LINE })),
  ...['curtainGrid', 'curtainPanel'].map(toolId => ({
    toolId,
    contacts: IN_ROOM,
    hasCurtainWall: true,
    recordCount: 0,
  })),
  { toolId: 'column', contacts: IN_ROOM },
  ...['footing', 'rebar'].map(toolId => ({ toolId, contacts: ON_WALL })),
  { toolId: 'footing', modeId: 'severalHosts', contacts: ON_WALL },
  { toolId: 'roomSeparator', contacts: LINE },
  { toolId: 'propertyLine', contacts: LINE },
  { toolId: 'grid', contacts: LINE, table: 'grids' },
  { toolId: 'referencePlane', contacts: LINE, table: 'referencePlanes' },
  { toolId: 'level', contacts: [[[2000, 6000]]], table: 'levels', isInElevation: true },
  { toolId: 'camera', contacts: LINE, table: 'views' },
  { toolId: 'section', contacts: LINE, table: 'views' },
  { toolId: 'elevation', contacts: IN_ROOM, table: 'views' },
  ...[
    { toolId: 'dimension', contacts: [[[100, 2000]], [[5900, 2000]]], cancelCount: 2 },
    {
      toolId: 'strokeDimension',
      contacts: [
        [
          [-500, 2000],
          [6500, 2000],
        ],
      ],
    },
    { toolId: 'facadeDimension', contacts: ON_WALL },
    { toolId: 'angleDimension', contacts: [[[100, 2000]], [[3000, 100]]], cancelCount: 2 },
    { toolId: 'radiusDimension', contacts: [[[12_000, -2100]]], hasCurvedWall: true },
    { toolId: 'tag', contacts: ON_WALL },
    { toolId: 'text', contacts: LINE, recordCount: 0 },
    { toolId: 'spotElevation', contacts: IN_ROOM },
    { toolId: 'spotElevation', contacts: ON_FACADE, isInElevation: true },
    { toolId: 'detailLine', contacts: LINE },
    { toolId: 'detailLine', modeId: 'arc', contacts: ARC, isInElevation: true },
    { toolId: 'filledRegion', modeId: 'rectangle', contacts: LINE },
  ].map(fields => ({ ...fields, table: 'annotations' })),
  { toolId: 'measure', contacts: LINE, recordCount: 0 },
].map(fields => ({
  modeId: 'default',
  table: 'elements',
  recordCount: 1,
  cancelCount: 1,
  isInElevation: false,
  ...fields,
}));

describe.each(CASES)(
  'the $toolId tool (mode: $modeId, in an elevation: $isInElevation)',
  testCase => {
    const { toolId, modeId, contacts, table, recordCount, isInElevation } = testCase;
    const lastContact = contacts[contacts.length - 1];
    const lastPoint = lastContact[lastContact.length - 1];
    let driver;
    let initialDocument;

    const getDocument = () => driver.editor.store.getState().document;

    beforeEach(() => {
      driver = createTestDriver({ mmPerPoint: 10 });
      addWallRectangle(driver.editor, [0, 0], [6000, 4000]);
      addLibraryFamily(driver.editor, 'sofa');
      if (testCase.hasRoof) {
        addRoof(driver.editor, [createRectangleLoop([0, 0], [6000, 4000])], {
          form: 'shed',
          slope: 45,
        });
      }
      if (testCase.hasCurtainWall) {
        addCurtainWall(driver.editor, [0, 2000], [6000, 2000]);
      }
      if (testCase.hasCurvedWall) {
        addWall(driver.editor, [10_000, 0], [14_000, 0], { bulge: 1 });
      }
      if (isInElevation) {
        openSouthElevation(driver);
      }
      initialDocument = getDocument();
      driver.session.activateTool(toolId);
      driver.session.setMode(modeId);
      contacts.slice(0, -1).forEach(points => driver.dragThrough(points));
      lastContact.forEach((point, index) =>
        driver.sendPointer(index === 0 ? 'down' : 'move', point),
      );
    });

    it('commits after the contact lifts', () => {
      driver.sendPointer('up', lastPoint);
      driver.pressKey('Enter');

      expect(getDocument()[table].size - initialDocument[table].size).toBe(recordCount);
    });

    it('leaves no mark when it is cancelled', () => {
      for (let count = 0; count < testCase.cancelCount; count++) {
        driver.pressKey('Escape');
      }
      driver.sendPointer('up', lastPoint);

      expect(getDocument()).toBe(initialDocument);
      expect(driver.getState()).toMatchObject({
        toolId,
        overlay: [],
        values: [],
        previewCommand: undefined,
      });
    });

    it('changes nothing when a pinch interrupts the contact', () => {
      driver.sendPointer('interrupt', lastPoint);
      driver.pressKey('Enter');

      expect(getDocument()).toBe(initialDocument);
    });

    it('takes the same contact again after a pinch', () => {
      driver.sendPointer('interrupt', lastPoint);

      driver.dragThrough(lastContact);
      driver.pressKey('Enter');

      expect(getDocument()[table].size - initialDocument[table].size).toBe(recordCount);
    });
  },
);

it('has a case for every tool that draws', () => {
  const toolIds = TOOL_TABLE.filter(entry => 'tool' in entry && entry.group !== 'modify').map(
    entry => entry.id,
  );

  expect(new Set(CASES.map(({ toolId }) => toolId))).toEqual(new Set(toolIds));
});
