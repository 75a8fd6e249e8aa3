import {
  add3,
  convertToRadians,
  cross3,
  dot3,
  getLength3,
  normalize3,
  scale3,
  subtract3,
  type Point3,
} from '#shared/domain/geometry';
import { EDGE_TOLERANCE_MM, type EdgeOverlap } from './findEdgeOverlaps';
import { isContinuousSurface, type SolidEdge } from './listSharpEdges';

/** The facets of a curved surface deviate from a flat angle by less than this. */
const FLAT_ANGLE_MAXIMUM_SINE = Math.sin(convertToRadians(20));

/** Returns the end points, in pairs, of the parts of `edge` that are not seams. */
export function removeSeams(edge: SolidEdge, overlaps: readonly EdgeOverlap[]): Point3[] {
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
  if (!overlaps.some(hasContinuousFace)) {
    return false;
  }
  if (overlaps.length === 1) {
    return true;
  }
  const totalAngle = overlaps.reduce(
    (sum, { otherEdge }) => sum + calculateInteriorAngle(otherEdge),
    calculateInteriorAngle(overlaps[0].edge),
  );
  return Math.abs(Math.sin(totalAngle)) < FLAT_ANGLE_MAXIMUM_SINE;
}

function hasContinuousFace({ edge, otherEdge, isSameDirection }: EdgeOverlap): boolean {
  const { leftFace, rightFace } = otherEdge;
  return (
    isContinuousSurface(edge.leftFace, isSameDirection ? rightFace : leftFace) ||
    isContinuousSurface(edge.rightFace, isSameDirection ? leftFace : rightFace)
  );
}

function calculateInteriorAngle({ start, end, leftFace, rightFace }: SolidEdge): number {
  const sine = dot3(cross3(leftFace.normal, rightFace.normal), normalize3(subtract3(end, start)));
  return Math.PI - Math.atan2(sine, dot3(leftFace.normal, rightFace.normal));
}
