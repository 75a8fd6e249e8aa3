import { moveHandle, setParameter } from '#features/editor/application';
import { getElementGeometry } from '#features/elements/domain';
import { createReflection, getTotalArea, WORLD_FRAME } from '#shared/domain/geometry';
import { transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createLoop, createRectangleLoop, getParameterValue } from '#test/builders/elements';
import { addRoof, listRoofFaces, listRoofVertices } from '#test/builders/roofs';
import { getVolumeM3 } from '#test/builders/walls';

const RECTANGLE = createRectangleLoop([0, 0], [10_000, 6000]);
const L_SHAPE = createLoop([
  [0, 0],
  [10_000, 0],
  [10_000, 6000],
  [4000, 6000],
  [4000, 10_000],
  [0, 10_000],
]);

function createRoofModel(boundary, fields = {}) {
  const editor = createTestEditor();
  return {
    editor,
    model: editor.model,
    roofId: addRoof(editor, boundary, { heightOffset: 0, ...fields }),
  };
}

function getPlanAreaM2(model, roofId) {
  return getTotalArea(listRoofFaces(model, roofId).map(face => face.region)) / 1e6;
}

describe('a hip roof on an L-shaped footprint', () => {
  it('has a face for each edge', () => {
    const { model, roofId } = createRoofModel([L_SHAPE]);

    expect(listRoofFaces(model, roofId)).toHaveLength(6);
  });

  it('has a ridge over the middle of each wing', () => {
    const { model, roofId } = createRoofModel([L_SHAPE]);

    expect(listRoofVertices(model, roofId)).toEqual(
      expect.arrayContaining([
        [3000, 3000, 1732.05],
        [7000, 3000, 1732.05],
        [2000, 4000, 1154.7],
        [2000, 8000, 1154.7],
      ]),
    );
  });

  it('has the area of the footprint divided by the cosine of the slope', () => {
    const { model, roofId } = createRoofModel([L_SHAPE]);

    expect(getParameterValue(model, roofId, 'area') / 1e6).toBeCloseTo(87.757, 3);
  });

  it('gets gables at the ends of its wings from the gable form', () => {
    const { editor, model, roofId } = createRoofModel([L_SHAPE]);

    commitCommand(editor, setParameter([roofId], 'roofForm', 'gable'));

    expect(model.getRecord('elements', roofId).slopes).toEqual([[30, null, 30, 30, null, 30]]);
  });
});

describe('a gable roof on a trapezium', () => {
  const boundary = [
    createLoop([
      [0, 0],
      [12_000, 0],
      [12_000, 9000],
      [0, 4000],
    ]),
  ];
  const slopes = [[45, null, 45, null]];

  it('has two faces that meet in a rising ridge', () => {
    const { model, roofId } = createRoofModel(boundary, { slopes });

    expect(listRoofFaces(model, roofId)).toHaveLength(2);
    expect(listRoofVertices(model, roofId)).toEqual(
      expect.arrayContaining([
        [0, 1920, 1920],
        [12_000, 4320, 4320],
      ]),
    );
  });

  it('keeps its area when it is mirrored', () => {
    const { editor, model, roofId } = createRoofModel(boundary, { slopes });

    const plan = createReflection({ x: 0, y: 0 }, { x: 1, y: 3 });
    commitCommand(editor, transformInPlan([roofId], plan));

    expect(getParameterValue(model, roofId, 'area') / 1e6).toBeCloseTo(110.309, 3);
  });
});

