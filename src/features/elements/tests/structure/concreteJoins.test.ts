import { deleteRecords } from '#features/editor/application';
import { createRotation } from '#shared/domain/geometry';
import { transformInPlan } from '#test/builders/commands';
import { createLayeredType, createTestDocument } from '#test/builders/createTestDocument';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addSlab, createRectangleLoop, getParameterValue } from '#test/builders/elements';
import { addBeam, addColumn } from '#test/builders/structure';
import { addWall, getVolumeM3 } from '#test/builders/walls';

const FINISHED_FLOOR = createLayeredType('floor-finished', 'floor', [
  ['timber', 50, 'finish'],
  ['concrete', 150],
]);

/** Raises the top of a beam from the underside of the floor to its top. */
const IN_FLOOR = { startOffset: 200, endOffset: 200 };

let editor;

beforeEach(() => {
  editor = createTestEditor(createTestDocument({ elementTypes: [FINISHED_FLOOR] }));
});

/** Adds a floor from 2800 to 3000. */
function addFloor(typeId = 'floor-200') {
  return addSlab(editor, [createRectangleLoop([0, 0], [6000, 4000])], {
    levelId: 'level-2',
    typeId,
  });
}

function getScheduledVolumeM3(id) {
  return getParameterValue(editor.model, id, 'volume') / 1e9;
}

describe('a column in a concrete floor', () => {
  it.each([
    ['within it', [2000, 2000], 0.09 * 2.8],
    ['on its corner', [0, 0], 0.09 * 3 - 0.15 * 0.15 * 0.2],
    ['beside it', [-150, 2000], 0.09 * 3],
  ])('loses the shared volume if it stands %s', (_name, point, expectedVolume) => {
    addFloor();

    expect(getScheduledVolumeM3(addColumn(editor, point))).toBeCloseTo(expectedVolume, 6);
  });

  it('continues through the finish', () => {
    addFloor(FINISHED_FLOOR.id);

    expect(getScheduledVolumeM3(addColumn(editor, [2000, 2000]))).toBeCloseTo(0.09 * 2.85, 6);
  });

  it('stays whole if it is of steel', () => {
    addFloor();

    const id = addColumn(editor, [2000, 2000], { typeId: 'column-hollow' });

    expect(getScheduledVolumeM3(id)).toBeCloseTo((0.2 * 0.1 - 0.18 * 0.08) * 3, 6);
  });

  it('is whole again after the floor is deleted', () => {
    const floorId = addFloor();
    const id = addColumn(editor, [2000, 2000]);
    getVolumeM3(editor.model, [id]);

    commitCommand(editor, deleteRecords([floorId]));

    expect(getVolumeM3(editor.model, [id])).toBeCloseTo(0.09 * 3, 6);
  });
});

describe('a concrete beam', () => {
  it('has the volume of its downstand in a concrete floor', () => {
    addFloor();

    const id = addBeam(editor, [0, 2000], [6000, 2000], IN_FLOOR);

    expect(getScheduledVolumeM3(id)).toBeCloseTo(6 * 0.3 * 0.3, 6);
  });

  it.each([
    ['runs along', [0, 0], [5000, 0], 5],
    ['crosses', [2000, -1000], [2000, 1000], 0.3],
  ])('takes its volume out of a wall that it %s', (_name, start, end, sharedLength) => {
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    const wholeVolume = getScheduledVolumeM3(wallId);

    addBeam(editor, start, end);

    expect(wholeVolume - getScheduledVolumeM3(wallId)).toBeCloseTo(sharedLength * 0.2 * 0.5, 6);
  });
});

describe('a frame of two columns, an edge beam, a wall and a floor', () => {
  it.each([0, 0.7])('has the volume of their union at an angle of %d', angle => {
    const ids = [
      addFloor(),
      addColumn(editor, [150, 0]),
      addColumn(editor, [5850, 0]),
      addBeam(editor, [150, 0], [5850, 0], IN_FLOOR),
      addWall(editor, [150, 0], [5850, 0]),
    ];

    commitCommand(editor, transformInPlan(ids, createRotation({ x: 900_000, y: 0 }, angle)));

    const belowFloor = 2 * 0.09 * 2.5 + 5.4 * 0.2 * 2.5 + 6 * 0.3 * 0.3;
    expect(getVolumeM3(editor.model, ids)).toBeCloseTo(belowFloor + 6 * 4.15 * 0.2, 4);
  });
});
