import fc from 'fast-check';
import { drawFillingElevation, getElementGeometry } from '#features/elements/domain';
import {
  dot3,
  intersectRegions,
  mergeBounds3,
  offsetRegions,
  getSolidVolume,
  getTotalArea,
  subtract3,
  uniteRegions,
} from '#shared/domain/geometry';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addDoor, addOpening, addWindow } from '#test/builders/elements';
import { addWall, createEditorWithWall } from '#test/builders/walls';
import { buildPlanSymbol } from '../buildPlanSymbol';

const FILLINGS = [
  ...['door-900', 'door-double', 'door-glazed', 'door-double-glazed'].map(id => [id, addDoor]),
  ...['window-fixed', 'window-1200', 'window-double'].map(id => [id, addWindow]),
];

function listSolids(editor, elementId) {
  return getElementGeometry(editor.model, elementId).solids.map(({ solid }) => solid);
}

/** In a wall along the x axis each part is a prism along y, so its overlap is area times depth. */
function getOverlapVolume(a, b) {
  const depth = Math.min(a.bounds.maxY, b.bounds.maxY) - Math.max(a.bounds.minY, b.bounds.minY);
  const [regionA, regionB] = [a, b].map(({ vertices, faces }) =>
    faces
      .find(face => face.normal.y < -0.99)
      .loops.map(loop => loop.map(index => ({ x: vertices[index].x, y: vertices[index].z }))),
  );
  return depth > 1e-6
    ? depth * getTotalArea(offsetRegions(intersectRegions([regionA], [regionB]), -0.01))
    : 0;
}

describe.each(FILLINGS)('the solids of %s', (typeId, addFilling) => {
  const sizeArbitrary = fc.integer({ min: 200, max: 2100 });
  const solidsArbitrary = fc
    .record({
      wallTypeId: fc.constantFrom('wall-100', 'wall-cavity'),
      width: sizeArbitrary,
      height: sizeArbitrary,
      isHandFlipped: fc.boolean(),
      isFacingFlipped: fc.boolean(),
    })
    .map(({ wallTypeId, ...fields }) => {
      const { editor, wallId } = createEditorWithWall({ typeId: wallTypeId });
      const id = addFilling(editor, wallId, 2500, { ...fields, typeId, sillHeight: 500 });
      return { ...fields, solids: listSolids(editor, id) };
    });

  it('have a volume and do not overlap, at any size', () => {
    fc.assert(
      fc.property(solidsArbitrary, ({ solids }) =>
        solids.every(
          (solid, index) =>
            getSolidVolume(solid) > 0 &&
            solids.slice(0, index).every(other => getOverlapVolume(solid, other) === 0),
        ),
      ),
      { numRuns: 15 },
    );
  });

  it('reach exactly to the rough opening', () => {
    fc.assert(
      fc.property(solidsArbitrary, ({ solids, width, height }) => {
        expect(solids.map(solid => solid.bounds).reduce(mergeBounds3)).toMatchObject({
          minX: 2500 - width / 2,
          maxX: 2500 + width / 2,
          minZ: 500,
          maxZ: 500 + height,
        });
      }),
      { numRuns: 15 },
    );
  });

  describe('in an arc wall', () => {
    const radius = 3000;
    const editor = createTestEditor();
    const wallId = addWall(editor, [0, -radius], [0, radius], { bulge: 1 });
    const id = addFilling(editor, wallId, (Math.PI * radius) / 2, { typeId, width: 1200 });

    it('end at the radial jambs', () => {
      const angles = listSolids(editor, id).flatMap(solid =>
        solid.vertices.map(({ x, y }) => Math.abs(Math.atan2(y, x))),
      );

      expect(Math.max(...angles)).toBeCloseTo(600 / radius, 5);
    });

    it('have faces that are perpendicular to their normals', () => {
      const distances = listSolids(editor, id).flatMap(({ vertices, faces }) =>
        faces.flatMap(({ loops, normal }) =>
          loops
            .flat()
            .map(index => dot3(normal, subtract3(vertices[index], vertices[loops[0][0]]))),
        ),
      );

      expect(Math.max(...distances.map(Math.abs))).toBeCloseTo(0, 6);
    });
  });

  it('give an elevation picture that fills the rough opening', () => {
    const { model } = createTestEditor();
    const type = model.getRecord('elementTypes', typeId);

    const faces = drawFillingElevation(type, model).filter(primitive => primitive.fill);

    const area = getTotalArea(uniteRegions(faces.map(face => face.contours)));
    expect(area / (type.params.width * type.params.height)).toBeCloseTo(1, 2);
  });
});

describe('plan symbols', () => {
  it('give a double door two swing arcs', () => {
    const { editor, wallId } = createEditorWithWall();

    const [arcs] = buildPlanSymbol(
      editor,
      addDoor(editor, wallId, 2000, { typeId: 'door-double' }),
    );

    expect(arcs.contours).toHaveLength(2);
  });

  it('dash both faces of the wall above an opening', () => {
    const { editor, wallId } = createEditorWithWall();

    const symbol = buildPlanSymbol(editor, addOpening(editor, wallId, 2000));

    const contours = [-100, 100].map(y => [1500, 2500].map(x => ({ x, y })));
    expect(symbol).toMatchObject([{ contours, stroke: { dashes: expect.any(Array) } }]);
  });

  it('dash a window above the cut', () => {
    const { editor, wallId } = createEditorWithWall();

    const symbol = buildPlanSymbol(editor, addWindow(editor, wallId, 2000, { sillHeight: 1600 }));

    expect(symbol).toMatchObject([{ stroke: { dashes: expect.any(Array) } }]);
  });

  it.each([
    ['a ceiling plan that is cut above it', { kind: 'ceilingPlan', cutElevation: 2300 }],
    ['a plan that is cut above its wall', { cutElevation: 9000 }],
  ])('omit a door from %s', (_name, viewFields) => {
    const { editor, wallId } = createEditorWithWall();

    expect(buildPlanSymbol(editor, addDoor(editor, wallId, 2000), viewFields)).toEqual([]);
  });
});
