import type { Walkway } from '#features/model/domain';
import {
  findArc,
  getCurveLength,
  getPathCurves,
  offsetPath,
  POINT_TOLERANCE_MM,
  projectOntoCurve,
  type Curve,
} from '#shared/domain/geometry';
import { createCirculationError, validateLength } from '../circulation/circulationErrors';
import { createShortLegError, validatePath } from '../circulation/validatePath';
import { getRangeLength } from './curveRanges';
import { LINE_OFFSET_RATIOS } from './locationLines';
import type { CurveRange } from './WalkwayLayout';

const MAXIMUM_TURN_DEGREES = 136;
const MINIMUM_INNER_RADIUS_MM = 50;

/**
 * Returns the range of each leg's centre line that its landings leave for a flight. Its length is
 * negative where they overlap. Throws a `RuleError` if the width does not fit the path.
 */
export function listLegs({
  path,
  width,
  locationLine,
}: Pick<Walkway, 'path' | 'width' | 'locationLine'>): CurveRange[] {
  const pathCurves = getPathCurves(path);
  const centreOffset = -LINE_OFFSET_RATIOS[locationLine] * width;
  validateLength('width', width);
  validatePath(pathCurves, MAXIMUM_TURN_DEGREES);
  pathCurves.forEach(curve => validateRadius(curve, centreOffset, width));
  measureOffsetLegs(pathCurves, centreOffset).forEach(range => validateRangeLength(range, 1));

  const curves = offsetPath(pathCurves, centreOffset);
  const [leftRanges, rightRanges] = [width / 2, -width / 2].map(offset =>
    measureOffsetLegs(curves, offset),
  );
  [...leftRanges.slice(1, -1), ...rightRanges.slice(1, -1)].forEach(range =>
    validateRangeLength(range, 0),
  );
  return curves.map((curve, index) => {
    const [left, right, length] = [leftRanges[index], rightRanges[index], getCurveLength(curve)];
    return {
      curve,
      startDistance: index === 0 ? 0 : Math.max(width / 2, left.startDistance, right.startDistance),
      endDistance:
        index === curves.length - 1
          ? length
          : Math.min(length - width / 2, left.endDistance, right.endDistance),
    };
  });
}

export function validateRangeLength(range: CurveRange, minimumLength: number): void {
  const missingLength = minimumLength - getRangeLength(range);
  if (missingLength > POINT_TOLERANCE_MM) {
    throw createShortLegError(missingLength);
  }
}

/** Returns the range of each of `curves` that lies beside the offset path. */
function measureOffsetLegs(curves: readonly Curve[], leftOffset: number): CurveRange[] {
  return offsetPath(curves, leftOffset).map(({ start, end }, index) => ({
    curve: curves[index],
    startDistance: projectOntoCurve(curves[index], start).distanceAlong,
    endDistance: projectOntoCurve(curves[index], end).distanceAlong,
  }));
}

function validateRadius(curve: Curve, centreOffset: number, width: number): void {
  const arc = findArc(curve);
  const minimumRadius =
    MINIMUM_INNER_RADIUS_MM + width / 2 + Math.sign(curve.bulge ?? 0) * centreOffset;
  if (arc && arc.radius < minimumRadius - POINT_TOLERANCE_MM) {
    throw createCirculationError(
      'curveTooTight',
      `radius must be at least ${minimumRadius}, received ${arc.radius}`,
      {
        minimum: { lengthMm: minimumRadius },
      },
    );
  }
}
