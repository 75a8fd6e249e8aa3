import { copyRecords, setElementType, setParameter } from '#features/editor/application';
import { createTranslation, getBoundsCorners, getSolidVolume } from '#shared/domain/geometry';
import { findRefusalCode } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addOpening, addSlab, addWindow, getParameterValue } from '#test/builders/elements';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { addBeam, addColumn, addFooting, addRebar, getSolidBounds } from '#test/builders/structure';
import { addWall } from '#test/builders/walls';
import { createRebar } from '../../application';
import { getElementGeometry, listHostedParts } from '../../domain';

const SQUARE = getBoundsCorners({ minX: 0, minY: 0, maxX: 4000, maxY: 4000 });

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

function getValue(id, key) {
  return getParameterValue(editor.model, id, key);
}

const HOSTS = {
  column: () => addColumn(editor, [0, 0]),
  'round column': () => addColumn(editor, [0, 0], { typeId: 'column-round' }),
  'steel column': () => addColumn(editor, [0, 0], { typeId: 'column-i' }),
  beam: () => addBeam(editor, [0, 0], [6000, 0]),
  pad: () => addFooting(editor, addColumn(editor, [0, 0])),
  strip: () => addFooting(editor, addWall(editor, [0, 0], [5000, 0])),
  floor: () => addSlab(editor, [SQUARE]),
  wall: () => addWall(editor, [0, 0], [5000, 0], { typeId: 'wall-cavity' }),
};

describe('reinforcement', () => {
  // A bar ends 30 from a face, and its centre line stays 35 from the faces beside it.
  it.each([
    ['column', { count: 8 }, 8 * 2940],
    ['column', { shape: 'stirrup' }, 16 * 4 * 230],
    ['round column', { count: 6 }, 6 * 2940],
    ['beam', { count: 3, faces: 'bottom' }, 3 * 5940],
    ['beam', { shape: 'stirrup', count: 20 }, 20 * 2 * (230 + 430)],
    ['pad', { shape: 'mat', faces: 'bottom' }, 6 * 1140 + 7 * 940],
    ['strip', { count: 4 }, 2 * 4 * 4940],
    ['floor', { shape: 'mat' }, 4 * 21 * 3940],
    ['wall', { isCrosswise: true, faces: 'top' }, 26 * 2940],
  ])('in a %s with %j has the volume of its bars', (hostName, fields, totalLength) => {
    const id = addRebar(editor, HOSTS[hostName](), fields);

    expect(getValue(id, 'volume') / (Math.PI * 5 ** 2)).toBeCloseTo(totalLength, 0);
  });

  it('has closed solids', () => {
    const hostId = addFooting(editor, addWall(editor, [0, 0], [5000, 0], { bulge: 0.4 }));
    const ids = ['straight', 'stirrup'].map(shape => addRebar(editor, hostId, { shape }));

    const solids = ids.flatMap(id => getElementGeometry(editor.model, id).solids);

    expect(solids.every(({ solid }) => isClosedSolid(solid) && getSolidVolume(solid) > 0)).toBe(
      true,
    );
  });

  it('follows the size of its host', () => {
    const columnId = HOSTS.column();
    const id = addRebar(editor, columnId, { shape: 'stirrup' });

    commitCommand(editor, setElementType([columnId], 'column-600'));
    commitCommand(editor, setParameter([columnId], 'height', 4070));

    expect(getValue(id, 'totalLength')).toBeCloseTo(21 * 2 * (530 + 230), 0);
  });

  it('moves inside stirrups that are added later', () => {
    const beamId = HOSTS.beam();
    const id = addRebar(editor, beamId, { count: 1, faces: 'bottom' });

    addRebar(editor, beamId, { shape: 'stirrup' });

    const { minZ, maxZ } = getSolidBounds(editor, id);
    expect((minZ + maxZ) / 2).toBeCloseTo(2300 + 30 + 10 + 5);
  });

  it('is copied with a footing and its column, in whatever order they are selected', () => {
    const columnId = HOSTS.column();
    const footingId = addFooting(editor, columnId);
    const ids = [addRebar(editor, footingId), footingId, columnId];

    const command = copyRecords(ids, { plan: createTranslation({ x: 5000, y: 0 }), offsetZ: 0 });

    expect(commitCommand(editor, command)).toHaveLength(3);
  });

  it('is copied onto another host', () => {
    const id = addRebar(editor, HOSTS.beam());
    const hostId = addBeam(editor, [0, 4000], [7000, 4000]);

    commitCommand(
      editor,
      copyRecords([id], { plan: createTranslation({ x: 0, y: 4000 }), offsetZ: 0 }),
    );

    expect(listHostedParts(editor.model, hostId, 'rebar')).toHaveLength(1);
  });

  it('keeps its cover around a window', () => {
    const wallId = HOSTS.wall();
    const id = addRebar(editor, wallId, { count: 3, faces: 'top' });

    addWindow(editor, wallId, 2500);

    expect(getValue(id, 'totalLength')).toBeCloseTo(3 * 4940 - 1260, 0);
  });

  it('keeps its cover around a niche', () => {
    const wallId = HOSTS.wall();
    const id = addRebar(editor, wallId, { count: 3, faces: 'top' });
    const recess = { side: 'right', depth: 50 };

    addOpening(editor, wallId, 2500, { width: 1000, height: 1000, sillHeight: 1000, recess });

    expect(getValue(id, 'totalLength')).toBeCloseTo(3 * 4940 - 1060, 0);
  });

  it.each([
    ['beam', { count: 12 }, 'barsTooClose'],
    ['floor', { spacing: 0 }, 'barsTooClose'],
    ['column', { cover: 140 }, 'coverTooLarge'],
    ['wall', { shape: 'mat', cover: 60 }, 'coverTooLarge'],
    ['column', { count: 5 }, 'perimeterCountInvalid'],
    ['column', { shape: 'mat' }, 'matNeedsPlate'],
    ['floor', { shape: 'stirrup' }, 'stirrupsNeedMember'],
    ['steel column', {}, 'hostNotConcrete'],
  ])('in a %s with %j is refused with %s', (hostName, fields, code) => {
    const command = createRebar({ hostId: HOSTS[hostName](), ...fields });

    expect(findRefusalCode(editor, command)).toBe(code);
  });

  it('refuses a second set in the position of the first', () => {
    const hostId = HOSTS.beam();
    addRebar(editor, hostId);

    expect(findRefusalCode(editor, createRebar({ hostId, faces: 'top' }))).toBe(
      'rebarAlreadyPlaced',
    );
  });

  it('refuses an edit that makes its host too small', () => {
    const wallId = HOSTS.wall();
    addRebar(editor, wallId, { shape: 'mat' });

    expect(findRefusalCode(editor, setElementType([wallId], 'wall-100'))).toBe('coverTooLarge');
  });
});
