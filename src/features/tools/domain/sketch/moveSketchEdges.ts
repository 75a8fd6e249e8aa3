import {
  calculateBulge,
  CURVE_END_NAMES,
  findArc,
  intersectExtendedCurves,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  projectOntoCurve,
  type CurveEndName,
  type Point2,
} from '#shared/domain/geometry';
import { updateEdge, type SketchEdge, type SketchEdges } from './SketchEdge';

export function moveSketchVertex(edges: SketchEdges, vertex: Point2, target: Point2): SketchEdges {
  return edges.map(edge => {
    const endName = findEndAt(edge, vertex);
    return endName ? { ...edge, [endName]: target } : edge;
  });
}

/** Moves a line, or bends an arc, so that it passes through `target`. Neighbours stay joined. */
export function moveSketchEdge(edges: SketchEdges, edge: SketchEdge, target: Point2): SketchEdges {
  if (findArc(edge)) {
    return updateEdge(edges, edge, { bulge: calculateBulge(edge.start, target, edge.end) });
  }
  const line = offsetCurve(edge, projectOntoCurve(edge, target).leftOffset);
  return CURVE_END_NAMES.reduce((movedEdges, endName) => {
    const neighbour = edges.find(
      other => other !== edge && !findArc(other) && findEndAt(other, edge[endName]),
    );
    const corner = neighbour && intersectExtendedCurves(line, neighbour)[0];
    return moveSketchVertex(movedEdges, edge[endName], corner ?? line[endName]);
  }, edges);
}

export function findEndAt(edge: SketchEdge, point: Point2): CurveEndName | undefined {
  return CURVE_END_NAMES.find(name => isSamePoint2(edge[name], point, JOIN_TOLERANCE_MM));
}
