import fc from 'fast-check';
import { sumValues } from '#shared/domain/collections';
import {
  createRegion,
  createRotation,
  createTranslation,
  getBoundsCorners,
  getDistance2,
  isPointInRegion,
  offsetCurve,
  offsetRegions,
  tessellateCurve,
  transformPoint,
} from '#shared/domain/geometry';
import {
  createCutPatternLines,
  createSurfacePatternLines,
  CUT_PATTERNS,
} from '#shared/domain/patterns';

const IDENTITY = createTranslation({ x: 0, y: 0 });

function createRectangle(minX, minY, maxX, maxY) {
  return [getBoundsCorners({ minX, minY, maxX, maxY })];
}

function getTotalLength(polylines) {
  const segmentLengths = polylines.flatMap(points =>
    points.slice(1).map((point, index) => getDistance2(points[index], point)),
  );
  return sumValues(segmentLengths);
}

describe('createCutPatternLines', () => {
  it.each([50, 100])('spaces brick lines 0.7 mm apart on paper at 1:%i', scale => {
    const regions = [createRectangle(0, 0, 10_000, 1000)];

    const lines = createCutPatternLines({ pattern: 'brick', regions, scale });

    expect((10_000 * 1000) / getTotalLength(lines) / scale).toBeCloseTo(0.7, 2);
  });

  it.each(CUT_PATTERNS)('continues %s across the border of two regions', pattern => {
    const input = { pattern, scale: 50, layer: { thickness: 200 } };
    const [whole, left, right] = [
      [0, 3000],
      [0, 1234],
      [1234, 3000],
    ].map(([minX, maxX]) =>
      createCutPatternLines({ ...input, regions: [createRectangle(minX, 0, maxX, 200)] }),
    );

    expect(getTotalLength([...left, ...right])).toBeCloseTo(getTotalLength(whole), 3);
  });

  it('stays inside a rotated region and outside its hole', () => {
    const region = createRegion(
      createRectangle(0, 0, 2000, 400)[0],
      createRectangle(500, 100, 900, 300),
    );
    const arbitraries = [fc.constantFrom(...CUT_PATTERNS), fc.nat(359), fc.nat(1e7)] as const;
    fc.assert(
      fc.property(...arbitraries, (pattern, degrees, centreX) => {
        const rotation = createRotation({ x: centreX, y: 0 }, (degrees * Math.PI) / 180);
        const regions = [region.map(ring => ring.map(point => transformPoint(rotation, point)))];

        const lines = createCutPatternLines({
          pattern,
          regions,
          scale: 50,
          layer: { thickness: 400 },
        });

        const [expandedRegion] = offsetRegions(regions, 0.1);
        return lines.flat().every(point => isPointInRegion(point, expandedRegion));
      }),
    );
  });

  it('draws insulation as one unbroken line along an arc', () => {
    const centreLine = { start: { x: 3000, y: 0 }, end: { x: -3000, y: 0 }, bulge: 1 };
    const [inner, outer] = [60, -60].map(offset =>
      tessellateCurve(offsetCurve(centreLine, offset)),
    );
    const regions = [createRegion([...outer, ...inner.reverse()])];

    const lines = createCutPatternLines({
      pattern: 'insulation',
      regions,
      scale: 50,
      layer: { thickness: 120, centreLine },
    });

    const longestLength = Math.max(...lines.map(line => getTotalLength([line])));
    expect(longestLength / getTotalLength(lines)).toBeGreaterThan(0.99);
  });

  it('limits the output for a region of 100 × 100 km', () => {
    const regions = [createRectangle(0, 0, 1e8, 1e8)];

    const lines = createCutPatternLines({ pattern: 'brick', regions, scale: 1 });

    expect(lines.length).toBeLessThanOrEqual(20_000);
  });
});

describe('createSurfacePatternLines', () => {
  function createLines(pattern, region, { scale = 50, transform = IDENTITY } = {}) {
    const lines = createSurfacePatternLines({ pattern, regions: [region], scale, transform });
    // Adding 0 converts -0 to 0.
    return lines.map(line => line.flatMap(({ x, y }) => [Math.round(x) + 0, Math.round(y) + 0]));
  }

  it('staggers the head joints of neighbouring courses by half a block', () => {
    const lines = createLines('blockCourses', createRectangle(10, 10, 600, 440));

    expect(new Set(lines)).toEqual(
      new Set([
        [10, 225, 600, 225],
        [450, 10, 450, 225],
        [225, 225, 225, 440],
      ]),
    );
  });

  it('foreshortens boards on a face that is turned by 60°', () => {
    const transform = { ...IDENTITY, a: 0.5 };

    const lines = createLines('verticalBoards', createRectangle(10, 0, 290, 1000), { transform });

    expect(new Set(lines.map(([x]) => x))).toEqual(new Set([75, 150, 225]));
  });

  it('keeps only every second brick course at 1:200', () => {
    const lines = createLines('brickCourses', createRectangle(0, 10, 1000, 400), { scale: 200 });

    expect(lines).toEqual([
      [0, 150, 1000, 150],
      [0, 300, 1000, 300],
    ]);
  });

  it('draws a joint on the border of two stacked faces once', () => {
    const lines = [createRectangle(0, 100, 1000, 150), createRectangle(0, 150, 1000, 200)].flatMap(
      region => createLines('horizontalBoards', region),
    );

    expect(lines).toEqual([[0, 150, 1000, 150]]);
  });

  it('draws nothing on a face that is seen edge-on', () => {
    const transform = { ...IDENTITY, a: 0 };

    expect(createLines('tiles300', createRectangle(0, 0, 1, 1000), { transform })).toEqual([]);
  });
});
