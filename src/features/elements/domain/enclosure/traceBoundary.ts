import { MAXIMUM_LENGTH_MM } from '#features/model/domain';
import {
  addScaled2,
  calculateBounds2,
  cross2,
  dot2,
  expandBounds2,
  hasBoundsOverlap2,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  subtract2,
} from '#shared/domain/geometry';
import type { Bounds2, Point2, Vector2 } from '#shared/domain/geometry';
import type { Boundary, BoundaryEdge, BoundarySearch } from './createBoundarySearch';

/** Limits each search, so that a trace along a long wall reads only the walls that it passes. */
const MAXIMUM_STEP_MM = 3000;

/** A mistyped length can make a wall many kilometres long, so the limit doubles in a long trace. */
const STEPS_PER_DOUBLING = 50;

const RAY_GROWTH_FACTOR = 3;

/** A larger turn is a reversal, which is taken only at the free end of a separator. */
const MAXIMUM_TURN_ANGLE = Math.PI - 1e-3;

/** The trace follows `edge` from `point` to the point of the next step. */
export interface TraceStep {
  readonly point: Point2;
  readonly edge: BoundaryEdge;
}

interface Ray {
  readonly point: Point2;
  readonly direction: Vector2;
}

/** Returns the first point at which `ray` meets a boundary. */
export function castRay(searchBoundaries: BoundarySearch, ray: Ray): Point2 | undefined {
  const { point, direction } = ray;
  for (let length = MAXIMUM_STEP_MM; length < MAXIMUM_LENGTH_MM; length *= RAY_GROWTH_FACTOR) {
    const segment = [point, addScaled2(point, direction, length)];
    const boundaries = listTouchingBoundaries(searchBoundaries, segment);
    const distance = findJunctionDistance(boundaries, ray, 0);
    if (distance <= length) {
      return addScaled2(point, direction, distance);
    }
  }
  return undefined;
}

/**
 * Follows the boundaries from `incomingRay.point` with the free space on the left, until the path
 * closes: counterclockwise around a space, clockwise around an island. Empty at a dead end.
 */
export function traceBoundary(searchBoundaries: BoundarySearch, incomingRay: Ray): TraceStep[] {
  const steps: TraceStep[] = [];
  let point = incomingRay.point;
  let boundaries = listTouchingBoundaries(searchBoundaries, [point]);
  let edge = findLeftmostEdge(boundaries, incomingRay);
  while (edge) {
    const firstIndex = findRepeatedStepIndex(steps, { point, edge });
    if (firstIndex >= 0) {
      return steps.slice(firstIndex);
    }
    steps.push({ point, edge });

    const { start, direction } = edge;
    const distanceAlong = dot2(direction, subtract2(point, start));
    const origin = addScaled2(start, direction, distanceAlong);
    const limit = MAXIMUM_STEP_MM * 2 ** Math.floor(steps.length / STEPS_PER_DOUBLING);
    const length = Math.min(limit, edge.length - distanceAlong);
    const segment = [origin, addScaled2(origin, direction, length)];
    boundaries = listNearbyBoundaries(searchBoundaries, segment, boundaries);
    const distance = findJunctionDistance(
      boundaries,
      { point: origin, direction },
      JOIN_TOLERANCE_MM,
    );
    point = addScaled2(origin, direction, Math.min(length, distance));
    edge = findLeftmostEdge(boundaries, { point, direction });
  }
  return [];
}

function findRepeatedStepIndex(steps: readonly TraceStep[], { point, edge }: TraceStep): number {
  return steps.findIndex(
    step =>
      step.edge.boundary.id === edge.boundary.id &&
      isSamePoint2(step.point, point) &&
      dot2(step.edge.direction, edge.direction) > 0,
  );
}

