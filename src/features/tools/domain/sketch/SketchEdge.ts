import { findNearestCurve, getCurveDistance } from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';

/** A line or arc of a sketch. A roof gives its defaults to an edge without values of its own. */
export interface SketchEdge extends Curve {
  /** In degrees; null for a gable. */
  readonly slope?: number | null;
  readonly overhang?: number;
  /** Present if the edge was taken from a wall. */
  readonly wallTopElevation?: number;
}

export type SketchEdges = readonly SketchEdge[];

export function findClosestEdge(
  edges: SketchEdges,
  point: Point2,
  toleranceMm: number,
): SketchEdge | undefined {
  const edge = findNearestCurve(edges, point);
  return edge && getCurveDistance(edge, point) <= toleranceMm ? edge : undefined;
}

export function updateEdge(
  edges: SketchEdges,
  target: SketchEdge,
  fields: Partial<SketchEdge>,
): SketchEdge[] {
  return edges.map(edge => (edge === target ? { ...edge, ...fields } : edge));
}