describe('a footprint roof', () => {
  it('leaves a courtyard open, less the overhang', () => {
    const courtyard = createRectangleLoop([3000, 2000], [7000, 4000]);
    const { model, roofId } = createRoofModel([RECTANGLE, courtyard], { overhang: 500 });

    expect(getPlanAreaM2(model, roofId)).toBeCloseTo(11 * 7 - 3 * 1, 6);
  });

  it('continues its slope below the boundary in the overhang', () => {
    const { model, roofId } = createRoofModel([RECTANGLE], { slope: 45, overhang: 500 });

    expect(listRoofVertices(model, roofId)).toContainEqual([-500, -500, -500]);
  });

  it('has its own overhang at each edge', () => {
    const { model, roofId } = createRoofModel([RECTANGLE], { overhangs: [[500, 250, 0, 250]] });

    expect(getPlanAreaM2(model, roofId)).toBeCloseTo(10.5 * 6.5, 6);
  });

  it.each([
    { shouldTrimEaves: true, ridgeEnd: [3000, 3000, 3000] },
    { shouldTrimEaves: false, ridgeEnd: [2750, 3250, 3250] },
  ])(
    'has its ridge at $ridgeEnd if one eave has no overhang and shouldTrimEaves is $shouldTrimEaves',
    ({ shouldTrimEaves, ridgeEnd }) => {
      const overhangs = [[0, 500, 500, 500]];
      const { model, roofId } = createRoofModel([RECTANGLE], {
        slope: 45,
        overhangs,
        shouldTrimEaves,
      });

      expect(listRoofVertices(model, roofId)).toContainEqual(ridgeEnd);
    },
  );

  it('is flat if every edge is a gable', () => {
    const { model, roofId } = createRoofModel([L_SHAPE], { form: 'flat' });

    expect(getVolumeM3(model, [roofId])).toBeCloseTo(76 * 0.2, 6);
  });

  it('is one plane if one edge slopes, also behind a recess', () => {
    const loop = createLoop([
      [0, 0],
      [3000, 0],
      [3000, 4000],
      [6000, 4000],
      [6000, 0],
      [9000, 0],
      [9000, 7000],
      [0, 7000],
    ]);
    const { model, roofId } = createRoofModel([loop], { slopes: [[10, ...Array(7).fill(null)]] });

    expect(listRoofFaces(model, roofId)).toHaveLength(1);
  });

  it('is a cone on a circle', () => {
    const circle = createLoop([
      [-3000, 0, 1],
      [3000, 0, 1],
    ]);
    const { model, roofId } = createRoofModel([circle], { slope: 45, overhang: 300 });

    const apexZ = Math.max(...listRoofVertices(model, roofId).map(([, , z]) => z));

    expect(apexZ).toBeCloseTo(3000, -1);
  });

  it('joins the tops of faces of different slopes in one ridge', () => {
    const { model, roofId } = createRoofModel([RECTANGLE], { slopes: [[60, null, 20, null]] });

    const [first, second] = getElementGeometry(model, roofId).solids;

    expect(first.solid.bounds.maxZ).toBeCloseTo(second.solid.bounds.maxZ, 2);
  });

  it('stays within its outline where different slopes meet in a hip', () => {
    const { model, roofId } = createRoofModel([RECTANGLE], { slopes: [[25, 60, 25, 60]] });

    const { minX, minY, maxX, maxY } = getElementGeometry(model, roofId).bounds;

    expect((maxX - minX) * (maxY - minY)).toBeCloseTo(60e6, 0);
  });

  it('turns an edge into a gable when its handle is tapped', () => {
    const { editor, model, roofId } = createRoofModel([RECTANGLE]);

    commitCommand(
      editor,
      moveHandle({
        id: roofId,
        handleKey: 'gable:0:1',
        position: WORLD_FRAME.origin,
        viewFrame: WORLD_FRAME,
      }),
    );

    expect(model.getRecord('elements', roofId).slopes).toEqual([[30, null, 30, 30]]);
  });

  it('refuses a vertical slope', () => {
    const { editor, roofId } = createRoofModel([RECTANGLE]);

    const result = editor.runTransaction(setParameter([roofId], 'roofSlope', 90));

    expect(result).toMatchObject({ error: { code: 'slopeOutOfRange' } });
  });
});
