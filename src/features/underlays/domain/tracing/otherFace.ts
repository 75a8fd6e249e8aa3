import type { RecordReader } from '#features/model/domain';
import {
  clamp,
  getClosestCurvePoint,
  getCurveLength,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  sliceCurve,
  type Curve,
  type Point2,
} from '#shared/domain/geometry';
import { searchUnderlayLines, type UnderlayLine } from './searchUnderlayLines';
import { extendAlongLayer, MAXIMUM_BRIDGED_GAP_MM, projectEndsAndMidpoint } from './wallLines';

/** A wall type that is this close to the drawn thickness is used as it is. */
export const THICKNESS_TOLERANCE_MM = 5;
export const THICKNESS_MM = { minimum: 45, maximum: 800 };
/** The faces of a surveyed wall may converge by this ratio of their length. */
const MAXIMUM_TAPER = 0.02;
/** Parallel lines that are closer than this bound the leaves and the cavity of one wall. */
const MAXIMUM_LAYER_THICKNESS_MM = 200;

export interface OtherFace {
  readonly line: UnderlayLine;
  /** To the left of the tapped face. */
  readonly offset: number;
}

/**
 * Returns the wall's other face near `point`: the parallel line of the same layer that is `thickness`
 * away, or else the last line of the nearest wall.
 */
export function findOtherFace(
  records: RecordReader,
  { underlay, layerIndex, curve }: UnderlayLine,
  point: Point2,
  thickness: number,
): OtherFace | undefined {
  const query = {
    point: getClosestCurvePoint(curve, point),
    radius: THICKNESS_MM.maximum,
    layerIndex,
  };
  const faces = searchUnderlayLines(records, underlay, query)
    .map(line => ({ line, offset: findParallelOffset(curve, line.curve) ?? 0 }))
    .filter(({ offset }) => Math.abs(offset) >= THICKNESS_MM.minimum);
  const [nearestFace] = faces;
  if (!nearestFace) {
    return undefined;
  }
  const sectionPoint = getClosestCurvePoint(nearestFace.line.curve, point);
  const oppositeFaces = faces.filter(({ line }) => isAlongside(line.curve, sectionPoint));
  return (
    oppositeFaces.find(
      ({ offset }) => Math.abs(Math.abs(offset) - thickness) <= THICKNESS_TOLERANCE_MM,
    ) ??
    oppositeFaces.reduce(
      (lastFace, face) => (isNextLayer(lastFace, face) ? face : lastFace),
      nearestFace,
    )
  );
}

/**
 * Returns the part of `face` that has `otherFace` beside it, across doors and windows. One face may run
 * on as that of a thinner wall, or as the edge of a terrace.
 */
export function traceBetweenFaces(
  records: RecordReader,
  face: UnderlayLine,
  { line, offset }: OtherFace,
): Curve {
  const curve = extendAlongLayer(records, face, offset);
  if (curve.bulge) {
    return curve;
  }
  const [lineStart, , lineEnd] = projectEndsAndMidpoint(curve, line.curve);
  const isReversed = lineEnd.distanceAlong < lineStart.distanceAlong;
  const otherCurve = extendAlongLayer(records, line, isReversed ? offset : -offset);
  const distances = projectEndsAndMidpoint(curve, otherCurve).map(
    ({ distanceAlong }) => distanceAlong,
  );
  const [start, end] = [Math.min(...distances), Math.max(...distances)];
  const length = getCurveLength(curve);
  return sliceCurve(
    curve,
    start > MAXIMUM_BRIDGED_GAP_MM ? start : 0,
    end < length - MAXIMUM_BRIDGED_GAP_MM ? end : length,
  );
}

function isNextLayer(lastFace: OtherFace, { offset }: OtherFace): boolean {
  const layerThickness = Math.sign(lastFace.offset) * (offset - lastFace.offset);
  return layerThickness > THICKNESS_TOLERANCE_MM && layerThickness <= MAXIMUM_LAYER_THICKNESS_MM;
}

function isAlongside(curve: Curve, point: Point2): boolean {
  const { distanceAlong } = projectOntoCurve(curve, point);
  return (
    distanceAlong >= -JOIN_TOLERANCE_MM &&
    distanceAlong <= getCurveLength(curve) + JOIN_TOLERANCE_MM
  );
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
