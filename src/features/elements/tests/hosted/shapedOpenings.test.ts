import { setParameter, splitRecord } from '#features/editor/application';
import { getElementGeometry } from '#features/elements/domain';
import { createReflection, createRotation } from '#shared/domain/geometry';
import { findRefusalCode, transformInPlan } from '#test/builders/commands';
import { commitCommand } from '#test/builders/createTestEditor';
import { addOpening } from '#test/builders/elements';
import { createEditorWithWall, getVolumeM3 } from '#test/builders/walls';

const WALL = { height: 3000, topConstraint: { kind: 'height' } };
const SQUARE = { width: 1000, height: 1000, sillHeight: 500 };
/** The area in m² of a regular polygon of 48 corners in a circle of 1 m. */
const CIRCLE_AREA = 24 * 0.5 ** 2 * Math.sin(Math.PI / 24);
/** Its high corner is at the end of the opening. */
const TRIANGLE = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
];

/** The wall is 5000 long and 200 thick, and has 3 m³. The opening spans x = 1500 to 2500. */
function createEditorWithOpening(fields, wallFields = {}) {
  const { editor, wallId } = createEditorWithWall({ ...WALL, ...wallFields });
  return { editor, wallId, openingId: addOpening(editor, wallId, 2000, { ...SQUARE, ...fields }) };
}

/** The triangle leaves one corner of its bounding rectangle, whose low tip is at the sill. */
function getSpandrelTipX({ model }, wallId) {
  const { solid } = getElementGeometry(model, wallId).solids.at(-1);
  return solid.vertices.find(({ z }) => z === 500).x;
}

describe('a shaped opening', () => {
  it.each([
    ['a circle', { shape: 'round' }, CIRCLE_AREA],
    ['an ellipse', { shape: 'round', height: 2000 }, 2 * CIRCLE_AREA],
    ['a round arch', { shape: 'arched', height: 2000 }, 1.5 + CIRCLE_AREA / 2],
    ['a flat arch', { shape: 'arched', height: 250 }, CIRCLE_AREA / 4],
    ['a triangle', { shape: TRIANGLE }, 0.5],
  ])('removes %s from the wall', (_name, fields, area) => {
    const { editor, wallId } = createEditorWithOpening(fields);

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - area * 0.2, 6);
  });

  it('removes the same volume from a rotated wall far from the origin', () => {
    const { editor, wallId } = createEditorWithOpening({ shape: 'round' });

    commitCommand(editor, transformInPlan([wallId], createRotation({ x: 9e5, y: -4e5 }, 0.7)));

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - CIRCLE_AREA * 0.2, 5);
  });

  it('removes only its depth as a recess', () => {
    const recess = { side: 'left', depth: 60 };
    const { editor, wallId } = createEditorWithOpening({ shape: 'round', recess });

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - CIRCLE_AREA * 0.06, 6);
  });

  it('loses its corners to a rectangular recess around it', () => {
    const { editor, wallId } = createEditorWithOpening({ shape: 'round' });

    addOpening(editor, wallId, 2000, { ...SQUARE, recess: { side: 'right', depth: 50 } });

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - 0.05 - CIRCLE_AREA * 0.15, 6);
  });

  it('becomes a rectangle again through its parameter', () => {
    const { editor, wallId, openingId } = createEditorWithOpening({ shape: TRIANGLE });

    commitCommand(editor, setParameter([openingId], 'openingShape', 'rectangular'));

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - 0.2, 6);
  });

  it('is mirrored within its wall', () => {
    const { editor, wallId, openingId } = createEditorWithOpening({ shape: TRIANGLE });
    const reflection = createReflection({ x: 2000, y: 0 }, { x: 2000, y: 1000 });

    commitCommand(editor, transformInPlan([openingId], reflection));

    expect(getSpandrelTipX(editor, wallId)).toBeCloseTo(2500);
  });

  it('is refused in an arc wall', () => {
    const { editor, openingId } = createEditorWithOpening({}, { bulge: 0.3 });

    expect(findRefusalCode(editor, setParameter([openingId], 'openingShape', 'round'))).toBe(
      'shapedOpeningInArc',
    );
  });

  it('is not divided by a split, even as a recess', () => {
    const recess = { side: 'left', depth: 60 };
    const { editor, wallId } = createEditorWithOpening({ shape: 'arched', recess });

    expect(findRefusalCode(editor, splitRecord({ id: wallId, point: { x: 2000, y: 0 } }))).toBe(
      'splitAtOpening',
    );
  });
});
