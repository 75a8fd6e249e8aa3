import { IfcFixture } from '../IfcFixture';
import { measureProfile } from './measureProduct';

/** Chords of 15° lose 1.14% of a circle's area. */
function expectArea(area: number, expectedArea: number): void {
  expect(Math.abs(area / expectedArea - 1)).toBeLessThan(0.012);
}

function measureOutline(file: IfcFixture, curve: string) {
  return measureProfile(`IFCARBITRARYCLOSEDPROFILEDEF(.AREA.,$,${curve})`, file);
}

/** `curve` runs from (0, 300) to (500, 0), or the other way if `sameSense` is true. */
function measureCorner(file: IfcFixture, curve: string, sameSense: '.T.' | '.F.') {
  const legs = file.addPolyline([
    [0, 300],
    [0, 0],
    [500, 0],
  ]);
  const segments = [`.T.,${legs}`, `${sameSense},${curve}`].map(text =>
    file.addEntity(`IFCCOMPOSITECURVESEGMENT(.CONTINUOUS.,${text})`),
  );
  return measureOutline(file, file.addEntity(`IFCCOMPOSITECURVE((${segments}),.F.)`));
}

function addConic(file: IfcFixture, className: string, radii: string): string {
  const position = file.addEntity(`IFCAXIS2PLACEMENT2D(${file.addPoint([0, 0])},$)`);
  return file.addEntity(`${className}(${position},${radii})`);
}

function addIndexedCurve(file: IfcFixture, points: string, segments: string): string {
  const pointList = file.addEntity(`IFCCARTESIANPOINTLIST2D((${points}))`);
  return file.addEntity(`IFCINDEXEDPOLYCURVE(${pointList},(${segments}),.F.)`);
}

describe('a reversed segment of an outline', () => {
  const QUADRILATERAL_AREA = (300 * 400 + 500 * 400) / 2;

  it('can be a polyline', () => {
    const file = new IfcFixture({ unitFactor: 1000 });
    const curve = file.addPolyline([
      [0, 300],
      [400, 400],
      [500, 0],
    ]);

    expect(measureCorner(file, curve, '.F.').area).toBeCloseTo(QUADRILATERAL_AREA, 0);
  });

  it('can be an indexed curve', () => {
    const file = new IfcFixture();
    const curve = addIndexedCurve(file, '(0.,300.),(400.,400.),(500.,0.)', 'IFCLINEINDEX((1,2,3))');

    expect(measureCorner(file, curve, '.F.').area).toBeCloseTo(QUADRILATERAL_AREA, 0);
  });

  it('can be a B-spline', () => {
    const file = new IfcFixture();
    const points = [
      [0, 300],
      [400, 400],
      [500, 0],
    ].map(point => file.addPoint(point));
    const curve = file.addEntity(
      `IFCBSPLINECURVEWITHKNOTS(2,(${points}),.UNSPECIFIED.,.F.,.F.,(3,3),(0.,1.),.UNSPECIFIED.)`,
    );

    // A parabola covers two thirds of the triangle of its control points.
    const cornerArea = (500 * 300) / 2;
    const expectedArea = cornerArea + (2 / 3) * (QUADRILATERAL_AREA - cornerArea);
    expectArea(measureCorner(file, curve, '.F.').area, expectedArea);
  });
});

describe('a trimmed curve', () => {
  it('can be a full turn', () => {
    const file = new IfcFixture();
    const circle = addConic(file, 'IFCCIRCLE', '500.');
    const trims = `(IFCPARAMETERVALUE(0.)),(IFCPARAMETERVALUE(${2 * Math.PI}))`;
    const curve = file.addEntity(`IFCTRIMMEDCURVE(${circle},${trims},.T.,.PARAMETER.)`);

    expectArea(measureOutline(file, curve).area, Math.PI * 500 ** 2);
  });

  it('can start at a point and end at a parameter', () => {
    const file = new IfcFixture();
    const ellipse = addConic(file, 'IFCELLIPSE', '500.,300.');
    const trims = `(${file.addPoint([500, 0])}),(IFCPARAMETERVALUE(${Math.PI / 2}))`;
    const curve = file.addEntity(`IFCTRIMMEDCURVE(${ellipse},${trims},.T.,.UNSPECIFIED.)`);

    expectArea(measureCorner(file, curve, '.T.').area, (Math.PI * 500 * 300) / 4);
  });

  it('can be a part of a polyline', () => {
    const file = new IfcFixture();
    const polyline = file.addPolyline([
      [500, -300],
      [500, 300],
      [-500, 300],
    ]);
    const trims = '(IFCPARAMETERVALUE(0.5)),(IFCPARAMETERVALUE(1.5))';
    const curve = file.addEntity(`IFCTRIMMEDCURVE(${polyline},${trims},.T.,.PARAMETER.)`);

    expect(measureCorner(file, curve, '.T.')).toMatchObject({ min: [0, 0], max: [500, 300] });
  });
});

describe('an indexed arc', () => {
  const SEGMENTS = 'IFCARCINDEX((1,2,3)),IFCLINEINDEX((3,4,1))';

  it('can turn by more than 180° after its inner point', () => {
    const file = new IfcFixture();
    const curve = addIndexedCurve(file, '(500.,0.),(400.,300.),(0.,-500.),(0.,0.)', SEGMENTS);

    expectArea(measureOutline(file, curve).area, 0.75 * Math.PI * 500 ** 2);
  });

  it('is a line if its points are collinear', () => {
    const file = new IfcFixture();
    const curve = addIndexedCurve(file, '(0.,0.),(500.,0.),(1000.,0.),(0.,500.)', SEGMENTS);

    expect(measureOutline(file, curve).area).toBeCloseTo((1000 * 500) / 2, 0);
  });
});
