import fc from 'fast-check';
import { getSolidVolume } from '#shared/domain/geometry';
import { createTestEditor } from '#test/builders/createTestEditor';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { addColumn, addCurtainWall, addFooting } from '#test/builders/structure';
import { addWallChain } from '#test/builders/walls';
import { getElementGeometry } from '../../domain';

const RUN_COUNT = 30;

const cornerPoint = fc.tuple(
  fc.integer({ min: 1000, max: 11_000 }),
  fc.integer({ min: 3000, max: 6000 }),
);

function hasOnlyClosedSolids(editor, ids) {
  return ids
    .flatMap(id => getElementGeometry(editor.model, id).solids)
    .every(({ solid }) => isClosedSolid(solid) && getSolidVolume(solid) > 0);
}

it('keeps walls and footings closed around a column near their corner', () => {
  const column = fc.record({
    typeId: fc.constantFrom('column-600', 'column-round'),
    rotation: fc.integer({ min: 0, max: 359 }),
  });
  fc.assert(
    fc.property(cornerPoint, column, fc.integer({ min: -300, max: 300 }), (end, fields, offset) => {
      const editor = createTestEditor();
      const wallIds = addWallChain(editor, [[0, 0], [6000, 0], end], { typeId: 'wall-cavity' });
      const hostIds = [...wallIds, addColumn(editor, [6000 + offset, offset / 2], fields)];

      const footingIds = hostIds.map(id => addFooting(editor, id, { stemHeight: 400 }));

      return hasOnlyClosedSolids(editor, [...wallIds, ...footingIds]);
    }),
    { numRuns: RUN_COUNT },
  );
});

it('keeps curtain walls closed at a corner of any angle and curvature', () => {
  fc.assert(
    fc.property(cornerPoint, fc.integer({ min: -10, max: 10 }), (end, bulgeTenths) => {
      const editor = createTestEditor();

      const ids = [
        addCurtainWall(editor, [0, 0], [6000, 0], { bulge: bulgeTenths / 10 }),
        addCurtainWall(editor, [6000, 0], end, { borderMullionTypeId: 'mullion-80' }),
      ];

      return hasOnlyClosedSolids(editor, ids);
    }),
    { numRuns: RUN_COUNT },
  );
});
