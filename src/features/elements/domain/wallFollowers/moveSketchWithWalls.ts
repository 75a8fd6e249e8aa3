import { findMaximumBy, sumBy } from '#shared/domain/collections';
import {
  clamp,
  findArc,
  getCurveLength,
  getCurvePoint,
  getLoopCurves,
  intersectExtendedCurves,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Curve, PathVertex } from '#shared/domain/geometry';
import { findSketchFault, type Sketch } from '../sketch/validateSketch';
import type { WallLayout } from '../wall';

export interface WallMove {
  readonly before: WallLayout;
  readonly after: WallLayout;
}

/**
 * Moves each straight edge that lies mostly along the moved walls. Its neighbours keep their
 * direction. Returns undefined if the result is not a valid sketch.
 */
export function moveSketchWithWalls(
  sketch: Sketch,
  moves: readonly WallMove[],
): PathVertex[][] | undefined {
  const straightMoves = moves.filter(
    ({ before, after }) => !findArc(before.curve) && !findArc(after.curve),
  );
  const movedSketch = sketch.map(loop => {
    const edges = getLoopCurves(loop).map(edge =>
      findArc(edge) ? edge : moveEdge(edge, straightMoves),
    );
    return loop.map((vertex, index) =>
      moveVertex(vertex, edges[(index + loop.length - 1) % loop.length], edges[index]),
    );
  });
  return findSketchFault(movedSketch) ? undefined : movedSketch;
}

/** The edge keeps its position between the faces, so it also follows a change of thickness. */
function moveEdge(edge: Curve, moves: readonly WallMove[]): Curve {
  const getLength = ({ before }: WallMove): number => getLengthWithinWall(edge, before);
  const move = findMaximumBy(moves, getLength);
  if (!move || sumBy(moves, getLength) <= getCurveLength(edge) / 2) {
    return edge;
  }
  const { before, after } = move;
  const [start, end] = [edge.start, edge.end].map(point => {
    const ratio =
      (projectOntoCurve(before.curve, point).leftOffset - before.rightOffset) / before.thickness;
    const { distanceAlong } = projectOntoCurve(after.curve, point);
    return getCurvePoint(after.curve, distanceAlong, after.rightOffset + ratio * after.thickness);
  });
  return { start, end };
}

/** Returns 0 unless both ends of `edge` are between the lines of the wall's faces. */
function getLengthWithinWall(
  edge: Curve,
  { curve, length, centreOffset, thickness }: WallLayout,
): number {
  const ends = [edge.start, edge.end].map(point => projectOntoCurve(curve, point));
  const isBetweenFaces = ends.every(
    ({ leftOffset }) => Math.abs(leftOffset - centreOffset) < thickness / 2 + JOIN_TOLERANCE_MM,
  );
  const [startDistance, endDistance] = ends.map(({ distanceAlong }) =>
    clamp(distanceAlong, 0, length),
  );
  return isBetweenFaces ? Math.abs(endDistance - startDistance) : 0;
}

function moveVertex(vertex: PathVertex, incoming: Curve, outgoing: Curve): PathVertex {
  const movedEnd = [incoming.end, outgoing.start].find(point => !isSamePoint2(point, vertex));
  if (!movedEnd) {
    return vertex;
  }
  const corners =
    findArc(incoming) || findArc(outgoing) ? [] : intersectExtendedCurves(incoming, outgoing);
  const { x, y } = corners[0] ?? movedEnd;
  return { ...vertex, x, y };
}
