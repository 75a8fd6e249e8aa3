import { findMaximumBy, sumBy } from '#shared/domain/collections';
import {
  convertToRadians,
  createRotation,
  FULL_TURN,
  getCurveLength,
  getCurveMidpoint,
  getVectorAngle,
  roundToStep,
  subtract2,
  transformCurve,
  type Curve,
} from '#shared/domain/geometry';
import type { ScanPlan } from './ScanPlan';

/** A wall that is further out of square was built that way. */
const MAXIMUM_SKEW_ANGLE = convertToRadians(4);
const MAXIMUM_END_SHIFT_MM = 120;

const SAME_DIRECTION_TOLERANCE = convertToRadians(2);

function getCurveAngle({ start, end }: Curve): number {
  return getVectorAngle(subtract2(end, start));
}

/** Returns the angle of `curve` from the nearest axis of a grid that is rotated by `gridAngle`. */
function getSkewAngle(curve: Curve, gridAngle = 0): number {
  const angle = getCurveAngle(curve) - gridAngle;
  return angle - roundToStep(angle, FULL_TURN / 4);
}

/** Returns the rotation, within 45°, of the rectangular grid that most of the length follows. */
export function findMainAngle(curves: readonly Curve[]): number {
  const lines = curves.filter(curve => !curve.bulge);
  const listAlignedLines = (angle: number): Curve[] =>
    lines.filter(line => Math.abs(getSkewAngle(line, angle)) < SAME_DIRECTION_TOLERANCE);
  const roughAngle = findMaximumBy(
    lines.map(line => getSkewAngle(line)),
    angle => sumBy(listAlignedLines(angle), getCurveLength),
  );
  if (roughAngle === undefined) {
    return 0;
  }
  const alignedLines = listAlignedLines(roughAngle);
  const moment = sumBy(alignedLines, line => getSkewAngle(line, roughAngle) * getCurveLength(line));
  return roughAngle + moment / sumBy(alignedLines, getCurveLength);
}

function squareCurve(curve: Curve): Curve {
  const skewAngle = getSkewAngle(curve);
  const endShift = (Math.abs(skewAngle) * getCurveLength(curve)) / 2;
  return curve.bulge || Math.abs(skewAngle) > MAXIMUM_SKEW_ANGLE || endShift > MAXIMUM_END_SHIFT_MM
    ? curve
    : transformCurve(createRotation(getCurveMidpoint(curve), -skewAngle), curve);
}

/** Turns each item that nearly follows an axis onto it, about its middle, which keeps the area. */
export function squarePlan(plan: ScanPlan): ScanPlan {
  return {
    ...plan,
    items: plan.items.map(item =>
      item.type === 'floor' ? item : { ...item, curve: squareCurve(item.curve) },
    ),
  };
}
