import { sumBy } from '#shared/domain/collections';
import {
  addScaled2,
  convertToDegrees,
  createTranslation,
  createUnitVector,
  cross2,
  dot2,
  getDistance2,
  getLoopCurves,
  subtract2,
} from '#shared/domain/geometry';
import type { Point2, Ring } from '#shared/domain/geometry';
import { clipLineFamily } from '#shared/domain/patterns';
import type { PatternLine } from '../SourceShape';

/** Beyond this many steps from its origin, a pattern exceeds the precision of a double. */
const MAXIMUM_STEP_INDEX = 1e12;

const IDENTITY = createTranslation({ x: 0, y: 0 });

/** Returns the parts of `lines` inside `rings`, or undefined if there are over `maximumCount`. */
export function createPatternSegments(
  lines: readonly PatternLine[],
  rings: readonly Ring[],
  maximumCount: number,
): Point2[][] | undefined {
  const segments: Point2[][] = [];
  const isComplete = lines.every(line => appendSegments(line, rings, segments, maximumCount));
  return isComplete ? segments : undefined;
}

/** Returns false, before it does the work, if `segments` would exceed `maximumCount`. */
function appendSegments(
  { angle, origin, offset, lengths }: PatternLine,
  rings: readonly Ring[],
  segments: Point2[][],
  maximumCount: number,
): boolean {
  const direction = createUnitVector(angle);
  const family = { angle: convertToDegrees(angle), spacing: cross2(direction, offset), origin };
  const edges = rings.flatMap(getLoopCurves);
  const crossedWidth = sumBy(edges, ({ start, end }) =>
    Math.abs(cross2(direction, subtract2(end, start))),
  );
  const reach = edges.reduce(
    (distance, { start }) => Math.max(distance, getDistance2(origin, start)),
    0,
  );

  function canRepeat(step: number, totalLength: number): boolean {
    return (
      segments.length + totalLength / step <= maximumCount && reach / step < MAXIMUM_STEP_INDEX
    );
  }

  if (!canRepeat(Math.abs(family.spacing), crossedWidth / 2)) {
    return false;
  }
  if (!lengths.some(length => length < 0)) {
    clipLineFamily(family, IDENTITY, rings, segments);
    return true;
  }
  const spans: Point2[][] = [];
  clipLineFamily(family, IDENTITY, rings, spans);
  const period = sumBy(lengths, Math.abs);
  const dashCount = lengths.filter(length => length >= 0).length;
  if (!canRepeat(period, dashCount * sumBy(spans, ([start, end]) => getDistance2(start, end)))) {
    return false;
  }
  const shift = dot2(direction, offset) % period;
  let dashOrigin = origin;
  for (const length of lengths) {
    if (length >= 0) {
      const dash = { length, period, shift };
      clipLineFamily({ ...family, origin: dashOrigin, dash }, IDENTITY, rings, segments);
    }
    dashOrigin = addScaled2(dashOrigin, direction, Math.abs(length));
  }
  return true;
}
