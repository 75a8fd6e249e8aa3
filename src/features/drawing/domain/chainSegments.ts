import { getSegmentDistance, isSamePoint2, type Point2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from './drawingTolerance';

export interface Segment {
  readonly start: Point2;
  readonly end: Point2;
}

export interface Chains {
  readonly rings: Point2[][];
  readonly polylines: Point2[][];
}

interface Vertex {
  readonly point: Point2;
  /** The top of a stack of the segments that start here and are in no chain yet. */
  outgoingLink: Link | undefined;
  hasIncomingSegment: boolean;
}

interface Link {
  readonly end: Vertex;
  readonly nextLink: Link | undefined;
}

/**
 * Links directed segments whose ends are the same object, and removes collinear points. Chains
 * that are smaller than the drawing tolerance are dropped.
 */
export function chainSegments(segments: readonly Segment[]): Chains {
  const startVertices = linkVertices(segments);
  const chains: Chains = { rings: [], polylines: [] };
  startVertices.forEach(vertex => {
    if (vertex.outgoingLink && !vertex.hasIncomingSegment) {
      addChain(chains, takeChain(vertex));
    }
  });
  startVertices.forEach(vertex => {
    if (vertex.outgoingLink) {
      addChain(chains, takeChain(vertex));
    }
  });
  return chains;
}

/** Returns the start vertex of each segment. */
function linkVertices(segments: readonly Segment[]): Vertex[] {
  const vertices = new Map<Point2, Vertex>();
  const getVertex = (point: Point2): Vertex => {
    let vertex = vertices.get(point);
    if (!vertex) {
      vertex = { point, outgoingLink: undefined, hasIncomingSegment: false };
      vertices.set(point, vertex);
    }
    return vertex;
  };
  return segments.map(segment => {
    const start = getVertex(segment.start);
    const end = getVertex(segment.end);
    start.outgoingLink = { end, nextLink: start.outgoingLink };
    end.hasIncomingSegment = true;
    return start;
  });
}

function takeChain(start: Vertex): Point2[] {
  const points = [start.point];
  let corner = start.point;
  let vertex = start;
  while (vertex.outgoingLink) {
    const { end, nextLink } = vertex.outgoingLink;
    vertex.outgoingLink = nextLink;
    if (!isRedundant(corner, vertex.point, end.point)) {
      corner = vertex.point;
      points.push(corner);
    }
    vertex = end;
  }
  points.push(vertex.point);
  return points;
}

function addChain({ rings, polylines }: Chains, points: Point2[]): void {
  const first = points[0];
  const last = points[points.length - 1];
  if (first === last && points.length > 3) {
    points.pop();
    rings.push(isRedundant(points[points.length - 1], first, points[1]) ? points.slice(1) : points);
  } else if (points.length > 2 || !isSamePoint2(first, last, 2 * DRAWING_TOLERANCE_MM)) {
    polylines.push(points);
  }
}

function isRedundant(previous: Point2, point: Point2, next: Point2): boolean {
  return getSegmentDistance(point, previous, next) <= DRAWING_TOLERANCE_MM;
}
