import {
  createUnitVector,
  findArc,
  FULL_TURN,
  getPathCurves,
  isReflection,
  normalizeAngle,
  tessellateCurve,
  transformPoint,
  transformPoints,
} from '#shared/domain/geometry';
import type { Curve, PathVertex, Point2, Transform2 } from '#shared/domain/geometry';
import { isConformal } from '../transforms';

/** The unit of a drawing is unknown, so the error of a chord is relative to the size of its curve. */
export const RELATIVE_CHORD_TOLERANCE = 5e-4;

/** Covers a full turn that the file rounds up, such as 6.2832. */
const FULL_TURN_TOLERANCE = 1e-4;

/** Returns a counterclockwise arc of the unit circle. Angles a full turn apart give the circle. */
export function createUnitArc(startAngle: number, endAngle: number): PathVertex[] {
  const difference = endAngle - startAngle;
  const isFull = Math.abs(Math.abs(difference) - FULL_TURN) < FULL_TURN_TOLERANCE;
  const sweepAngle = isFull ? FULL_TURN : normalizeAngle(difference);
  // The bulge of a nearly full arc would magnify the rounding of its ends.
  const arcCount = sweepAngle > 0.75 * FULL_TURN ? 2 : 1;
  const bulge = Math.tan(sweepAngle / arcCount / 4);
  const starts = Array.from({ length: arcCount }, (_, index) => ({
    ...createUnitVector(startAngle + (sweepAngle * index) / arcCount),
    bulge,
  }));
  return [...starts, createUnitVector(isFull ? startAngle : endAngle)];
}

export function tessellateEdge(curve: Curve): Point2[] {
  const radius = findArc(curve)?.radius ?? 0;
  const tolerance = radius * RELATIVE_CHORD_TOLERANCE;
  return tolerance > 0 ? tessellateCurve(curve, tolerance) : [curve.start, curve.end];
}

export function tessellateVertices(vertices: readonly PathVertex[]): Point2[] {
  const laterPoints = getPathCurves(vertices).flatMap(curve => tessellateEdge(curve).slice(1));
  return [...vertices.slice(0, 1), ...laterPoints].map(({ x, y }) => ({ x, y }));
}

/** Keeps arcs exact unless `transform` makes them elliptical. */
export function projectVertices(
  transform: Transform2,
  vertices: readonly PathVertex[],
): PathVertex[] {
  if (!isConformal(transform)) {
    return transformPoints(transform, tessellateVertices(vertices));
  }
  const bulgeSign = isReflection(transform) ? -1 : 1;
  return vertices.map(vertex => {
    const point = transformPoint(transform, vertex);
    return vertex.bulge ? { ...point, bulge: vertex.bulge * bulgeSign } : point;
  });
}

/** Repeats the first item at the end if `isClosed`. */
export function closePath<Vertex>(vertices: readonly Vertex[], isClosed = true): readonly Vertex[] {
  return isClosed ? [...vertices, ...vertices.slice(0, 1)] : vertices;
}
