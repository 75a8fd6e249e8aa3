import type { RecordReader } from '#features/model/domain';
import {
  clamp,
  getClosestCurvePoint,
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  isSamePoint2,
  projectOntoCurve,
  reverseCurve,
  type Curve,
  type Point2,
} from '#shared/domain/geometry';
import { THICKNESS_MM, type OtherFace } from './otherFace';
import { searchUnderlayLines, type UnderlayLine } from './searchUnderlayLines';
import { isOnWallLayer } from './wallLayers';
import {
  COLLINEAR_TOLERANCE_MM,
  isLongLine,
  listCollinearDistances,
  MAXIMUM_BRIDGED_GAP_MM,
} from './wallLines';

/** Bounds the work of one pointer event among the short lines of a dense drawing. */
const MAXIMUM_TIP_COUNT = 8;

/** A short wall that projects from a long one, or a pilaster. */
export interface DrawnNib {
  readonly face: UnderlayLine;
  readonly otherFace: OtherFace;
}

/**
 * Returns the nib that is nearer to `point` than any long wall line. `lines` are those at `point`,
 * sorted by distance. A nib's faces are too short to be told from jambs by their length.
 */
export function findDrawnNib(
  records: RecordReader,
  lines: readonly UnderlayLine[],
  point: Point2,
): DrawnNib | undefined {
  const wallLines = lines.some(isOnWallLayer) ? lines.filter(isOnWallLayer) : lines;
  const wallDistance = wallLines.find(isLongLine)?.distance ?? Infinity;
  const tips = wallLines
    .filter(line => !isLongLine(line) && !line.curve.bulge)
    .filter(line => getCurveLength(line.curve) >= THICKNESS_MM.minimum)
    .slice(0, MAXIMUM_TIP_COUNT);
  if (tips.length === 0) {
    return undefined;
  }
  const [{ underlay, layerIndex }] = tips;
  const query = { point, radius: THICKNESS_MM.maximum, layerIndex };
  const layerLines = searchUnderlayLines(records, underlay, query);
  return tips
    .flatMap(({ curve }) => [curve, reverseCurve(curve)])
    .flatMap(tip => findNibLeftOf(tip, layerLines) ?? [])
    .find(nib => getNibDistance(nib, point) < wallDistance);
}

/** Two faces must lead from the ends of `tip` to a long line, and no such line may pass the tip. */
function findNibLeftOf(tip: Curve, lines: readonly UnderlayLine[]): DrawnNib | undefined {
  const thickness = getCurveLength(tip);
  const [face, line] = [0, thickness].map(distance => findFaceAt(tip, distance, lines));
  if (!face || !line) {
    return undefined;
  }
  const length = Math.min(getCurveLength(face.curve), getCurveLength(line.curve));
  const wallOffsets = lines.filter(isLongLine).flatMap(other => findOffset(tip, other) ?? []);
  const hasWallAtBase = wallOffsets.some(
    offset => Math.abs(offset - length) <= COLLINEAR_TOLERANCE_MM,
  );
  // The back of a niche has the wall's other face beyond it, and a pier lies between window sills.
  const isWithinWall = wallOffsets.some(
    offset => offset <= COLLINEAR_TOLERANCE_MM && offset > -MAXIMUM_BRIDGED_GAP_MM,
  );
  return length <= MAXIMUM_BRIDGED_GAP_MM && hasWallAtBase && !isWithinWall
    ? { face, otherFace: { line, offset: -thickness } }
    : undefined;
}

/** Returns the line that starts `distanceAlong` on `tip` and runs square to its left, in that direction. */
function findFaceAt(
  tip: Curve,
  distanceAlong: number,
  lines: readonly UnderlayLine[],
): UnderlayLine | undefined {
  const getPoint = (offset: number): Point2 => getCurvePoint(tip, distanceAlong, offset);
  const axis = { start: getPoint(0), end: getPoint(MAXIMUM_BRIDGED_GAP_MM) };
  const isAtTip = (point: Point2): boolean =>
    isSamePoint2(point, axis.start, COLLINEAR_TOLERANCE_MM);
  for (const line of lines.filter(({ curve }) => isAtTip(curve.start) || isAtTip(curve.end))) {
    const distances = listCollinearDistances(axis, line.curve);
    if (Math.max(...distances) >= THICKNESS_MM.minimum) {
      return { ...line, curve: { start: axis.start, end: getPoint(Math.max(...distances)) } };
    }
  }
  return undefined;
}

/** Returns how far to the left of `tip` the line passes, if it runs more along `tip` than across it. */
function findOffset(tip: Curve, { curve }: UnderlayLine): number | undefined {
  const [start, end] = [curve.start, curve.end].map(point => projectOntoCurve(tip, point));
  const isAlongTip =
    Math.abs(end.distanceAlong - start.distanceAlong) > Math.abs(end.leftOffset - start.leftOffset);
  return isAlongTip
    ? projectOntoCurve(tip, getClosestCurvePoint(curve, getCurveMidpoint(tip))).leftOffset
    : undefined;
}

function getNibDistance({ face, otherFace }: DrawnNib, point: Point2): number {
  const { distanceAlong, leftOffset } = projectOntoCurve(face.curve, point);
  const length = Math.min(getCurveLength(face.curve), getCurveLength(otherFace.line.curve));
  return Math.hypot(
    distanceAlong - clamp(distanceAlong, 0, length),
    leftOffset - clamp(leftOffset, otherFace.offset, 0),
  );
}
