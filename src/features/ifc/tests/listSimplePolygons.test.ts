import { sumBy } from '#shared/domain/collections';
import { getRegionArea } from '#shared/domain/geometry';
import { listSimplePolygons } from '../domain/export/listSimplePolygons';

const FACE = {
  loops: [
    [0, 1, 2, 3],
    [4, 5, 6],
  ],
  normal: { x: 0, y: 0, z: 1 },
  isCurved: false,
};

/** A square of 100 with a triangular hole of 40 × 30, whose tip is at `tipY`. */
function listVertices(tipY: number) {
  const xs = [0, 100, 100, 0, 50, 30, 70];
  const ys = [0, 0, 100, 100, tipY, tipY + 30, tipY + 30];
  return xs.map((x, index) => ({ x, y: ys[index], z: 0 }));
}

describe('listSimplePolygons', () => {
  it('keeps a face whose hole is inside it', () => {
    expect(listSimplePolygons(FACE, listVertices(10))).toEqual([FACE.loops]);
  });

  it('covers a face whose hole touches its outline with triangles', () => {
    const vertices = listVertices(0);

    const rings = listSimplePolygons(FACE, vertices).map(([loop]) =>
      loop.map(index => vertices[index]),
    );

    expect(rings.every(ring => ring.length === 3)).toBe(true);
    expect(sumBy(rings, ring => getRegionArea([ring]))).toBeCloseTo(100 * 100 - (40 * 30) / 2);
  });
});