/** Keeps `previousBoundaries` that reach `segment`, because a search misses the tip of a long mitre. */
function listNearbyBoundaries(
  searchBoundaries: BoundarySearch,
  segment: readonly Point2[],
  previousBoundaries: readonly Boundary[],
): Boundary[] {
  const boundaries = listTouchingBoundaries(searchBoundaries, segment);
  const bounds = getTouchingBounds(segment);
  return previousBoundaries
    .filter(
      previous => hasBoundsOverlap2(previous.bounds, bounds) && !boundaries.includes(previous),
    )
    .concat(boundaries);
}

/** Returns the boundaries that can influence a trace within the bounds of `points`. */
export function listTouchingBoundaries(
  searchBoundaries: BoundarySearch,
  points: readonly Point2[],
): Boundary[] {
  return searchBoundaries(getTouchingBounds(points));
}

function getTouchingBounds(points: readonly Point2[]): Bounds2 {
  return expandBounds2(calculateBounds2(points), 2 * JOIN_TOLERANCE_MM);
}

/** Returns the distance to the first edge that starts on `ray` or crosses it to its left. */
function findJunctionDistance(
  boundaries: readonly Boundary[],
  { point, direction }: Ray,
  minimumDistance: number,
): number {
  const { x, y } = point;
  const { x: directionX, y: directionY } = direction;
  let junctionDistance = Infinity;
  // An arc has many edges, so most of them are rejected without a function call.
  for (const { edges } of boundaries) {
    for (const edge of edges) {
      const startOffset = directionX * (edge.start.y - y) - directionY * (edge.start.x - x);
      const sine = directionX * edge.direction.y - directionY * edge.direction.x;
      const isCrossing = startOffset < -JOIN_TOLERANCE_MM && startOffset + sine * edge.length > 0;
      if (isCrossing || (startOffset <= JOIN_TOLERANCE_MM && startOffset >= -JOIN_TOLERANCE_MM)) {
        const startVector = subtract2(edge.start, point);
        const lengthToRay = isCrossing ? -startOffset / sine : 0;
        const distance = dot2(direction, addScaled2(startVector, edge.direction, lengthToRay));
        if (distance > minimumDistance && distance < junctionDistance) {
          junctionDistance = distance;
        }
      }
    }
  }
  return junctionDistance;
}

/** Of the edges that leave `point`, returns the one that turns farthest to the left. */
function findLeftmostEdge(
  boundaries: readonly Boundary[],
  { point, direction }: Ray,
): BoundaryEdge | undefined {
  let leftmostEdge: BoundaryEdge | undefined;
  let largestAngle = -Infinity;
  for (const edge of listLeavingEdges(boundaries, point)) {
    const angle = Math.atan2(cross2(direction, edge.direction), dot2(direction, edge.direction));
    // Walls that are nearly in line leave slivers, whose far side leads back within the tolerance.
    const isSliverSide = angle > Math.PI / 2 && Math.sin(angle) * edge.length <= JOIN_TOLERANCE_MM;
    const turnAngle = angle > MAXIMUM_TURN_ANGLE || isSliverSide ? -Math.PI : angle;
    if (turnAngle > largestAngle) {
      leftmostEdge = edge;
      largestAngle = turnAngle;
    }
  }
  return leftmostEdge;
}

function listLeavingEdges(boundaries: readonly Boundary[], { x, y }: Point2): BoundaryEdge[] {
  const leavingEdges: BoundaryEdge[] = [];
  for (const { edges } of boundaries) {
    for (const edge of edges) {
      const { start, direction } = edge;
      const offset = direction.x * (y - start.y) - direction.y * (x - start.x);
      if (offset <= JOIN_TOLERANCE_MM && offset >= -JOIN_TOLERANCE_MM) {
        const distance = direction.x * (x - start.x) + direction.y * (y - start.y);
        if (distance >= -JOIN_TOLERANCE_MM && distance < edge.length - JOIN_TOLERANCE_MM) {
          leavingEdges.push(edge);
        }
      }
    }
  }
  return leavingEdges;
}
