import { findArc, getCurveMidpoint, getPathCurves } from '#shared/domain/geometry';
import { formatPoints, readContent, readEntities, sumRingAreas } from './dxfFixtures';

describe('arcs', () => {
  it('mirrors an arc whose extrusion points down', () => {
    const { paths } = readEntities('0=ARC|10=-2000|20=1000|40=900|50=0|51=90|210=0|220=0|230=-1');

    const [curve] = getPathCurves(paths[0]);
    expect(formatPoints([findArc(curve)!.centre])).toBe('2000,1000');
    expect(formatPoints([curve.start, getCurveMidpoint(curve), curve.end])).toBe(
      '1100,1000 1363.604,1636.396 2000,1900',
    );
  });

  it('keeps a circle as two exact arcs', () => {
    const { paths } = readEntities('0=CIRCLE|10=10|20=0|40=5');

    expect(paths).toEqual([
      [
        { x: 15, y: 0, bulge: 1 },
        { x: 5, y: 0, bulge: 1 },
        { x: 15, y: 0 },
      ],
    ]);
  });

  it('projects a tilted circle to an ellipse', () => {
    const { bounds } = readContent({
      entities: ['0=CIRCLE|10=0|20=0|40=10|210=0|220=0.8|230=0.6'],
    });

    expect(bounds).toMatchObject({ maxX: expect.closeTo(10, 1), maxY: expect.closeTo(6, 1) });
  });

  it('draws an elliptical arc between its parameters', () => {
    const [path] = readEntities(
      `0=ELLIPSE|10=0|20=0|11=0|21=10|40=0.5|41=0|42=${Math.PI / 2}`,
    ).paths;

    expect(formatPoints([path[0], path[path.length - 1]])).toBe('0,10 -5,0');
  });
});

describe('polylines', () => {
  it('keeps the bulge of the closing edge', () => {
    const { paths } = readEntities('0=LWPOLYLINE|90=2|70=1|10=0|20=0|10=4|20=0|42=0.5');

    expect(paths).toEqual([
      [
        { x: 0, y: 0 },
        { x: 4, y: 0, bulge: 0.5 },
        { x: 0, y: 0 },
      ],
    ]);
  });

  it('mitres the corner of a wide polyline', () => {
    const { fills } = readEntities('0=LWPOLYLINE|43=2|10=0|20=0|10=10|20=0|10=10|20=10');

    expect(fills.flat().map(formatPoints)).toEqual(['0,1 9,1 11,-1 0,-1', '9,1 9,10 11,10 11,-1']);
  });

  it('fills a wide semicircle', () => {
    const { fills } = readEntities('0=LWPOLYLINE|43=2|10=0|20=0|42=1|10=20|20=0');

    expect(sumRingAreas(fills.flat())).toBeCloseTo(Math.PI * 10 * 2, 0);
  });

  it('tapers an edge between the default widths of a POLYLINE', () => {
    const { fills } = readEntities(
      '0=POLYLINE|40=4|41=0|0=VERTEX|10=0|20=0|0=VERTEX|10=9|20=0|0=SEQEND',
    );

    expect(sumRingAreas(fills.flat())).toBe((4 * 9) / 2);
  });

  it('leaves out the control points of a smoothed POLYLINE', () => {
    const { paths } = readEntities(
      '0=POLYLINE|70=4|0=VERTEX|10=9|20=9|70=16|0=VERTEX|10=0|20=0|70=8|0=VERTEX|10=1|20=0|70=8|0=SEQEND',
    );

    expect(paths.map(formatPoints)).toEqual(['0,0 1,0']);
  });

  it('draws each line of an MLINE', () => {
    const offsets = '13=0|23=1|74=2|41=1|41=0|75=0|74=2|41=-1|41=0|75=0';

    const { paths } = readEntities(`0=MLINE|71=1|11=0|21=0|${offsets}|11=5|21=0|${offsets}`);

    expect(paths.map(formatPoints)).toEqual(['0,1 5,1', '0,-1 5,-1']);
  });
});

describe('splines', () => {
  it('follows the weights of a quarter circle', () => {
    const knots = '40=0|40=0|40=0|40=1|40=1|40=1';
    const controlPoints = `10=10|20=0|41=1|10=10|20=10|41=${Math.SQRT1_2}|10=0|20=10|41=1`;

    const [path] = readEntities(`0=SPLINE|71=2|${knots}|${controlPoints}`).paths;

    expect(path.length).toBeGreaterThan(8);
    path.forEach(({ x, y }) => expect(Math.hypot(x, y)).toBeCloseTo(10, 5));
  });

  it('interpolates fit points with a natural cubic spline', () => {
    const [path] = readEntities('0=SPLINE|71=3|11=0|21=0|11=16|21=16|11=32|21=0').paths;

    // Halfway to the apex, y is 16 * (3 t - t³) / 2 with t = 1/2.
    expect(formatPoints(path)).toMatch(/^0,0 .* 8,11 .* 16,16 .* 32,0$/);
  });
});

describe('faces', () => {
  it('orders the zigzag corners of a SOLID', () => {
    const { fills } = readEntities('0=SOLID|10=0|20=0|11=2|21=0|12=0|22=1|13=2|23=1');

    expect(fills.flat().map(formatPoints)).toEqual(['0,0 2,0 2,1 0,1']);
  });

  it('draws the visible edges of a polyface mesh', () => {
    const vertices = ['10=0|20=0', '10=4|20=0', '10=0|20=3'].map(
      point => `0=VERTEX|70=192|${point}`,
    );

    const { paths } = readEntities(
      '0=POLYLINE|70=64',
      ...vertices,
      '0=VERTEX|70=128|71=1|72=-2|73=3|0=SEQEND',
    );

    expect(paths.map(formatPoints)).toEqual(['0,0 4,0', '0,3 0,0']);
  });
});
