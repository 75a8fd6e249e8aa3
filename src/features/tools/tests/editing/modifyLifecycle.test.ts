import { TOOL_TABLE } from '#features/tools/application';
import { createTestDriver } from '#test/builders/createTestDriver';
import { addSlab, createRectangleLoop } from '#test/builders/elements';
import { addWall } from '#test/builders/walls';

const DRAG = [
  [
    [4000, 0],
    [4000, 2000],
  ],
];
const ON_SELECTED_WALL = [[2000, 0]];
const ON_OTHER_WALL = [[7000, 3000]];

/** `contacts` lists the points of each contact that the tool needs. */
const CASES = [
  { toolId: 'select', contacts: DRAG },
  {
    toolId: 'select',
    contacts: [
      [
        [5000, 0],
        [5500, -1000],
      ],
    ],
  },
  ...['move', 'copy', 'rotate', 'mirrorDrawn', 'array', 'scale', 'offset', 'paste'].map(toolId => ({
    toolId,
    contacts: DRAG,
  })),
  { toolId: 'array', modeId: 'radial', contacts: DRAG },
  { toolId: 'mirror', contacts: [ON_OTHER_WALL] },
  { toolId: 'split', contacts: [ON_SELECTED_WALL] },
  { toolId: 'demolish', contacts: [ON_OTHER_WALL] },
  { toolId: 'attachWalls', contacts: [ON_OTHER_WALL] },
  { toolId: 'align', contacts: [ON_OTHER_WALL, ON_SELECTED_WALL] },
  { toolId: 'trim', contacts: [ON_OTHER_WALL, ON_SELECTED_WALL] },
  { toolId: 'trim', modeId: 'boundary', contacts: [ON_OTHER_WALL, ON_SELECTED_WALL] },
].map(fields => ({ modeId: 'default', ...fields }));

describe.each(CASES)(
  'the $toolId tool (mode: $modeId, case $#)',
  ({ toolId, modeId, contacts }) => {
    const lastContact = contacts[contacts.length - 1];
    const lastPoint = lastContact[lastContact.length - 1];
    let driver, initialWalls, idleOverlay;

    beforeEach(() => {
      driver = createTestDriver({ mmPerPoint: 10 });
      driver.editor.setSelection([addWall(driver.editor, [0, 0], [5000, 0])]);
      addWall(driver.editor, [7000, 1000], [7000, 5000]);
      addSlab(driver.editor, [createRectangleLoop([6000, 0], [8000, 6000])], {
        levelId: 'level-2',
      });
      initialWalls = driver.listElements('wall');
      driver.session.activateTool('copyToClipboard');
      driver.session.activateTool(toolId);
      driver.session.setMode(modeId);
      contacts.slice(0, -1).forEach(points => driver.dragThrough(points));
      idleOverlay = driver.getState().overlay;
      lastContact.forEach((point, index) =>
        driver.sendPointer(index === 0 ? 'down' : 'move', point),
      );
    });

    it('shows a preview during the contact', () => {
      expect(driver.getState().overlay).not.toEqual(idleOverlay);
    });

    it('commits when the contact lifts', () => {
      driver.sendPointer('up', lastPoint);

      expect(driver.listElements('wall')).not.toEqual(initialWalls);
    });

    it('takes one undo step', () => {
      driver.sendPointer('up', lastPoint);

      driver.session.undo();

      expect(driver.listElements('wall')).toEqual(initialWalls);
    });

    it('changes nothing when it is cancelled', () => {
      driver.pressKey('Escape');
      driver.sendPointer('up', lastPoint);

      expect(driver.listElements('wall')).toEqual(initialWalls);
      expect(driver.getState()).toMatchObject({
        toolId,
        overlay: idleOverlay,
        previewCommand: undefined,
      });
    });

    it('changes nothing when a pinch interrupts the contact', () => {
      driver.sendPointer('interrupt', lastPoint);

      expect(driver.listElements('wall')).toEqual(initialWalls);
      expect(driver.getState()).toMatchObject({ overlay: idleOverlay, previewCommand: undefined });
    });

    it('takes the same contact again after a pinch', () => {
      driver.sendPointer('interrupt', lastPoint);

      driver.dragThrough(lastContact);

      expect(driver.listElements('wall')).not.toEqual(initialWalls);
    });
  },
);

it('has a case for every modify tool that commits when a contact lifts', () => {
  // Sketches commit at Done, and Calibrate at a typed distance. They have their own tests.
  const otherToolIds = ['editSketch', 'roofEdges', 'calibrate'];
  const entries = TOOL_TABLE.filter(
    entry => 'tool' in entry && entry.group === 'modify' && !otherToolIds.includes(entry.id),
  );

  expect(new Set(CASES.map(({ toolId }) => toolId))).toEqual(new Set(entries.map(({ id }) => id)));
});
