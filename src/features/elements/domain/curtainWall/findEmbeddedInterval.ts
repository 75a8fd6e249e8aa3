import type { CurtainWall } from '#features/model/domain';
import { getCurveMidpoint, JOIN_TOLERANCE_MM, projectOntoCurve } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../baseLine';
import type { WallLayout } from '../wall/getWallLayout';

/**
 * Returns the distances along a wall between which a curtain wall runs inside it, or undefined if
 * the curtain wall leaves the wall's thickness or only touches its end.
 */
export function findEmbeddedInterval(
  curtainWall: CurtainWall,
  layout: WallLayout,
): [number, number] | undefined {
  const curve = getBaseLineCurve(curtainWall);
  const positions = [curve.start, getCurveMidpoint(curve), curve.end].map(point =>
    projectOntoCurve(layout.curve, point),
  );
  const isBetweenFaces = positions.every(
    ({ leftOffset }) =>
      Math.abs(leftOffset - layout.centreOffset) <= layout.thickness / 2 + JOIN_TOLERANCE_MM,
  );
  const distances = positions.map(position => position.distanceAlong);
  const start = Math.max(0, Math.min(...distances));
  const end = Math.min(layout.length, Math.max(...distances));
  return isBetweenFaces && end - start > JOIN_TOLERANCE_MM ? [start, end] : undefined;
}
