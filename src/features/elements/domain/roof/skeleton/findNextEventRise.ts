import { addScaled2, cross2, dot2, subtract2 } from '#shared/domain/geometry';
import type { MovingSegment } from './wavefront';

/** Smaller distances and speeds are floating-point noise. */
const EPSILON = 1e-7;

/** Returns the rise until a segment vanishes or a corner hits a segment; Infinity if none does. */
export function findNextEventRise(segments: readonly MovingSegment[], tolerance: number): number {
  let rise = Infinity;
  for (const segment of segments) {
    rise = Math.min(rise, getCollapseRise(segment));
    if (!segment.isStartConvex) {
      for (const target of segments) {
        rise = Math.min(rise, getCollisionRise(segment, target, tolerance));
      }
    }
  }
  return rise;
}

function getCollapseRise({
  start,
  end,
  source,
  startVelocity,
  endVelocity,
}: MovingSegment): number {
  const shrinkSpeed = dot2(source.direction, subtract2(startVelocity, endVelocity));
  const length = Math.max(0, dot2(source.direction, subtract2(end, start)));
  return shrinkSpeed > EPSILON ? length / shrinkSpeed : Infinity;
}

/** Returns the rise until the start of `segment` hits `target`. */
function getCollisionRise(
  segment: MovingSegment,
  target: MovingSegment,
  tolerance: number,
): number {
  const { direction, speed } = target.source;
  const distance = cross2(direction, subtract2(segment.start, target.start));
  const approachSpeed = speed - cross2(direction, segment.startVelocity);
  if (distance <= EPSILON || approachSpeed <= EPSILON || segment.start === target.end) {
    return Infinity;
  }
  const rise = distance / approachSpeed;
  const point = addScaled2(segment.start, segment.startVelocity, rise);
  const start = addScaled2(target.start, target.startVelocity, rise);
  const end = addScaled2(target.end, target.endVelocity, rise);
  const isOnTarget =
    dot2(direction, subtract2(point, start)) >= -tolerance &&
    dot2(direction, subtract2(end, point)) >= -tolerance;
  return isOnTarget ? rise : Infinity;
}
