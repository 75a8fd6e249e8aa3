import type { RecordReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  clamp,
  getClosestCurvePoint,
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  projectOntoCurve,
  reverseCurve,
  sliceCurve,
  type Curve,
  type CurveCoordinates,
  type Point2,
} from '#shared/domain/geometry';
import { normalizeSearchText } from '#shared/domain/naming';
import { searchUnderlayLines, type UnderlayLine } from './searchUnderlayLines';

/** A survey interrupts a face where a partition meets it. No door is this narrow. */
export const MAXIMUM_BRIDGED_GAP_MM = 450;
const COLLINEAR_TOLERANCE_MM = 3;
const MAXIMUM_JOINED_LINE_COUNT = 50;
const THICKNESS_MM = { minimum: 45, maximum: 800 };
/** The faces of a surveyed wall may converge by this ratio of their length. */
const MAXIMUM_TAPER = 0.02;
/** Shorter lines are jambs, ticks and the chords of splines. */
const MINIMUM_LINE_LENGTH_MM = 100;
const WALL_LAYER_PATTERN = /wall|wand|mauer|mur|muur|pared|stena|steny|zdi|墙/;

/**
 * Returns the line that a user who traces walls means, of `lines` sorted by distance. In a real plan
 * a face coincides with dimensions and footings, so long lines and layers named for walls come first.
 */
export function chooseWallLine(lines: readonly UnderlayLine[]): UnderlayLine | undefined {
  const longLines = lines.filter(({ curve }) => getCurveLength(curve) > MAXIMUM_BRIDGED_GAP_MM);
  return (
    longLines.find(({ underlay, layerIndex }) =>
      WALL_LAYER_PATTERN.test(normalizeSearchText(underlay.layers[layerIndex].name)),
    ) ??
    longLines[0] ??
    lines.find(({ curve }) => getCurveLength(curve) >= MINIMUM_LINE_LENGTH_MM)
  );
}

/** Extends a straight line over the lines of its layer that continue it. An arc stays as it is. */
export function extendAlongLayer(records: RecordReader, line: UnderlayLine): Curve {
  if (line.curve.bulge) {
    return line.curve;
  }
  const reversedCurve = reverseCurve(extendEnd(records, line, line.curve));
  return reverseCurve(extendEnd(records, line, reversedCurve));
}

function extendEnd(
  records: RecordReader,
  { underlay, layerIndex }: UnderlayLine,
  curve: Curve,
): Curve {
  let length = getCurveLength(curve);
  for (let count = 0; count < MAXIMUM_JOINED_LINE_COUNT; count++) {
    const point = getCurvePoint(curve, length);
    const query = { point, radius: MAXIMUM_BRIDGED_GAP_MM, layerIndex };
    const distances = searchUnderlayLines(records, underlay, query).flatMap(other =>
      listCollinearDistances(curve, other.curve),
    );
    const reach = Math.max(length, ...distances);
    if (reach < length + COLLINEAR_TOLERANCE_MM) {
      break;
    }
    length = reach;
  }
  return sliceCurve(curve, 0, length);
}

/** Returns the distances of the ends of `other` along `curve`, or none unless it lies on `curve`. */
export function listCollinearDistances(curve: Curve, other: Curve): number[] {
  const positions = projectEndsAndMidpoint(curve, other);
  return positions.every(({ leftOffset }) => Math.abs(leftOffset) <= COLLINEAR_TOLERANCE_MM)
    ? positions.map(({ distanceAlong }) => distanceAlong)
    : [];
}

/**
 * Returns the offset, to the left of `line`, of the wall's other face near `point`: the parallel line
 * of the same layer whose distance is most like `thickness`.
 */
export function findOtherFaceOffset(
  records: RecordReader,
  { underlay, layerIndex, curve }: UnderlayLine,
  point: Point2,
  thickness: number,
): number | undefined {
  const offsets = searchUnderlayLines(records, underlay, {
    point: getClosestCurvePoint(curve, point),
    radius: THICKNESS_MM.maximum,
    layerIndex,
  })
    .flatMap(other => findParallelOffset(curve, other.curve) ?? [])
    .filter(offset => Math.abs(offset) >= THICKNESS_MM.minimum);
  return findMinimumBy(offsets, offset => Math.abs(Math.abs(offset) - thickness));
}

/** Returns undefined unless `other` runs beside `curve` for longer than they are apart. */
function findParallelOffset(curve: Curve, other: Curve): number | undefined {
  const [start, middle, end] = projectEndsAndMidpoint(curve, other);
  const tolerance = (MAXIMUM_TAPER * getCurveLength(other)) / 2;
  const isParallel = [start, end].every(
    ({ leftOffset }) => Math.abs(leftOffset - middle.leftOffset) <= tolerance,
  );
  const length = getCurveLength(curve);
  const overlap = clamp(end.distanceAlong, 0, length) - clamp(start.distanceAlong, 0, length);
  return isParallel && Math.abs(overlap) > Math.abs(middle.leftOffset)
    ? middle.leftOffset
    : undefined;
}

function projectEndsAndMidpoint(curve: Curve, other: Curve): CurveCoordinates[] {
  return [other.start, getCurveMidpoint(other), other.end].map(point =>
    projectOntoCurve(curve, point),
  );
}
