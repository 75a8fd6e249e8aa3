import fc from 'fast-check';
import { ignoreRuleError } from '#shared/domain/errors';
import { createScanFloor, createScanItem, FIXED_ROOM } from '#test/builders/scans';
import { listElements, placeTestScan, readPlan } from './placeTestScan';

const CURVE = { center: [0, 1], radius: 1.25, startAngle: -2.2, endAngle: -0.9 };
const SAMPLE = {
  ...FIXED_ROOM,
  walls: [
    ...FIXED_ROOM.walls,
    createScanItem([0, 1500], [1500, 1500], {}, { curve: CURVE, story: 0 }),
  ],
  objects: [
    createScanItem([500, 500], [2000, 500], { top: 800, depth: 900 }, { category: 'sofa' }),
  ],
  sections: [{ label: 'kitchen', center: [2, 0, -1] }],
};

function listPaths(value, path = []) {
  return typeof value === 'object'
    ? Object.keys(value).flatMap(key => [[...path, key], ...listPaths(value[key], [...path, key])])
    : [];
}

function replaceValues(mutations) {
  const room = JSON.parse(JSON.stringify(SAMPLE));
  for (const [path, value] of mutations) {
    const parent = path.slice(0, -1).reduce((object, key) => object?.[key], room);
    if (typeof parent === 'object' && parent !== null) {
      parent[path[path.length - 1]] = value;
    }
  }
  return room;
}

const mutationArbitrary = fc.tuple(
  fc.constantFrom(...listPaths(SAMPLE)),
  fc.oneof(
    fc.integer({ min: -5000, max: 5000 }).map(lengthMm => lengthMm / 1000),
    fc.constantFrom(undefined, 0, 1e-9, 99, -499, 1e308),
    fc.jsonValue({ maxDepth: 1 }),
  ),
);

const coordinateArbitrary = fc.integer({ min: 0, max: 3000 });
const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary);
const itemArbitrary = fc
  .tuple(pointArbitrary, pointArbitrary)
  .filter(([start, end]) => Math.hypot(end[0] - start[0], end[1] - start[1]) > 100)
  .map(([start, end]) => createScanItem(start, end));

describe('damaged scans', () => {
  it('are refused by the parser or else placed without an error', () => {
    fc.assert(
      fc.property(fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }), mutations => {
        const room = replaceValues(mutations);
        const plan = ignoreRuleError(() => readPlan(room));
        fc.pre(plan?.items.length > 0);

        expect(() => placeTestScan(room)).not.toThrow();
      }),
    );
  });

  it('are placed even if walls, doors and the floor cross at random', () => {
    const itemsArbitrary = fc.array(itemArbitrary, { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(
        itemsArbitrary,
        itemsArbitrary,
        fc.array(pointArbitrary, { minLength: 3 }),
        (walls, doors, corners) => {
          const { model, report } = placeTestScan({
            walls,
            doors,
            floors: [createScanFloor(corners)],
          });

          const doorCount = listElements(model, 'door').length;
          expect(doorCount + report.unhostedOpenings).toBeLessThanOrEqual(doors.length);
        },
      ),
    );
  });
});
