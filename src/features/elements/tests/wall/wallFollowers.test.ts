import { setElementType } from '#features/editor/application';
import { dragHandle, moveRecords } from '#test/builders/commands';
import { addComponent } from '#test/builders/components';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import {
  addSlab,
  addSlabInEnclosure,
  createLoop,
  createRectangleLoop,
  getParameterValue,
} from '#test/builders/elements';
import { addRoof } from '#test/builders/roofs';
import { addWall, addWallLoop } from '#test/builders/walls';

const FOLLOWING = { shouldFollowWalls: true };
const CORNERS = [
  [0, 0],
  [6000, 0],
  [6000, 4000],
  [0, 4000],
];
const OUTER_FACES = [createRectangleLoop([-100, -100], [6100, 4100])];

describe('an outline that follows walls', () => {
  let editor;
  let wallIds;
  let eastWallId;

  beforeEach(() => {
    editor = createTestEditor();
    wallIds = addWallLoop(editor, CORNERS);
    eastWallId = wallIds[1];
  });

  const getBoundary = id => editor.model.getRecord('elements', id).boundary;

  it.each([
    ['floor', addSlab],
    ['roof', addRoof],
  ])('moves the edge of a %s with its wall', (_category, addElement) => {
    const id = addElement(editor, OUTER_FACES, FOLLOWING);

    commitCommand(editor, moveRecords([eastWallId], [1500, 0]));

    expect(getBoundary(id)).toEqual([createRectangleLoop([-100, -100], [7600, 4100])]);
  });

  it('moves once if all its walls move', () => {
    const id = addSlab(editor, OUTER_FACES, FOLLOWING);

    commitCommand(editor, moveRecords(wallIds, [6000, 500]));

    expect(getBoundary(id)).toEqual([createRectangleLoop([5900, 400], [12_100, 4600])]);
  });

  it('moves once if it is moved together with its walls', () => {
    const id = addSlab(editor, OUTER_FACES, FOLLOWING);

    commitCommand(editor, moveRecords([id, ...wallIds], [100, 0]));

    expect(getBoundary(id)).toEqual([createRectangleLoop([0, -100], [6200, 4100])]);
  });

  it('turns its edge with a wall whose end is dragged', () => {
    const id = addSlab(editor, [createLoop(CORNERS)], FOLLOWING);

    commitCommand(editor, dragHandle(eastWallId, 'end', [7000, 4000]));

    expect(getBoundary(id)).toEqual([
      createLoop([
        [0, 0],
        [6000, 0],
        [7000, 4000],
        [0, 4000],
      ]),
    ]);
  });

  it('keeps a ceiling at the face of a wall that becomes thicker', () => {
    const id = addSlabInEnclosure(editor, [1000, 1000], { ...FOLLOWING, category: 'ceiling' });

    commitCommand(editor, setElementType([eastWallId], 'wall-300'));

    expect(getParameterValue(editor.model, id, 'area')).toBeCloseTo(5750 * 3800, 0);
  });

  it.each([
    ['not set to follow', {}],
    ['pinned', { ...FOLLOWING, pinned: true }],
    ['on the level above', { ...FOLLOWING, levelId: 'level-2' }],
  ])('stays if it is %s', (_name, fields) => {
    const id = addSlab(editor, OUTER_FACES, fields);

    commitCommand(editor, moveRecords([eastWallId], [1500, 0]));

    expect(getBoundary(id)).toEqual(OUTER_FACES);
  });

  it('stays if its edge would cross its opening', () => {
    const boundary = [...OUTER_FACES, createRectangleLoop([4000, 1000], [5000, 2000])];
    const id = addSlab(editor, boundary, FOLLOWING);

    commitCommand(editor, moveRecords([eastWallId], [-1500, 0]));

    expect(getBoundary(id)).toEqual(boundary);
  });

  it('stays if the wall lies along less than half of its edge', () => {
    const boundary = [createRectangleLoop([-100, -100], [6100, 9000])];
    const id = addSlab(editor, boundary, FOLLOWING);

    commitCommand(editor, moveRecords([eastWallId], [-1500, 0]));

    expect(getBoundary(id)).toEqual(boundary);
  });
});

describe('a component that follows walls', () => {
  it.each([
    ['moves with the wall at its back', -400, -1400],
    ['stays if it stands clear of the wall', -450, -450],
  ])('%s', (_name, y, expectedY) => {
    const editor = createTestEditor();
    const id = addComponent(editor, 'kitchenUnit', [2000, y], { ...FOLLOWING, depth: 600 });
    const wallId = addWall(editor, [0, 0], [6000, 0]);

    commitCommand(editor, moveRecords([wallId], [0, -1000]));

    expect(editor.model.getRecord('elements', id).point).toEqual({ x: 2000, y: expectedY });
  });
});
