import { expandBounds3, extrudeRegion } from '#shared/domain/geometry';
import { EDGE_TOLERANCE_MM, findEdgeOverlaps } from '../domain/edges/findEdgeOverlaps';
import { listSharpEdges } from '../domain/edges/listSharpEdges';

function createPrismOutline(sideCount, minZ) {
  const ring = Array.from({ length: sideCount }, (_value, index) => ({
    x: 5000 * Math.cos((2 * Math.PI * index) / sideCount),
    y: 5000 * Math.sin((2 * Math.PI * index) / sideCount),
  }));
  const solid = extrudeRegion([ring], { minZ, maxZ: minZ + 1000 });
  return { bounds: expandBounds3(solid.bounds, EDGE_TOLERANCE_MM), edges: listSharpEdges(solid) };
}

describe('findEdgeOverlaps', () => {
  it.each([4, 500])('finds each common edge of two stacked prisms with %d sides', sideCount => {
    const overlaps = findEdgeOverlaps(
      createPrismOutline(sideCount, 0),
      createPrismOutline(sideCount, 1000),
    );

    expect(overlaps).toHaveLength(sideCount);
  });
});
