import { getMaximumBy } from '#shared/domain/collections';
import {
  add2,
  cross2,
  dot2,
  getDirection2,
  getLeftNormal,
  linkEdges,
  scale2,
} from '#shared/domain/geometry';
import type { DirectedEdge, Point2, Vector2 } from '#shared/domain/geometry';

/** An edge of the outline, which has the roof on its left. */
export interface SourceEdge {
  readonly direction: Vector2;
  /** The distance that it moves inward per mm of rise: 1 / tan(slope), or 0 for a gable. */
  readonly speed: number;
}

/** A part of the wavefront, which is the roof's contour line at one height. */
export interface FrontSegment extends DirectedEdge<Point2> {
  readonly source: SourceEdge;
}

export interface MovingSegment extends FrontSegment {
  readonly startVelocity: Vector2;
  readonly endVelocity: Vector2;
  readonly isStartConvex: boolean;
}

/** The sine of an angle that only the rounding of coordinates causes. */
const ROUNDING_SINE = 1e-5;

/** The sine of 3°. */
const NEARLY_PARALLEL_SINE = 0.052;

/** The tip of a sliver between opposite segments retreats at once. */
const SLIVER_TIP_SPEED = 1e7;

/** Links `segments` into loops, and returns them with the velocities of their ends. */
export function linkWavefront(
  segments: readonly FrontSegment[],
  isAtEaves: boolean,
): MovingSegment[] {
  return linkEdges(segments, selectLeftmostTurn).flatMap(linkedLoop => {
    const loop = insertSteps(isAtEaves ? linkedLoop : extendFasterSources(linkedLoop), isAtEaves);
    const sources = loop.map(segment => segment.source);
    return loop.map(({ start, end, source }, index) => {
      const previous = sources[(index + loop.length - 1) % loop.length];
      return {
        start,
        end,
        source,
        startVelocity: getCornerVelocity(previous, source),
        endVelocity: getCornerVelocity(source, sources[(index + 1) % loop.length]),
        isStartConvex: cross2(previous.direction, source.direction) > ROUNDING_SINE,
      };
    });
  });
}

function selectLeftmostTurn(candidates: FrontSegment[], previous: FrontSegment): FrontSegment {
  const { direction } = previous.source;
  const getTurnAngle = ({ source }: FrontSegment): number =>
    Math.atan2(cross2(direction, source.direction), dot2(direction, source.direction));
  return getMaximumBy(candidates, getTurnAngle);
}

function isAligned(a: SourceEdge, b: SourceEdge, maximumSine: number): boolean {
  return (
    dot2(a.direction, b.direction) > 0 && Math.abs(cross2(a.direction, b.direction)) < maximumSine
  );
}

/** Where a shallow face has caught up with a steeper one or a gable, it continues over both. */
function extendFasterSources(segments: readonly FrontSegment[]): FrontSegment[] {
  const loop = segments.slice();
  const extendSource = (fromIndex: number, toIndex: number): void => {
    const { source } = loop[fromIndex % loop.length];
    const target = loop[toIndex % loop.length];
    if (source.speed > target.source.speed && isAligned(source, target.source, ROUNDING_SINE)) {
      loop[toIndex % loop.length] = { ...target, source };
    }
  };
  // Each pass goes around twice, since a run of collinear segments can include the loop's start.
  for (let index = 0; index < 2 * loop.length; index++) {
    extendSource(index, index + 1);
  }
  for (let index = 2 * loop.length; index > 0; index--) {
    extendSource(index, index - 1);
  }
  return loop;
}

/**
 * Nearly collinear segments of different speeds have no stable corner. A gable without length
 * between them grows into a vertical step. Above the eaves, two slopes always form a joint instead.
 */
function insertSteps(loop: readonly FrontSegment[], isAtEaves: boolean): FrontSegment[] {
  return loop.flatMap((segment, index) => {
    const { source, end } = segment;
    const next = loop[(index + 1) % loop.length].source;
    const hasGable = source.speed === 0 || next.speed === 0;
    const isUnstable =
      source.speed !== next.speed &&
      isAligned(source, next, NEARLY_PARALLEL_SINE) &&
      (isAtEaves || (hasGable && cross2(source.direction, next.direction) < 0));
    if (!isUnstable) {
      return [segment];
    }
    const bisector = getLeftNormal(getDirection2(scale2(source.direction, -1), next.direction));
    const direction = scale2(bisector, Math.sign(next.speed - source.speed));
    return [segment, { start: end, end, source: { direction, speed: 0 } }];
  });
}

function getCornerVelocity(incoming: SourceEdge, outgoing: SourceEdge): Vector2 {
  const sine = cross2(incoming.direction, outgoing.direction);
  if (Math.abs(sine) >= ROUNDING_SINE) {
    return add2(
      scale2(outgoing.direction, incoming.speed / sine),
      scale2(incoming.direction, -outgoing.speed / sine),
    );
  }
  return dot2(incoming.direction, outgoing.direction) > 0
    ? scale2(getLeftNormal(outgoing.direction), outgoing.speed)
    : scale2(outgoing.direction, SLIVER_TIP_SPEED);
}
