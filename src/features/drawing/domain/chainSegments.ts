import { getSegmentDistance, isSamePoint2, type Point2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from './drawingTolerance';
import type { Vertex } from './Vertex';

export interface Segment {
  readonly start: Vertex;
  readonly end: Vertex;
}

export interface Chains {
  readonly rings: Point2[][];
  readonly polylines: Point2[][];
}

/**
 * Links directed segments at their common vertices, and removes collinear points. Chains that are
 * smaller than the drawing tolerance are dropped.
 */
export function chainSegments(segments: readonly Segment[]): Chains {
  for (const { start, end } of segments) {
    start.outgoingLink = { end, nextLink: start.outgoingLink };
    end.incomingCount++;
  }
  const chains: Chains = { rings: [], polylines: [] };
  for (const { start } of segments) {
    if (start.incomingCount === 0 && start.outgoingLink) {
      takeChain(start, chains);
    }
  }
  for (const { start } of segments) {
    if (start.outgoingLink) {
      takeChain(start, chains);
    }
  }
  return chains;
}

function takeChain(start: Vertex, { rings, polylines }: Chains): void {
  const points = [copyPoint(start)];
  let corner = start;
  let vertex = start;
  for (let link = start.outgoingLink; link; link = vertex.outgoingLink) {
    const { end } = link;
    vertex.outgoingLink = link.nextLink;
    end.incomingCount--;
    if (vertex !== corner && !isRedundant(corner, vertex, end)) {
      corner = vertex;
      points[points.length] = copyPoint(corner);
    }
    vertex = end;
  }
  if (vertex === start && points.length > 2) {
    const isStartRedundant = isRedundant(points[points.length - 1], points[0], points[1]);
    rings.push(isStartRedundant ? points.slice(1) : points);
  } else if (points.length > 1 || !isSamePoint2(start, vertex, 2 * DRAWING_TOLERANCE_MM)) {
    points.push(copyPoint(vertex));
    polylines.push(points);
  }
}

function copyPoint({ x, y }: Vertex): Point2 {
  return { x, y };
}

function isRedundant(previous: Point2, point: Point2, next: Point2): boolean {
  return getSegmentDistance(point, previous, next) <= DRAWING_TOLERANCE_MM;
}
