import { projectOntoFace, triangulateFace } from '#features/scene/domain';
import { getSegmentDistance } from '#shared/domain/geometry';
import type { Face, Point2, Point3 } from '#shared/domain/geometry';
import { separateSpikes } from './separateSpikes';

const TOUCH_DISTANCE_MM = 0.01;

/**
 * Returns the loops of faces that cover `face`. IFC allows no loop to touch itself or another, as those
 * of an imported face can where its holes are in a row. Such a face becomes triangles.
 */
export function listSimplePolygons(face: Face, vertices: readonly Point3[]): Face['loops'][] {
  if (face.loops.length === 1 && face.loops[0].length === 3) {
    return [face.loops];
  }
  const [loops, ...spikes] = separateSpikes(face.loops, vertices);
  if (!isSelfTouching({ ...face, loops }, vertices)) {
    return [loops, ...spikes];
  }
  const indices = triangulateFace(face, vertices);
  return Array.from({ length: indices.length / 3 }, (_, index) => [
    indices.slice(3 * index, 3 * index + 3),
  ]);
}

function isSelfTouching(face: Face, vertices: readonly Point3[]): boolean {
  if (face.loops.length === 1 && face.loops[0].length <= 4) {
    return false;
  }
  const rings = face.loops.map(loop => loop.map(index => projectOntoFace(vertices[index], face)));
  const points = rings.flat();
  return rings.some(ring =>
    ring.some((start, index) => hasPointOnEdge(points, start, ring[(index + 1) % ring.length])),
  );
}

function hasPointOnEdge(points: readonly Point2[], start: Point2, end: Point2): boolean {
  const minX = Math.min(start.x, end.x) - TOUCH_DISTANCE_MM;
  const maxX = Math.max(start.x, end.x) + TOUCH_DISTANCE_MM;
  return points.some(
    point =>
      point.x > minX &&
      point.x < maxX &&
      point !== start &&
      point !== end &&
      getSegmentDistance(point, start, end) < TOUCH_DISTANCE_MM,
  );
}
