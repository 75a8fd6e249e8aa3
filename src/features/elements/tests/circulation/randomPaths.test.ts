import fc from 'fast-check';
import { ignoreRuleError } from '#shared/domain/errors';
import { convertToRadians, getSolidVolume, hasBoundsOverlap3 } from '#shared/domain/geometry';
import {
  addHostedRailing,
  addRamp,
  addStair,
  getWalkwayLayoutById,
} from '#test/builders/circulation';
import { createTestEditor } from '#test/builders/createTestEditor';
import { getMaterialVolume, listMaterialSolids } from '#test/builders/elements';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { getElementGeometry } from '../../domain';

const RUN_COUNT = 150;

/** `turn` precedes the leg, and `sweep` bends it. Both are in degrees. */
function createShapeArbitrary(sweep) {
  const turn = fc.oneof(fc.constantFrom(0, 90, -90), fc.integer({ min: -130, max: 130 }));
  const leg = fc.record({ length: fc.integer({ min: 800, max: 4000 }), turn, sweep });
  return fc.record({
    legs: fc.array(leg, { minLength: 1, maxLength: 4 }),
    width: fc.integer({ min: 600, max: 1500 }),
  });
}

const walkwayArbitrary = fc.record({
  shape: createShapeArbitrary(fc.oneof(fc.constant(0), fc.integer({ min: -200, max: 200 }))),
  typeId: fc.constantFrom('monolithicStair', 'openTreadStair', 'solidRamp', 'slabRamp'),
  locationLine: fc.constantFrom('centre', 'left', 'right'),
});

function createPath(legs) {
  const path = [[0, 0]];
  let heading = 0;
  legs.forEach(({ length, turn, sweep }, index) => {
    const angle = convertToRadians(heading + turn + sweep / 2);
    const [x, y] = path[index];
    path[index].push(Math.tan(convertToRadians(sweep) / 4));
    path.push([x + length * Math.cos(angle), y + length * Math.sin(angle)]);
    heading += turn + sweep;
  });
  return path;
}

/** Skips the run if the path is refused. */
function addWalkway(editor, { shape: { legs, width }, ...fields }) {
  const addElement = fields.typeId.endsWith('Stair') ? addStair : addRamp;
  const id = ignoreRuleError(() => addElement(editor, createPath(legs), { width, ...fields }));
  fc.pre(id !== undefined);
  return id;
}

function checkWalkways(checkWalkway) {
  const property = fc.property(walkwayArbitrary, walkway => {
    const editor = createTestEditor();
    checkWalkway(editor, addWalkway(editor, walkway));
  });
  fc.assert(property, { numRuns: RUN_COUNT });
}

describe('stairs and ramps on random paths', () => {
  it('have closed solids with positive volumes, and so do their railings', () => {
    checkWalkways((editor, id) => {
      const railingIds = ['left', 'right'].map(side =>
        addHostedRailing(editor, id, side, { typeId: 'glassRailing' }),
      );

      const faultyMaterialIds = [id, ...railingIds]
        .flatMap(elementId => getElementGeometry(editor.model, elementId).solids)
        .filter(({ solid }) => !isClosedSolid(solid) || !(getSolidVolume(solid) > 0))
        .map(part => part.materialId);
      expect(faultyMaterialIds).toEqual([]);
    });
  });

  it('reach their top', () => {
    checkWalkways((editor, id) => {
      const { flights, topElevation } = getWalkwayLayoutById(editor, id);

      expect(flights[flights.length - 1].topElevation).toBeCloseTo(topElevation, 6);
    });
  });

  it('have a handrail in which a vertical piece touches each pair of consecutive runs', () => {
    checkWalkways((editor, id) => {
      const solids = listMaterialSolids(
        editor,
        addHostedRailing(editor, id, 'left', { typeId: 'postRailing' }),
        'timber',
      );

      solids.slice((solids.length + 1) / 2).forEach((joint, index) => {
        const isTouching = run => hasBoundsOverlap3(joint.bounds, run.bounds);
        expect([solids[index], solids[index + 1]].every(isTouching)).toBe(true);
      });
    });
  });

  it('have the volume of their section times their width, for a solid ramp with one landing', () => {
    const property = fc.property(createShapeArbitrary(fc.constant(0)), ({ legs: [leg], width }) => {
      const editor = createTestEditor();

      const id = addWalkway(editor, { shape: { legs: [leg, leg], width }, typeId: 'solidRamp' });

      const expectedVolume = 2 * leg.length * width * (450 / 2);
      expect(getMaterialVolume(editor, id, 'concrete') / expectedVolume).toBeCloseTo(1, 3);
    });
    fc.assert(property, { numRuns: RUN_COUNT });
  });
});
