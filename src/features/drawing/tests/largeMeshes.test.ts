import { extrudeRegion } from '#shared/domain/geometry';
import { convertToMesh, drawSolids, PLAN } from './drawTestScene';
import { getLineLength } from './measureDrawing';

const RADIUS = 5000;
const SIDE_COUNT = 240;
const PERIMETER = SIDE_COUNT * 2 * RADIUS * Math.sin(Math.PI / SIDE_COUNT);

function createCylinderMesh(maxZ) {
  const ring = Array.from({ length: SIDE_COUNT }, (_value, index) => ({
    x: RADIUS * Math.cos((2 * Math.PI * index) / SIDE_COUNT),
    y: RADIUS * Math.sin((2 * Math.PI * index) / SIDE_COUNT),
  }));
  return convertToMesh({
    solid: extrudeRegion([ring], { minZ: 100, maxZ }),
    materialId: 'concrete',
  });
}

describe('a mesh that is projected in several batches', () => {
  it('has one cut outline', () => {
    const drawing = drawSolids([createCylinderMesh(3000)], PLAN);

    expect(getLineLength(drawing, 'cut')).toBeCloseTo(PERIMETER, -1);
  });

  it('has no line between its batches', () => {
    const drawing = drawSolids([createCylinderMesh(500)], PLAN);

    expect(getLineLength(drawing)).toBeCloseTo(PERIMETER, -1);
  });
});
