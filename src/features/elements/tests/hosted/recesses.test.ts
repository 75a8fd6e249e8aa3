import { setParameter, splitRecord } from '#features/editor/application';
import { getElementGeometry } from '#features/elements/domain';
import { createReflection, createRotation } from '#shared/domain/geometry';
import { findRefusalCode, transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addOpening, addRoom, addWindow, getParameterValue } from '#test/builders/elements';
import { addWallRectangle, createEditorWithWall, getVolumeM3 } from '#test/builders/walls';
import { buildPlanSymbol } from '../buildPlanSymbol';

const WALL = { height: 3000, topConstraint: { kind: 'height' } };
const NICHE = { width: 1000, height: 1000, sillHeight: 500, recess: { side: 'left', depth: 60 } };

/** The wall has 3 m³. The niche spans x = 1500 to 2500, and its back is at y = 40. */
function createEditorWithNiche(fields = {}) {
  const { editor, wallId } = createEditorWithWall(WALL);
  return { editor, wallId, nicheId: addOpening(editor, wallId, 2000, { ...NICHE, ...fields }) };
}

function getBackY({ model }, wallId) {
  const vertices = getElementGeometry(model, wallId).solids.flatMap(({ solid }) => solid.vertices);
  return Math.round(vertices.find(({ y }) => Math.abs(y) < 99).y);
}

describe('a recess', () => {
  it('removes only its depth from the wall', () => {
    const { editor, wallId } = createEditorWithNiche();

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - 0.06, 6);
  });

  it('follows the face of an arc wall', () => {
    const { editor, wallId } = createEditorWithWall({ ...WALL, bulge: 1 });
    const grossVolume = getVolumeM3(editor.model, [wallId]);

    addOpening(editor, wallId, 2000, NICHE);

    expect(grossVolume - getVolumeM3(editor.model, [wallId])).toBeCloseTo((0.06 * 2430) / 2500, 3);
  });

  it('can surround a window as its reveal', () => {
    const { editor, wallId } = createEditorWithNiche();

    addWindow(editor, wallId, 2000, { width: 800, height: 800, sillHeight: 600 });

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - 0.06 - 0.64 * 0.14, 6);
  });

  it('does not change the area of a room', () => {
    const editor = createTestEditor();
    const [wallId] = addWallRectangle(editor, [0, 0], [4200, 3200]);
    const roomId = addRoom(editor, [1000, 1000]);

    addOpening(editor, wallId, 2000, NICHE);

    expect(getParameterValue(editor.model, roomId, 'area')).toBeCloseTo(4000 * 3000);
  });

  it('dashes only its own face in plan', () => {
    const { editor, nicheId } = createEditorWithNiche();

    const [{ contours }] = buildPlanSymbol(editor, nicheId);

    expect(contours.flat().map(({ y }) => y)).toEqual([100, 100]);
  });

  it('draws no dashes over the symbol of a window', () => {
    const { editor, wallId, nicheId } = createEditorWithNiche();

    addWindow(editor, wallId, 2000, { width: 800, height: 800, sillHeight: 600 });

    expect(buildPlanSymbol(editor, nicheId)).toEqual([]);
  });

  it('stays in place when its wall is flipped', () => {
    const { editor, wallId } = createEditorWithNiche();

    commitCommand(editor, setParameter([wallId], 'flip', true));

    expect(getBackY(editor, wallId)).toBe(40);
  });

  it('is mirrored with its wall', () => {
    const { editor, wallId } = createEditorWithNiche();

    commitCommand(
      editor,
      transformInPlan([wallId], createReflection({ x: 0, y: 0 }, { x: 1, y: 0 })),
    );

    expect(getBackY(editor, wallId)).toBe(-40);
  });

  it('moves to the other face when it is rotated by 180°', () => {
    const { editor, wallId, nicheId } = createEditorWithNiche();

    commitCommand(editor, transformInPlan([nicheId], createRotation({ x: 2000, y: 0 }, Math.PI)));

    expect(getBackY(editor, wallId)).toBe(-40);
  });

  it('is divided when its wall is split through it', () => {
    const { editor, wallId } = createEditorWithNiche();

    const secondId = commitCommand(editor, splitRecord({ id: wallId, point: { x: 1750, y: 0 } }));

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(1.75 * 0.6 - 0.25 * 0.06, 6);
    expect(getVolumeM3(editor.model, [secondId])).toBeCloseTo(3.25 * 0.6 - 0.75 * 0.06, 6);
  });
});

describe('the properties of an opening', () => {
  it('make it a recess in the interior face', () => {
    const { editor, wallId, nicheId } = createEditorWithNiche({ recess: undefined });

    commitCommand(editor, setParameter([nicheId], 'recessSide', 'interior'));
    commitCommand(editor, setParameter([nicheId], 'recessDepth', 30));

    expect(getBackY(editor, wallId)).toBe(-70);
  });

  it('make a recess pass through the wall', () => {
    const { editor, wallId, nicheId } = createEditorWithNiche();

    commitCommand(editor, setParameter([nicheId], 'recessSide', 'none'));

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - 0.2, 6);
  });

  it.each([0, 200])('refuse a depth of %d in a wall of 200', depth => {
    const { editor, nicheId } = createEditorWithNiche();

    expect(findRefusalCode(editor, setParameter([nicheId], 'recessDepth', depth))).toBe(
      'recessDepthOutOfRange',
    );
  });
});
