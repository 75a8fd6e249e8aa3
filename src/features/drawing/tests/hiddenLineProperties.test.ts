import fc from 'fast-check';
import { getCameraFrame } from '#features/views/domain';
import {
  add3,
  convertToLocalPoint,
  createRotation,
  cross2,
  extrudeRegion,
  getBoundsCorners,
  getDirection2,
  getLength3,
  getSegmentDistance,
  roundLength,
  scale2,
  scale3,
  subtract3,
  transformPoint,
} from '#shared/domain/geometry';
import { createThreeDView, drawSolids, PLAN } from './drawTestScene';
import { getLineLength, listPaths, listSegments } from './measureDrawing';

const ORIGIN = { x: 0, y: 0, z: 0 };
const AXES = ['x', 'y', 'z'];

/** A sample whose visibility changes when the boxes grow or shrink by this much is not judged. */
const AMBIGUITY_MM = 1;

/** Unbiased, so that no hidden edge lies exactly behind a visible one. */
function createPointArbitrary(min, max) {
  const coordinate = fc.noBias(fc.integer({ min, max }));
  return fc.record({ x: coordinate, y: coordinate, z: coordinate });
}

const boxArbitrary = fc
  .record({
    centre: createPointArbitrary(-2000, 2000),
    target: createPointArbitrary(-9000, 9000),
    halfSize: createPointArbitrary(50, 1500),
  })
  .map(({ centre, target, halfSize }) => {
    const { x, y, z } = halfSize;
    const frame = getCameraFrame({ eye: centre, target });
    const rectangle = getBoundsCorners({ minX: -x, minY: -y, maxX: x, maxY: y });
    const solid = extrudeRegion([rectangle], { minZ: -z, maxZ: z, frame });
    return { frame, halfSize, solid, materialId: 'concrete' };
  });

const cameraArbitrary = fc.record({
  projection: fc.constantFrom('axonometric', 'perspective'),
  eye: createPointArbitrary(6000, 20_000),
  target: fc.constant(ORIGIN),
});

/** The slab method, in the box's own coordinates. */
function isSegmentBlocked(start, end, { frame, halfSize }, growth) {
  const [localStart, localEnd] = [start, end].map(point => convertToLocalPoint(frame, point));
  const ranges = AXES.map(axis =>
    [-1, 1].map(
      side =>
        (side * (halfSize[axis] + growth) - localStart[axis]) / (localEnd[axis] - localStart[axis]),
    ),
  );
  const entry = Math.max(0, ...ranges.map(range => Math.min(...range)));
  const exit = Math.min(1, ...ranges.map(range => Math.max(...range)));
  return entry < exit;
}

/** Returns whether `point` on an edge of `box` is visible, or undefined if that is ambiguous. */
function castRay(point, box, boxes, camera) {
  const rayEnd = camera.projection === 'perspective' ? camera.eye : add3(point, camera.eye);
  const isBlocked = growth =>
    boxes.some(other =>
      isSegmentBlocked(point, rayEnd, other, other === box ? Math.min(growth, -1e-6) : growth),
    );
  return isBlocked(AMBIGUITY_MM) === isBlocked(-AMBIGUITY_MM)
    ? !isBlocked(AMBIGUITY_MM)
    : undefined;
}

function projectWithCamera(point, camera) {
  const localPoint = convertToLocalPoint(getCameraFrame(camera), point);
  return scale2(
    localPoint,
    camera.projection === 'perspective' ? getLength3(camera.eye) / -localPoint.z : 1,
  );
}

function listEdgeSamples({ vertices, faces }) {
  return faces
    .flatMap(({ loops: [loop] }) =>
      loop.map((first, index) => [first, loop[(index + 1) % loop.length]]),
    )
    .filter(([first, second]) => first < second)
    .map(indices => indices.map(index => vertices[index]))
    .flatMap(([start, end]) =>
      [0.13, 0.5, 0.81].map(ratio => ({
        start,
        point: add3(start, scale3(subtract3(end, start), ratio)),
      })),
    );
}

/** Lines that merely cross the edge are ignored. */
function getDistanceToDrawnEdge(sample, segments, camera) {
  const point = projectWithCamera(sample.point, camera);
  const direction = getDirection2(projectWithCamera(sample.start, camera), point);
  const distances = segments
    .filter(({ start, end }) => Math.abs(cross2(direction, getDirection2(start, end))) < 0.1)
    .map(({ start, end }) => getSegmentDistance(point, start, end));
  return Math.min(...distances);
}

describe('hidden-line removal on random scenes', () => {
  it('draws exactly the edge points that a ray cast finds visible', () => {
    fc.assert(
      fc.property(
        fc.array(boxArbitrary, { minLength: 2, maxLength: 10 }),
        cameraArbitrary,
        (boxes, camera) => {
          const segments = listSegments(
            listPaths(drawSolids(boxes, createThreeDView(camera)), 'cutLine'),
          );

          const wrongSamples = boxes.flatMap(box =>
            listEdgeSamples(box.solid).filter(sample => {
              const isVisible = castRay(sample.point, box, boxes, camera);
              const distance = getDistanceToDrawnEdge(sample, segments, camera);
              return (
                (isVisible === true && distance > 0.3) || (isVisible === false && distance < 0.001)
              );
            }),
          );
          expect(wrongSamples).toEqual([]);
        },
      ),
    );
  });

  it('draws no line between abutting solids whose corners were rounded after a rotation', () => {
    const widthsArbitrary = fc.array(fc.constantFrom(2, 12, 100, 900), { maxLength: 6 });
    const rowArbitrary = fc.record({
      height: fc.constantFrom(12, 100, 3000),
      widths: widthsArbitrary,
    });
    fc.assert(
      fc.property(
        fc.array(rowArbitrary, { minLength: 2, maxLength: 6 }),
        fc.integer({ min: 0, max: 3142 }).map(milliradians => milliradians / 1000),
        createPointArbitrary(-1e8, 1e8),
        (rows, angle, centre) => {
          const rotation = createRotation(centre, angle);
          const rowLength = 6000;
          let height = 0;
          const parts = rows.flatMap(row => {
            height += row.height;
            return createRowBounds(row, height, rowLength).map(bounds =>
              createRoundedBox(bounds, rotation),
            );
          });

          expect(getLineLength(drawSolids(parts, PLAN))).toBeCloseTo(
            2 * (rowLength + height),
            -0.5,
          );
        },
      ),
    );
  });
});

function createRowBounds({ height, widths }, maxY, rowLength) {
  const limits = widths.reduce((values, width, index) => [...values, values[index] + width], [0]);
  return limits.map((minX, index) => ({
    minX,
    maxX: limits[index + 1] ?? rowLength,
    minY: maxY - height,
    maxY,
  }));
}

function createRoundedBox(bounds, rotation) {
  const ring = getBoundsCorners(bounds)
    .map(corner => transformPoint(rotation, corner))
    .map(({ x, y }) => ({ x: roundLength(x), y: roundLength(y) }));
  return {
    solid: extrudeRegion([ring], { minZ: 0, maxZ: 3000 }),
    materialId: 'plaster',
    layer: { thickness: 100 },
  };
}
