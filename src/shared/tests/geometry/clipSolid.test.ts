import fc from 'fast-check';
import { sumBy } from '#shared/domain/collections';
import {
  clipSolid,
  createRegion,
  extrudeRegion,
  getSolidVolume,
  getLength3,
  scale3,
} from '#shared/domain/geometry';
import { createLoop, createRectangleLoop } from '#test/builders/elements';
import { isClosedSolid } from '#test/assertions/isClosedSolid';

const U_SHAPE = createLoop([
  [0, 0],
  [6, 0],
  [6, 6],
  [4, 6],
  [4, 3],
  [2, 3],
  [2, 6],
  [0, 6],
]);
const SOLID = extrudeRegion(createRegion(U_SHAPE, [createRectangleLoop([1, 1], [5, 2])]), {
  minZ: 0,
  maxZ: 2,
});
const BASE_AREA = 36 - 6 - 4;
const UP = { x: 0, y: 0, z: 1 };

describe('clipSolid', () => {
  it('returns a solid that only touches the plane unchanged', () => {
    expect(clipSolid(SOLID, { normal: UP, distance: 2 })).toBe(SOLID);
  });

  it('returns undefined if nothing remains', () => {
    expect(clipSolid(SOLID, { normal: UP, distance: 0 })).toBeUndefined();
  });

  it('leaves a hole in the cap where the solid has one', () => {
    const { faces } = clipSolid(SOLID, { normal: UP, distance: 1 });

    expect(faces.filter(face => face.normal.z > 0).map(face => face.loops.length)).toEqual([2]);
  });

  it('divides a solid into two closed parts, also through its vertices, edges and faces', () => {
    const component = fc.integer({ min: -2, max: 2 });
    const vectors = fc
      .record({ x: component, y: component, z: component })
      .filter(vector => getLength3(vector) > 0);
    fc.assert(
      fc.property(vectors, fc.integer({ min: -8, max: 8 }), (vector, offset) => {
        const parts = [1, -1]
          .map(sign => sign / getLength3(vector))
          .flatMap(
            factor =>
              clipSolid(SOLID, { normal: scale3(vector, factor), distance: offset * factor }) ?? [],
          );

        expect(parts.every(isClosedSolid)).toBe(true);
        expect(sumBy(parts, getSolidVolume)).toBeCloseTo(2 * BASE_AREA);
      }),
      { numRuns: 400 },
    );
  });
});
