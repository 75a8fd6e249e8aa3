import { setParameter, splitRecord } from '#features/editor/application';
import { getElementGeometry } from '#features/elements/domain';
import { createReflection, createRotation, createTranslation } from '#shared/domain/geometry';
import { dragHandle, findRefusalCode, moveRecords, transformInPlan } from '#test/builders/commands';
import { commitCommand } from '#test/builders/createTestEditor';
import { addWindow } from '#test/builders/elements';
import { addWall, createEditorWithWall, getVolumeM3 } from '#test/builders/walls';

function createPlane(originZ, slopeAlong, slopeAcross = 0) {
  return { originZ, gradient: { x: slopeAlong, y: slopeAcross } };
}

/** Rises from 2000 at both ends to 3000 at x = 2500. */
const GABLE = {
  topSegments: [
    { start: 0, planes: [createPlane(-1000, 0.4)] },
    { start: 2500, planes: [createPlane(1000, -0.4)] },
  ],
};

/** Rises from 2800 at the right face to 3000 at the left. */
const KNEE_WALL = { topSegments: [{ start: 0, planes: [createPlane(-100, 0, 1)] }] };

/** Without its profile, the wall is 5000 × 200 × 3000. */
function createProfiledWall(profile) {
  return createEditorWithWall({
    height: 3000,
    topConstraint: { kind: 'height' },
    profile: { basePlanes: [], ...profile },
  });
}

/** Returns the centre of the highest vertices as `[x, y, z]`. */
function getApex({ model }, wallId) {
  const { solids, bounds } = getElementGeometry(model, wallId);
  const points = solids
    .flatMap(({ solid }) => solid.vertices)
    .filter(({ z }) => z > bounds.maxZ - 1);
  return ['x', 'y', 'z'].map(
    axis => Math.round(points.reduce((sum, point) => sum + point[axis], 0) / points.length) + 0,
  );
}

describe('the volume of a wall with a profile', () => {
  const level = createPlane(0, 0);

  it.each([
    ['a gable', GABLE, 5 * 2.5 * 0.2],
    [
      'a chamfer',
      { topSegments: [{ start: 0, planes: [level, createPlane(0, 0, 1)] }] },
      3 - (5 * 0.1 * 0.1) / 2,
    ],
    [
      'a step',
      { topSegments: [GABLE.topSegments[0], { start: 1000, planes: [level] }] },
      (2.2 + 4 * 3) * 0.2,
    ],
    [
      'a valley',
      {
        topSegments: [
          { start: 0, planes: [createPlane(-100, 0, 1), createPlane(-100, 0, -1)], isValley: true },
        ],
      },
      3 - (5 * 0.2 * 0.1) / 2,
    ],
    ['a sloped base', { ...GABLE, basePlanes: [createPlane(0, 0.2)] }, 5 * 2 * 0.2],
  ])('follows %s', (_name, profile, expected) => {
    const { editor, wallId } = createProfiledWall(profile);

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(expected, 5);
  });
});

describe('a gable', () => {
  it.each([
    ['moved', createTranslation({ x: 700, y: 300 }), [3200, 300, 3000]],
    ['rotated about its end', createRotation({ x: 5000, y: 0 }, Math.PI / 2), [5000, -2500, 3000]],
    ['mirrored', createReflection({ x: 0, y: 0 }, { x: 0, y: 1 }), [-2500, 0, 3000]],
  ])('follows its wall when that is %s', (_name, plan, expected) => {
    const { editor, wallId } = createProfiledWall(GABLE);

    commitCommand(editor, transformInPlan([wallId], plan));

    expect(getApex(editor, wallId)).toEqual(expected);
  });

  it.each([
    ['start', -1000],
    ['end', 6000],
  ])('continues its slope when the %s is stretched', (handleKey, x) => {
    const { editor, wallId } = createProfiledWall(GABLE);

    commitCommand(editor, dragHandle(wallId, handleKey, [x, 0]));

    expect(getApex(editor, wallId)).toEqual([2500, 0, 3000]);
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(2.5 + 1.8 * 0.2, 5);
  });

  it('stays in place when a neighbour stretches its start', () => {
    const { editor, wallId } = createProfiledWall(GABLE);
    const neighbourId = addWall(editor, [0, 0], [0, 4000]);

    commitCommand(editor, moveRecords([neighbourId], [-500, 0]));

    expect(getApex(editor, wallId)).toEqual([2500, 0, 3000]);
  });

  it('stays in place when its wall is split', () => {
    const { editor, wallId } = createProfiledWall(GABLE);

    const secondId = commitCommand(editor, splitRecord({ id: wallId, point: { x: 1000, y: 0 } }));

    expect([wallId, secondId].map(id => getApex(editor, id))).toEqual([
      [1000, 0, 2400],
      [2500, 0, 3000],
    ]);
  });

  it('rises with the height of its wall', () => {
    const { editor, wallId } = createProfiledWall(GABLE);

    commitCommand(editor, setParameter([wallId], 'height', 4000));

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(5 * 3.5 * 0.2, 5);
  });

  it('refuses a window that crosses its slope', () => {
    const { editor, wallId } = createProfiledWall(GABLE);
    const windowId = addWindow(editor, wallId, 2500, { width: 600, height: 600, sillHeight: 2000 });

    expect(findRefusalCode(editor, moveRecords([windowId], [-1000, 0]))).toBe('openingDoesNotFit');
  });

  it('can be cleared', () => {
    const { editor, wallId } = createProfiledWall(GABLE);

    commitCommand(editor, setParameter([wallId], 'hasProfile', false));

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3, 5);
  });
});

describe('a slope across a wall', () => {
  it('is mirrored with the wall', () => {
    const { editor, wallId } = createProfiledWall(KNEE_WALL);

    commitCommand(
      editor,
      transformInPlan([wallId], createReflection({ x: 0, y: 0 }, { x: 1, y: 0 })),
    );

    expect(getApex(editor, wallId)).toEqual([2500, -100, 3000]);
  });

  it.each([
    ['flip', true],
    ['locationLine', 'finishExt'],
  ])('stays in place when %s changes', (key, value) => {
    const { editor, wallId } = createProfiledWall(KNEE_WALL);

    commitCommand(editor, setParameter([wallId], key, value));

    expect(getApex(editor, wallId)).toEqual([2500, 100, 3000]);
  });
});
