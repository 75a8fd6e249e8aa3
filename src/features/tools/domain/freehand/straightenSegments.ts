import { getMaximumBy } from '#shared/domain/collections';
import {
  add2,
  addScaled2,
  convertToRadians,
  createUnitVector,
  cross2,
  dot2,
  getDirection2,
  getLeftNormal,
  getVectorAngle,
  roundToStep,
  subtract2,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import type { StrokeSegment } from './segmentStroke';

const RIGHT_ANGLE = convertToRadians(90);
const SQUARING_TOLERANCE = convertToRadians(13);
const DIAGONAL_TOLERANCE = convertToRadians(6);
const AXIS_TOLERANCE = convertToRadians(9);

/** An existing wall near a point of the stroke. */
export interface JoinTarget {
  readonly baseLine: Curve;
  /** Present if an end of the wall is near the point. */
  readonly endpoint?: Point2;
}

export interface StrokeContext {
  readonly mmPerPoint: number;
  /** In mm; 0 for none. */
  readonly lengthStep: number;
  findJoinTarget(point: Point2): JoinTarget | undefined;
}

export interface StraightenedSegment extends StrokeSegment {
  /** The infinite line that the segment lies on; absent for an arc. */
  readonly line?: Curve;
  /** True if the segment follows an existing wall, whose base line is then `line`. */
  readonly isOnWall?: boolean;
}

/** Squares the nearly square lines, and moves each onto the wall or length step beside it. */
export function straightenSegments(
  segments: readonly StrokeSegment[],
  context: StrokeContext,
): StraightenedSegment[] {
  const axisAngle = findAxisAngle(segments, context);
  return segments.map(segment => {
    if (segment.isArc) {
      return segment;
    }
    const baseLine = findFollowedBaseLine(segment, context);
    return {
      ...segment,
      line: baseLine ?? squareLine(segment, axisAngle, context),
      isOnWall: baseLine !== undefined,
    };
  });
}

/** Returns the stroke's main direction, or that of a touched wall or of the view if it is close. */
function findAxisAngle(segments: readonly StrokeSegment[], context: StrokeContext): number {
  const lines = segments.filter(segment => !segment.isArc);
  const getSquareLength = (angle: number): number =>
    lines
      .filter(
        ({ direction }) =>
          getDeviation(getVectorAngle(direction) - angle, RIGHT_ANGLE) < AXIS_TOLERANCE,
      )
      .reduce((sampleCount, line) => sampleCount + line.samples.length, 0);
  const wallAngles = lines
    .flatMap(({ start, end }) => [context.findJoinTarget(start), context.findJoinTarget(end)])
    .flatMap(target =>
      target && !target.baseLine.bulge
        ? getVectorAngle(subtract2(target.baseLine.end, target.baseLine.start))
        : [],
    );
  const strokeAngles = lines.map(line => getVectorAngle(line.direction));
  const wallAngle = getMaximumBy([...wallAngles, 0], getSquareLength);
  const strokeAngle = getMaximumBy([...strokeAngles, 0], getSquareLength);
  return getSquareLength(wallAngle) > 0 ? wallAngle : strokeAngle;
}

function getDeviation(angle: number, step: number): number {
  return Math.abs(roundToStep(angle, step) - angle);
}

function findFollowedBaseLine(segment: StrokeSegment, context: StrokeContext): Curve | undefined {
  const baseLine = context.findJoinTarget(segment.middle)?.baseLine;
  if (!baseLine || baseLine.bulge) {
    return undefined;
  }
  const sine = cross2(segment.direction, getDirection2(baseLine.start, baseLine.end));
  return Math.abs(sine) < Math.sin(SQUARING_TOLERANCE) ? baseLine : undefined;
}

function squareLine(segment: StrokeSegment, axisAngle: number, context: StrokeContext): Curve {
  const angle = getVectorAngle(segment.direction) - axisAngle;
  const isRegular =
    getDeviation(angle, RIGHT_ANGLE) < SQUARING_TOLERANCE ||
    getDeviation(angle, RIGHT_ANGLE / 2) < DIAGONAL_TOLERANCE;
  const direction = createUnitVector(
    axisAngle + (isRegular ? roundToStep(angle, RIGHT_ANGLE / 2) : angle),
  );
  const normal = getLeftNormal(direction);
  const offset = dot2(normal, segment.centroid);
  const start =
    context.findJoinTarget(segment.start)?.endpoint ??
    context.findJoinTarget(segment.end)?.endpoint ??
    addScaled2(segment.centroid, normal, roundToStep(offset, context.lengthStep) - offset);
  return { start, end: add2(start, direction) };
}
