import type { Arc } from '../curves/curve';
import { isCollinear, removeRingPoints } from '../regions/removeCollinearPoints';
import type { PathVertex } from './path';
import {
  cross2,
  dot2,
  getDistance2,
  interpolate2,
  subtract2,
  type Point2,
} from '../coordinates/point2';
import type { Ring } from '../regions/region';
import { ARC_TOLERANCE_MM, JOIN_TOLERANCE_MM, POINT_TOLERANCE_MM } from '../tolerances';

export type Circle = Pick<Arc, 'centre' | 'radius'>;

/** Chords that were offset to a larger radius deviate by more than `ARC_TOLERANCE_MM`. */
const CHORD_TOLERANCE_MM = 2 * ARC_TOLERANCE_MM;

/** Slightly over a semicircle. One bulge cannot describe a full circle. */
const MAXIMUM_SWEEP_ANGLE = 1.01 * Math.PI;

/** The inverse of `tessellateLoop`: merges collinear edges, and chords of `circles` into arcs. */
export function fitLoopToRing(ring: Ring, circles: readonly Circle[]): PathVertex[] {
  const corners = removeRingPoints(ring, isRedundantPoint);
  const edges = corners.map((start, index) => {
    const end = corners[(index + 1) % corners.length];
    return { start, end, circle: circles.find(circle => isChord(circle, start, end)) };
  });
  // Starting where the circle changes keeps the start of the ring from splitting an arc.
  const firstIndex = Math.max(
    0,
    edges.findIndex(edge => edge.circle !== edges[edges.length - 1].circle),
  );
  const runs: { start: Point2; circle?: Circle; sweepAngle: number }[] = [];
  for (const { start, end, circle } of edges.slice(firstIndex).concat(edges.slice(0, firstIndex))) {
    const run = runs[runs.length - 1];
    const sweepAngle = circle ? getSweepAngle(circle.centre, start, end) : 0;
    if (
      circle &&
      run?.circle === circle &&
      Math.abs(run.sweepAngle + sweepAngle) <= MAXIMUM_SWEEP_ANGLE
    ) {
      run.sweepAngle += sweepAngle;
    } else {
      runs.push({ start, circle, sweepAngle });
    }
  }
  return runs.map(({ start: { x, y }, circle, sweepAngle }) =>
    circle ? { x, y, bulge: Math.tan(sweepAngle / 4) } : { x, y },
  );
}

function isRedundantPoint(previous: Point2, point: Point2, next: Point2): boolean {
  return (
    isCollinear(previous, point, next, POINT_TOLERANCE_MM) ||
    getDistance2(point, next) <= JOIN_TOLERANCE_MM
  );
}

function isChord({ centre, radius }: Circle, start: Point2, end: Point2): boolean {
  return [start, interpolate2(start, end, 0.5), end].every(
    point => Math.abs(getDistance2(centre, point) - radius) <= CHORD_TOLERANCE_MM,
  );
}

function getSweepAngle(centre: Point2, start: Point2, end: Point2): number {
  const startVector = subtract2(start, centre);
  const endVector = subtract2(end, centre);
  return Math.atan2(cross2(startVector, endVector), dot2(startVector, endVector));
}
