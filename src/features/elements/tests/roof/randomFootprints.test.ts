import fc from 'fast-check';
import { findSketchFault, getElementGeometry } from '#features/elements/domain';
import {
  createRotation,
  getSolidVolume,
  getTotalArea,
  transformPoint,
  uniteRegions,
} from '#shared/domain/geometry';
import { createLayeredType, createTestDocument } from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createRectangleLoop } from '#test/builders/elements';
import { addRoof, listRoofFaces } from '#test/builders/roofs';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { listTopSteps } from './listTopSteps';

const RUN_COUNT = Number(process.env.FOOTPRINT_COUNT ?? 50);
const GRID_STEP_MM = 1500;
const MAXIMUM_VERTEX_COUNT = 48;

/** Relative. Vertices within 0.01 mm of each other are merged. */
const MAXIMUM_AREA_ERROR = 1e-5;

const LAYERED_TYPE = createLayeredType('roof-layered', 'roof', [
  ['brick', 50],
  ['timber', 150],
]);

const gridIndex = fc.integer({ min: 0, max: 7 });
const gridSize = fc.integer({ min: 1, max: 6 });
const repeatPerVertex = arbitrary =>
  fc.array(arbitrary, { minLength: MAXIMUM_VERTEX_COUNT, maxLength: MAXIMUM_VERTEX_COUNT });
const errorRatio = fc.integer({ min: -1000, max: 1000 }).map(value => value / 1000);

/** Rectangles on a grid give many simultaneous events, and survey errors make them nearly so. */
const footprints = fc
  .record({
    rectangles: fc.array(fc.tuple(gridIndex, gridIndex, gridSize, gridSize), {
      minLength: 1,
      maxLength: 7,
    }),
    rotation: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 628 })),
    surveyError: fc.constantFrom(0, 0, 0.02, 1, 40),
    errorRatios: repeatPerVertex(fc.tuple(errorRatio, errorRatio)),
    slopes: fc.oneof(
      ...[[30], [40, 40, null], [15, 30, 45, 60], [20, 35, 50, null]].map(values =>
        repeatPerVertex(fc.constantFrom(...values)),
      ),
    ),
  })
  .map(({ rectangles, rotation, surveyError, errorRatios, slopes }) => {
    const transform = createRotation({ x: 0, y: 0 }, rotation / 100);
    const rings = uniteRegions(
      rectangles.map(([x, y, width, depth]) => [
        createRectangleLoop([x, y], [x + width, y + depth]),
      ]),
    ).flat();
    const boundary = rings.map(ring =>
      ring.map(({ x, y }, index) =>
        transformPoint(transform, {
          x: x * GRID_STEP_MM + surveyError * errorRatios[index][0],
          y: y * GRID_STEP_MM + surveyError * errorRatios[index][1],
        }),
      ),
    );
    const isValid = !findSketchFault(
      rings.map(ring => ring.map(({ x, y }) => ({ x: x * GRID_STEP_MM, y: y * GRID_STEP_MM }))),
    );
    return isValid && { boundary, slopes: boundary.map(loop => slopes.slice(0, loop.length)) };
  })
  .filter(Boolean);

const hippedFootprints = footprints.map(({ boundary, slopes }) => ({
  boundary,
  slopes: slopes.map(loop => loop.map(slope => slope ?? 55)),
}));

const trimmedFootprints = footprints.map(footprint => ({
  ...footprint,
  overhangs: footprint.slopes.map(loop => loop.map((_, index) => (index % 3 === 0 ? 0 : 400))),
  shouldTrimEaves: true,
}));

function expectClosedSolids(model, roofId) {
  const solids = getElementGeometry(model, roofId).solids.map(({ solid }) => solid);

  expect(solids.every(solid => isClosedSolid(solid) && getSolidVolume(solid) > 0)).toBe(true);
}

function checkRoofs(overhang, check, arbitrary = footprints) {
  fc.assert(
    fc.property(arbitrary, ({ boundary, ...fields }) => {
      const editor = createTestEditor(createTestDocument({ elementTypes: [LAYERED_TYPE] }));
      check(
        editor.model,
        addRoof(editor, boundary, { ...fields, overhang, typeId: LAYERED_TYPE.id }),
      );
    }),
    { numRuns: RUN_COUNT, endOnFailure: true },
  );
}

describe('a roof on a random footprint', () => {
  it('covers the footprint exactly once', () => {
    checkRoofs(0, (model, roofId) => {
      const area = getTotalArea([model.getRecord('elements', roofId).boundary]);
      const regions = listRoofFaces(model, roofId).map(face => face.region);

      expect(Math.abs(getTotalArea(regions) / area - 1)).toBeLessThan(MAXIMUM_AREA_ERROR);
      expect(Math.abs(getTotalArea(uniteRegions(regions)) / area - 1)).toBeLessThan(
        MAXIMUM_AREA_ERROR,
      );
    });
  });

  it.each([0, 400])(
    'has a top without steps if it has no gable and an overhang of %d',
    overhang => {
      checkRoofs(
        overhang,
        (model, roofId) => expect(listTopSteps(model, roofId)).toEqual([]),
        hippedFootprints,
      );
    },
  );

  it.each([0, 400])('consists of closed solids with an overhang of %d', overhang => {
    checkRoofs(overhang, expectClosedSolids);
  });

  it('consists of closed solids if some eaves are trimmed', () => {
    checkRoofs(400, expectClosedSolids, trimmedFootprints);
  });
});
