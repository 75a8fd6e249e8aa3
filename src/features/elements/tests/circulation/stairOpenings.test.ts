import { deleteRecords, setParameter } from '#features/editor/application';
import { getBoundsCorners } from '#shared/domain/geometry';
import { addStair, L_PATH, STRAIGHT_PATH, U_PATH } from '#test/builders/circulation';
import { findRefusalCode } from '#test/builders/commands';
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

describe('stair opening that starts where the headroom ends', () => {
  const RISER = 3000 / 17;

  /** The pitch line starts one riser above the base, and the underside of the floor is at 2800. */
  const getCoveredLength = headroom => ((2800 - headroom - RISER) / RISER) * 260;

  it.each([
    ['a straight stair', STRAIGHT_PATH, 4160],
    ['an L', L_PATH, 4900],
  ])('leaves 2100 above the pitch line of %s', (_name, path, length) => {
    const id = addStair(editor, path);

    commitCommand(editor, setParameter([id], 'isOpeningShortened', true));

    expect(getOpeningArea() / 1000).toBeCloseTo(length - getCoveredLength(2100), 2);
  });

  it('covers a landing that has enough headroom', () => {
    addStair(editor, L_PATH, { headroom: 1000 });

    const upperFlightLength = ((3000 - 1800) / RISER) * 260;
    expect(getOpeningArea() / 1000).toBeCloseTo(upperFlightLength, 2);
  });

  it('has the whole outline if the first step lacks the headroom', () => {
    addStair(editor, STRAIGHT_PATH, { headroom: 2700 });

    expect(getOpeningArea()).toBeCloseTo(4160 * 1000, 0);
  });

  it('refuses a headroom of 0', () => {
    const id = addStair(editor, STRAIGHT_PATH, { headroom: 2100 });

    expect(findRefusalCode(editor, setParameter([id], 'headroom', 0))).toBe('headroomOutOfRange');
  });
});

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
