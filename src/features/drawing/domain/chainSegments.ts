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

/**
 * Links directed segments whose ends are the same object, and removes collinear points. Chains
 * that are smaller than the drawing tolerance are dropped.
 */
export function chainSegments(segments: readonly Segment[]): Chains {
  const successors = new Map<Point2, Point2[]>();
  const ends = new Set<Point2>();
  segments.forEach(({ start, end }) => {
    const points = successors.get(start);
    if (points) {
      points.push(end);
    } else {
      successors.set(start, [end]);
    }
    ends.add(end);
  });

  const chains: Chains = { rings: [], polylines: [] };
  const addChainFrom = ({ start }: Segment): void => {
    if (successors.get(start)?.length) {
      addChain(chains, takeChain(start, successors));
    }
  };
  segments.filter(({ start }) => !ends.has(start)).forEach(addChainFrom);
  segments.forEach(addChainFrom);
  return chains;
}

function takeChain(start: Point2, successors: Map<Point2, Point2[]>): Point2[] {
  const points = [start];
  for (let point = successors.get(start)?.pop(); point; point = successors.get(point)?.pop()) {
    const count = points.length;
    const isExtension = count > 1 && isRedundant(points[count - 2], points[count - 1], point);
    points[isExtension ? count - 1 : count] = point;
  }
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
