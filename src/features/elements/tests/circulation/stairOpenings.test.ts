import { deleteRecords, setParameter } from '#features/editor/application';
import { getBoundsCorners } from '#shared/domain/geometry';
import { addStair, L_PATH, STRAIGHT_PATH, U_PATH } from '#test/builders/circulation';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addSlab, getMaterialVolume, getParameterValue } from '#test/builders/elements';
import { getElementGeometry } from '../../domain';

const SLAB_LOOPS = [getBoundsCorners({ minX: -2000, minY: -2000, maxX: 8000, maxY: 8000 })];
const SLAB_AREA = 10_000 ** 2;

let editor;
let floorId;
beforeEach(() => {
  editor = createTestEditor();
  floorId = addSlab(editor, SLAB_LOOPS, { levelId: 'level-2' });
});

function getOpeningArea(id = floorId) {
  return SLAB_AREA - getMaterialVolume(editor, id, 'concrete') / 200;
}

describe('stair opening', () => {
  it.each([
    ['a straight stair', STRAIGHT_PATH, 4160 * 1000],
    ['an L', L_PATH, 4900 * 1000],
    ['a U and its well', U_PATH, (3900 + 2200) * 1000 + 1820 * 200],
  ])('has the area of %s', (_name, path, expectedArea) => {
    addStair(editor, path);

    expect(getOpeningArea()).toBeCloseTo(expectedArea, 0);
  });

  it('leaves the floor that the stair stands on whole', () => {
    const lowerFloorId = addSlab(editor, SLAB_LOOPS);

    addStair(editor, STRAIGHT_PATH);

    expect(getOpeningArea(lowerFloorId)).toBeCloseTo(0, 0);
  });

  it('reduces the area of a ceiling', () => {
    const ceilingId = addSlab(editor, SLAB_LOOPS, { category: 'ceiling' });

    addStair(editor, STRAIGHT_PATH);

    expect(getParameterValue(editor.model, ceilingId, 'area')).toBeCloseTo(
      SLAB_AREA - 4160 * 1000,
      0,
    );
  });

  it.each([
    ['widened', id => setParameter([id], 'width', 1200), 4160 * 1200],
    ['set not to cut', id => setParameter([id], 'hasOpening', false), 0],
    ['deleted', id => deleteRecords([id]), 0],
  ])('follows a stair that is %s', (_name, createCommand, expectedArea) => {
    const id = addStair(editor, STRAIGHT_PATH);
    getElementGeometry(editor.model, floorId);

    commitCommand(editor, createCommand(id));

    expect(getOpeningArea()).toBeCloseTo(expectedArea, 0);
  });
});
