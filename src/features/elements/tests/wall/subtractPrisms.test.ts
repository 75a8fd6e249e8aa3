import fc from 'fast-check';
import { subtractPrisms } from '#features/elements/domain';
import { sumBy } from '#shared/domain/collections';
import { clipSolid, extrudeRegion, getSolidVolume, WORLD_FRAME } from '#shared/domain/geometry';
import { isClosedSolid } from '#test/assertions/isClosedSolid';

function createBox([minX, minY, minZ], [maxX, maxY, maxZ], frame = WORLD_FRAME) {
  const ring = [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
  return extrudeRegion([ring], { minZ, maxZ, frame });
}

function createDistantFrame(angle) {
  return {
    origin: { x: 7e8, y: -3e8, z: 450_000 },
    xAxis: { x: Math.cos(angle), y: Math.sin(angle), z: 0 },
    yAxis: { x: -Math.sin(angle), y: Math.cos(angle), z: 0 },
    zAxis: WORLD_FRAME.zAxis,
  };
}

/** Counts the squares of 100 mm in the elevation of the wall that no window covers. */
function countRemainingSquares(windows) {
  const squares = Array.from({ length: 50 * 30 }, (_, index) => [
    index % 50,
    Math.floor(index / 50),
  ]);
  return squares.filter(
    ([column, row]) =>
      !windows.some(
        ({ x, z, size }) => column >= x && column < x + size && row >= z && row < z + size,
      ),
  ).length;
}

const WALL = createBox([0, 0, 0], [5000, 200, 3000]);

describe('subtractPrisms', () => {
  it('leaves closed solids of the net volume, at any angle and far from the origin', () => {
    const window = fc.record({
      x: fc.integer({ min: -5, max: 49 }),
      z: fc.integer({ min: -5, max: 29 }),
      size: fc.integer({ min: 1, max: 35 }),
    });
    const property = fc.property(
      fc.array(window, { maxLength: 6 }),
      fc.nat(359),
      (windows, angle) => {
        const frame = createDistantFrame(angle);
        const voids = windows.map(({ x, z, size }) =>
          createBox([100 * x, 0, 100 * z], [100 * (x + size), 200, 100 * (z + size)], frame),
        );

        const solids = subtractPrisms(createBox([0, 0, 0], [5000, 200, 3000], frame), voids);

        expect(solids.every(isClosedSolid)).toBe(true);
        expect(sumBy(solids, getSolidVolume) / 2e6).toBeCloseTo(countRemainingSquares(windows), 2);
      },
    );
    fc.assert(property, { seed: 10, numRuns: 100 });
  });

  it('marks the sides of a round hole as curved', () => {
    const ring = Array.from({ length: 24 }, (_, index) => ({
      x: 1000 + 50 * Math.cos((index * Math.PI) / 12),
      y: 100 + 50 * Math.sin((index * Math.PI) / 12),
    }));
    const pipe = extrudeRegion([ring], { minZ: 0, maxZ: 3000, isCurvedEdge: () => true });

    const [solid] = subtractPrisms(WALL, [pipe]);

    expect(solid.faces.filter(face => face.isCurved)).toHaveLength(24);
  });

  it('declines a solid with a sloping top', () => {
    const gable = clipSolid(WALL, { normal: { x: 0.28, y: 0, z: 0.96 }, distance: 2500 });

    expect(subtractPrisms(gable, [createBox([500, 0, 0], [1400, 200, 2100])])).toBeUndefined();
  });

  it('declines a void that ends 0.1 mm before the far face', () => {
    expect(subtractPrisms(WALL, [createBox([500, 0, 0], [1400, 199.9, 2100])])).toBeUndefined();
  });
});
