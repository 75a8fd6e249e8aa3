import { findMinimumBy } from '#shared/domain/collections';
import {
  add2,
  convertToRadians,
  createUnitVector,
  getDistance2,
  getNearestTangent,
  getVectorAngle,
  JOIN_TOLERANCE_MM,
  roundToStep,
  subtract2,
  type Point2,
} from '#shared/domain/geometry';
import { listClosestLines } from './nearbyLines';
import type { SnapGuide, SnapName, SnapQuery } from './Snap';

interface AngleStep {
  readonly name: SnapName;
  readonly step: number;
  /** Limits the attraction on a short line, where the snap tolerance spans a wide angle. */
  readonly maximumDeviation: number;
  /** A long line that is almost square is meant to be square, whatever the error at both ends. */
  readonly toleranceFactor: number;
}

const RIGHT_ANGLE_STEP: AngleStep = {
  name: 'rightAngle',
  step: convertToRadians(90),
  maximumDeviation: convertToRadians(8),
  toleranceFactor: 2,
};
const OBLIQUE_STEP: AngleStep = {
  name: 'angleStep',
  step: convertToRadians(15),
  maximumDeviation: convertToRadians(2.5),
  toleranceFactor: 1,
};

/**
 * Returns the ray from the anchor at the angle step that is closest to the pointer. Right angles
 * count from the view's axes and from the lines through the anchor, for rotated buildings.
 */
export function findAngleGuide(query: SnapQuery): SnapGuide | undefined {
  const { anchor, axis, point } = query;
  if (anchor && axis) {
    return { name: 'rightAngle', curve: { start: anchor, end: add2(anchor, axis) } };
  }
  if (!anchor || query.isOppositeCorner || !query.enabledKinds.includes('angleStep')) {
    return undefined;
  }
  const angle = getVectorAngle(subtract2(point, anchor));
  const toleranceAngle = query.toleranceMm / getDistance2(anchor, point);

  const findGuide = (
    { name, step, maximumDeviation, toleranceFactor }: AngleStep,
    baseAngles: number[],
  ): SnapGuide | undefined => {
    const deviations = baseAngles.map(
      baseAngle => baseAngle + roundToStep(angle - baseAngle, step) - angle,
    );
    const deviation = findMinimumBy(deviations, Math.abs);
    return deviation !== undefined &&
      Math.abs(deviation) <= Math.min(maximumDeviation, toleranceFactor * toleranceAngle)
      ? { name, curve: { start: anchor, end: add2(anchor, createUnitVector(angle + deviation)) } }
      : undefined;
  };
  return (
    findGuide(RIGHT_ANGLE_STEP, [0, ...listLineAngles(query, anchor)]) ??
    findGuide(OBLIQUE_STEP, [0])
  );
}

function listLineAngles(query: SnapQuery, anchor: Point2): number[] {
  return listClosestLines(query, anchor, JOIN_TOLERANCE_MM)
    .filter(line => line.kind !== 'end')
    .map(({ curve }) => getVectorAngle(getNearestTangent(curve, anchor)));
}
