import { groupBy } from '#shared/domain/collections';
import {
  add3,
  convertToRadians,
  getLength3,
  scale3,
  subtract3,
  type Point3,
} from '#shared/domain/geometry';
import { EDGE_TOLERANCE_MM, type EdgeOverlap } from './findEdgeOverlaps';
import { getInteriorAngle, type SolidEdge } from './listSharpEdges';

/** The facets of a curved surface deviate from a flat angle by less than this. */
const FLAT_ANGLE_MAXIMUM_SINE = Math.sin(convertToRadians(20));

/** Returns the end points, in pairs, of the parts of `edges` that are not seams. */
export function listPointsWithoutSeams(
  edges: readonly SolidEdge[],
  allOverlaps: readonly EdgeOverlap[],
): Point3[] {
  const overlapsByEdge = groupBy(allOverlaps, ({ edge }) => edge);
  const points: Point3[] = [];
  for (const edge of edges) {
    const overlaps = overlapsByEdge.get(edge);
    if (overlaps) {
      points.push(...removeSeams(edge, overlaps));
    } else {
      points.push(edge.start, edge.end);
    }
  }
  return points;
}

function removeSeams(edge: SolidEdge, overlaps: readonly EdgeOverlap[]): Point3[] {
  // Most edges of stacked walls are covered by exactly one other edge.
  const first = overlaps[0];
  if (overlaps.length === 1 && first.from === 0 && first.to === 1) {
    return first.hasContinuousFace ? [] : [edge.start, edge.end];
  }
  const vector = subtract3(edge.end, edge.start);
  const minimumFraction = EDGE_TOLERANCE_MM / getLength3(vector);
  const points: Point3[] = [];
  let from = 0;
  while (from < 1 - minimumFraction) {
    const sample = from + minimumFraction;
    const to = findNextBoundary(overlaps, sample);
    if (!isSeam(overlaps.filter(overlap => overlap.from <= sample && sample < overlap.to))) {
      points.push(add3(edge.start, scale3(vector, from)), add3(edge.start, scale3(vector, to)));
    }
    from = to;
  }
  return points;
}

function findNextBoundary(overlaps: readonly EdgeOverlap[], fraction: number): number {
  return overlaps.reduce((nearest, { from, to }) => {
    const boundary = from > fraction ? from : to;
    return boundary > fraction && boundary < nearest ? boundary : nearest;
  }, 1);
}

/**
 * Two solids form a seam if a face continues from one into the other. Among more solids that face
 * can be an inner one, so together they must also fill a half or a full turn about the edge.
 */
function isSeam(overlaps: readonly EdgeOverlap[]): boolean {
  if (!overlaps.some(overlap => overlap.hasContinuousFace)) {
    return false;
  }
  if (overlaps.length === 1) {
    return true;
  }
  const totalAngle = overlaps.reduce(
    (sum, overlap) => sum + getInteriorAngle(overlap.otherEdge),
    getInteriorAngle(overlaps[0].edge),
  );
  return Math.abs(Math.sin(totalAngle)) < FLAT_ANGLE_MAXIMUM_SINE;
}
