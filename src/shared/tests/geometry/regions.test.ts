import {
  extrudeRegion,
  getBoundsCorners,
  getSolidVolume,
  getTotalArea,
  subtractRegions,
  weldRegions,
} from '#shared/domain/geometry';

const createRectangle = (minX, minY, maxX, maxY) => [getBoundsCorners({ minX, minY, maxX, maxY })];

const createFrame = () =>
  subtractRegions([createRectangle(0, 0, 10, 10)], [createRectangle(2, 2, 8, 8)]);

describe('regions', () => {
  it('subtracts an inner region as a hole', () => {
    expect(getTotalArea(createFrame())).toBe(10 * 10 - 6 * 6);
  });

  it('welds regions across a gap of the clipping precision', () => {
    const regions = weldRegions([
      createRectangle(0, 0, 10, 10),
      createRectangle(10.002, 0, 20, 10),
    ]);

    expect(regions.map(region => region[0].length)).toEqual([4]);
  });

  it('extrudes a region with its hole', () => {
    expect(getSolidVolume(extrudeRegion(createFrame()[0], { minZ: 5, maxZ: 8 }))).toBeCloseTo(
      64 * 3,
    );
  });
});
