import fc from 'fast-check';
import {
  calculateBulge,
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  intersectCurves,
  projectOntoCurve,
} from '#shared/domain/geometry';
import { matchPoint } from '#test/assertions/matchPoint';

const SEMICIRCLE = { start: { x: 5000, y: 0 }, end: { x: -5000, y: 0 }, bulge: 1 };

describe('arcs', () => {
  it('runs counterclockwise for a positive bulge', () => {
    expect(getCurveMidpoint(SEMICIRCLE)).toEqual(matchPoint(0, 5000));
  });

  it('finds the bulge of the arc through three points', () => {
    expect(calculateBulge(SEMICIRCLE.start, { x: 3000, y: 4000 }, SEMICIRCLE.end)).toBeCloseTo(1);
  });

  it('projects a point back to its curve coordinates', () => {
    const ratio = fc.integer({ min: 0, max: 100 }).map(percentage => percentage / 100);
    fc.assert(
      fc.property(fc.constantFrom(-2, -0.3, 0, 0.3, 2), ratio, (bulge, lengthRatio) => {
        const curve = { ...SEMICIRCLE, bulge };
        const distanceAlong = lengthRatio * getCurveLength(curve);

        expect(projectOntoCurve(curve, getCurvePoint(curve, distanceAlong, 150))).toEqual({
          distanceAlong: expect.closeTo(distanceAlong),
          leftOffset: expect.closeTo(150),
        });
      }),
    );
  });
});

describe('intersectCurves', () => {
  it('omits the intersection of a line with the missing half of a circle', () => {
    const line = { start: { x: 3000, y: -9000 }, end: { x: 3000, y: 9000 } };

    expect(intersectCurves(line, SEMICIRCLE)).toEqual([matchPoint(3000, 4000)]);
  });

  it('intersects two arcs', () => {
    const arc = { start: { x: 11000, y: 0 }, end: { x: 1000, y: 0 }, bulge: 1 };

    expect(intersectCurves(arc, SEMICIRCLE)).toEqual([matchPoint(3000, 4000)]);
  });
});
