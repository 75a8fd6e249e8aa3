import { isSamePoint2, JOIN_TOLERANCE_MM, reverseCurve } from '#shared/domain/geometry';
import type { Curve, PathVertex, Point2 } from '#shared/domain/geometry';

interface ConnectedCurves {
  readonly loops: PathVertex[][];
  /** The points where the number of curve ends is not two. There are no loops unless it is empty. */
  readonly unconnectedEnds: Point2[];
}

/** Connects curves, given in any order and direction, into closed loops. */
export function connectCurves(curves: readonly Curve[]): ConnectedCurves {
  const ends = curves.flatMap(({ start, end }) => [start, end]);
  const unconnectedEnds = ends.filter(
    end => ends.filter(other => isJoined(end, other)).length !== 2,
  );
  const remainingCurves = unconnectedEnds.length > 0 ? [] : [...curves];
  const loops: PathVertex[][] = [];
  while (remainingCurves.length > 0) {
    loops.push(extractLoop(remainingCurves));
  }
  return { loops, unconnectedEnds };
}

/** Removes the loop of the first curve from `curves`. */
function extractLoop(curves: Curve[]): PathVertex[] {
  const loop: PathVertex[] = [];
  for (let curve = curves.shift(); curve; curve = extractCurveFrom(curves, curve.end)) {
    loop.push(curve.bulge ? { ...curve.start, bulge: curve.bulge } : curve.start);
  }
  return loop;
}

function extractCurveFrom(curves: Curve[], point: Point2): Curve | undefined {
  const index = curves.findIndex(
    ({ start, end }) => isJoined(start, point) || isJoined(end, point),
  );
  if (index < 0) {
    return undefined;
  }
  const [curve] = curves.splice(index, 1);
  return isJoined(curve.start, point) ? curve : reverseCurve(curve);
}

function isJoined(a: Point2, b: Point2): boolean {
  return isSamePoint2(a, b, JOIN_TOLERANCE_MM);
}
