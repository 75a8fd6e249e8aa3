import { findMinimumBy } from '#shared/domain/collections';
import {
  CURVE_END_NAMES,
  getCurveDistance,
  getCurveLength,
  getDistance2,
  intersectExtendedCurves,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { findEndAt } from './moveSketchEdges';
import type { SketchEdge, SketchEdges } from './SketchEdge';

/** Adds `newEdge`, and trims or extends loose ends by up to `reach` to form corners with it. */
export function addTrimmedEdge(
  edges: SketchEdges,
  newEdge: SketchEdge,
  reach: number,
): SketchEdges {
  const result = [...edges, newEdge];
  const newIndex = edges.length;
  edges.forEach((edge, index) => {
    const pair = [edge, result[newIndex]];
    const corner = intersectExtendedCurves(edge, result[newIndex]).find(point =>
      pair.every(curve => getCurveDistance(curve, point) <= reach),
    );
    const [first, second] = pair.map(curve => corner && moveUnconnectedEnd(result, curve, corner));
    if (first && second) {
      result[index] = first;
      result[newIndex] = second;
    }
  });
  return result;
}

/** Moves the nearer loose end along the edge. Returns undefined if both ends are joined. */
function moveUnconnectedEnd(
  edges: SketchEdges,
  edge: SketchEdge,
  corner: Point2,
): SketchEdge | undefined {
  const freeEndNames = CURVE_END_NAMES.filter(
    name => !edges.some(other => other !== edge && findEndAt(other, edge[name])),
  );
  const endName = findMinimumBy(freeEndNames, name => getDistance2(corner, edge[name]));
  if (!endName) {
    return undefined;
  }
  const distances = { start: 0, end: getCurveLength(edge) };
  distances[endName] = projectOntoCurve(edge, corner).distanceAlong;
  return { ...edge, ...sliceCurve(edge, distances.start, distances.end) };
}
