import type { ElementGeometry } from '#features/elements/domain';
import { add3, dot3, scale3, subtract3, type Plane, type Point3 } from '#shared/domain/geometry';

/** Removes what `plane.normal` points into. `points` and the result are the ends of edges, in pairs. */
export function clipEdges(points: readonly Point3[], plane: Plane): Point3[] {
  const keptPoints: Point3[] = [];
  for (let index = 0; index < points.length; index += 2) {
    const start = points[index];
    const end = points[index + 1];
    const startDistance = dot3(plane.normal, start) - plane.distance;
    const endDistance = dot3(plane.normal, end) - plane.distance;
    if (startDistance <= 0 && endDistance <= 0) {
      keptPoints.push(start, end);
    } else if (startDistance < 0 || endDistance < 0) {
      const ratio = startDistance / (startDistance - endDistance);
      const crossing = add3(start, scale3(subtract3(end, start), ratio));
      keptPoints.push(startDistance < 0 ? start : end, crossing);
    }
  }
  return keptPoints;
}

/** Returns the ends, in pairs, of the edges around each cap that a section box has made. */
export function listCapEdgePoints({ solids }: ElementGeometry): Point3[] {
  return solids.flatMap(({ solid: { faces, vertices } }) =>
    faces
      .flatMap(face => (face.isCut ? face.loops : []))
      .flatMap(loop => loop.flatMap((start, index) => [start, loop[(index + 1) % loop.length]]))
      .map(vertexIndex => vertices[vertexIndex]),
  );
}
