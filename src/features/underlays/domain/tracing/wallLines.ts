import type { RecordReader } from '#features/model/domain';
import {
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  offsetCurve,
  projectOntoCurve,
  reverseCurve,
  sliceCurve,
  type Curve,
  type CurveCoordinates,
} from '#shared/domain/geometry';
import { findDrawnOpening, findDrawnSwing, hasJambAt } from './findDrawnOpening';
import { isOnWallLayer } from './wallLayers';
import { searchUnderlayLines, type UnderlayLine } from './searchUnderlayLines';

/** A survey interrupts a face where a partition meets it. No door is this narrow. */
export const MAXIMUM_BRIDGED_GAP_MM = 450;
export const COLLINEAR_TOLERANCE_MM = 3;
const MAXIMUM_JOINED_LINE_COUNT = 50;
/** Shorter lines are jambs, ticks and the chords of splines. */
const MINIMUM_LINE_LENGTH_MM = 100;
/** How far beyond the end of a face an opening is looked for. */
const OPENING_PROBE_MM = 150;

/**
 * Returns the line that a user who traces walls means, of `lines` sorted by distance. In a real plan
 * a face coincides with dimensions and footings, so long lines and layers named for walls come first.
 */
export function chooseWallLine(lines: readonly UnderlayLine[]): UnderlayLine | undefined {
  const longLines = lines.filter(isLongLine);
  return (
    longLines.find(isOnWallLayer) ??
    longLines[0] ??
    lines.find(({ curve }) => getCurveLength(curve) >= MINIMUM_LINE_LENGTH_MM)
  );
}

export function isLongLine({ curve }: UnderlayLine): boolean {
  return getCurveLength(curve) > MAXIMUM_BRIDGED_GAP_MM;
}

/**
 * Extends a straight line over the lines of its layer that continue it. With the left offset of the
 * wall's other face, it also passes doors and windows. An arc stays as it is.
 */
export function extendAlongLayer(
  records: RecordReader,
  line: UnderlayLine,
  otherFaceOffset = 0,
): Curve {
  if (line.curve.bulge) {
    return line.curve;
  }
  const reversedCurve = reverseCurve(extendEnd(records, line, otherFaceOffset));
  return reverseCurve(extendEnd(records, { ...line, curve: reversedCurve }, -otherFaceOffset));
}

function extendEnd(records: RecordReader, line: UnderlayLine, otherFaceOffset: number): Curve {
  let length = getCurveLength(line.curve);
  for (let count = 0; count < MAXIMUM_JOINED_LINE_COUNT; count++) {
    const reach = Math.max(
      getLayerReach(records, line, length),
      findOpeningEnd(records, line, length, otherFaceOffset) ?? length,
    );
    if (reach < length + COLLINEAR_TOLERANCE_MM) {
      break;
    }
    length = reach;
  }
  return sliceCurve(line.curve, 0, length);
}

/** Returns how far along `line` the lines of its layer reach that are near `distanceAlong`. */
function getLayerReach(
  records: RecordReader,
  { underlay, layerIndex, curve }: UnderlayLine,
  distanceAlong: number,
): number {
  const point = getCurvePoint(curve, distanceAlong);
  const query = { point, radius: MAXIMUM_BRIDGED_GAP_MM, layerIndex };
  const distances = searchUnderlayLines(records, underlay, query).flatMap(other =>
    listCollinearDistances(curve, other.curve),
  );
  return Math.max(distanceAlong, ...distances);
}

/** Returns the far jamb of an opening at `distanceAlong`, if it has a door or `face` continues there. */
function findOpeningEnd(
  records: RecordReader,
  face: UnderlayLine,
  distanceAlong: number,
  otherFaceOffset: number,
): number | undefined {
  const centreLine = offsetCurve(face.curve, otherFaceOffset / 2);
  const wall = {
    records,
    underlay: face.underlay,
    centreLine,
    thickness: Math.abs(otherFaceOffset),
  };
  if (wall.thickness === 0 || !hasJambAt(wall, distanceAlong)) {
    return undefined;
  }
  const opening = findDrawnOpening(wall, distanceAlong + OPENING_PROBE_MM);
  const isInsideWall =
    opening &&
    (getLayerReach(records, face, opening.end) > opening.end + COLLINEAR_TOLERANCE_MM ||
      findDrawnSwing(wall, opening) !== undefined);
  return isInsideWall ? opening.end : undefined;
}

/** Returns the distances of the ends of `other` along `curve`, or none unless it lies on `curve`. */
export function listCollinearDistances(curve: Curve, other: Curve): number[] {
  const positions = projectEndsAndMidpoint(curve, other);
  return positions.every(({ leftOffset }) => Math.abs(leftOffset) <= COLLINEAR_TOLERANCE_MM)
    ? positions.map(({ distanceAlong }) => distanceAlong)
    : [];
}

export function projectEndsAndMidpoint(curve: Curve, other: Curve): CurveCoordinates[] {
  return [other.start, getCurveMidpoint(other), other.end].map(point =>
    projectOntoCurve(curve, point),
  );
}
