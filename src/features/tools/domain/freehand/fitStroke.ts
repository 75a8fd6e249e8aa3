import {
  calculateBulge,
  dot2,
  getClosestCurvePoint,
  getCurveLength,
  getCurvePoint,
  getDirection2,
  getDistance2,
  interpolate2,
  intersectExtendedCurves,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  roundToStep,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { findClosestPoint } from '../snapping/nearbyLines';
import { fitCircle } from './fitCircle';
import { getPolylineLength, sampleStroke } from './sampleStroke';
import { segmentStroke } from './segmentStroke';
import { straightenSegments } from './straightenSegments';
import type { StraightenedSegment, StrokeContext } from './straightenSegments';

/**
 * Converts a rough stroke to connected lines and arcs. A closed stroke gives a clockwise loop, and
 * the parts that follow an existing wall are left out.
 */
export function fitStroke(points: readonly Point2[], context: StrokeContext): Curve[] {
  const stroke = sampleStroke(points, context.mmPerPoint);
  const segments = straightenSegments(segmentStroke(stroke, context.mmPerPoint), context);
  const first = segments[0];
  const last = segments[segments.length - 1];
  const circle =
    stroke.isClosed && segments.some(segment => segment.isArc)
      ? fitCircle(stroke.samples, context.lengthStep)
      : undefined;
  if (circle || segments.length < (stroke.isClosed ? 2 : 1)) {
    return circle ?? [];
  }
  const closingCorner = stroke.isClosed ? findCorner(last, first) : undefined;
  const vertices = [
    closingCorner ?? findOpenEnd(first, first.start, context),
    ...segments.slice(1).map((segment, index) => findCorner(segments[index], segment)),
    closingCorner ?? findOpenEnd(last, last.end, context),
  ];
  return segments
    .flatMap((segment, index) => createCurves(segment, vertices[index], vertices[index + 1]))
    .filter(({ start, end }) => getDistance2(start, end) > JOIN_TOLERANCE_MM);
}

function findCorner(before: StraightenedSegment, after: StraightenedSegment): Point2 {
  const drawnCorner = interpolate2(before.end, after.start, 0.5);
  const line = before.line ?? after.line;
  return (
    findCrossing(before, after.line, drawnCorner) ??
    (line ? getCurvePoint(line, projectOntoCurve(line, drawnCorner).distanceAlong) : drawnCorner)
  );
}

function findOpenEnd(
  segment: StraightenedSegment,
  drawnEnd: Point2,
  context: StrokeContext,
): Point2 {
  const { line } = segment;
  const target = context.findJoinTarget(drawnEnd);
  const joinedEnd = target && (target.endpoint ?? findCrossing(segment, target.baseLine, drawnEnd));
  if (joinedEnd) {
    return joinedEnd;
  }
  if (!line) {
    return target ? getClosestCurvePoint(target.baseLine, drawnEnd) : drawnEnd;
  }
  const direction = getDirection2(line.start, line.end);
  return getCurvePoint(
    line,
    roundToStep(dot2(direction, drawnEnd), context.lengthStep) - dot2(direction, line.start),
  );
}

/** Nearly parallel lines cross far from the stroke, which is not what the user drew. */
function findCrossing(
  { line, samples }: StraightenedSegment,
  other: Curve | undefined,
  drawnPoint: Point2,
): Point2 | undefined {
  return (
    line &&
    other &&
    findClosestPoint(intersectExtendedCurves(line, other), drawnPoint, getPolylineLength(samples))
  );
}

function createCurves(segment: StraightenedSegment, start: Point2, end: Point2): Curve[] {
  if (!segment.line) {
    return [{ start, end, bulge: calculateBulge(start, segment.middle, end) }];
  }
  return segment.isOnWall ? subtractOverlap({ start, end }, segment.line) : [{ start, end }];
}

/** Returns the parts of `curve` beyond the ends of `baseLine`, which is collinear with it. */
function subtractOverlap(curve: Curve, baseLine: Curve): Curve[] {
  const distances = [baseLine.start, baseLine.end].map(
    point => projectOntoCurve(curve, point).distanceAlong,
  );
  const intervals = [
    [0, Math.min(...distances)],
    [Math.max(...distances), getCurveLength(curve)],
  ];
  return intervals
    .filter(([from, to]) => from < to)
    .map(([from, to]) => ({ start: getCurvePoint(curve, from), end: getCurvePoint(curve, to) }));
}
