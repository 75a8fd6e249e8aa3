import { findMinimumBy } from '#shared/domain/collections';
import {
  CURVE_END_NAMES,
  getDistance2,
  isSamePoint2,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { MINIMUM_FACE_LENGTH_MM } from '../scanTolerances';
import { findEndJoint } from './findEndJoint';
import { getMeasuredBand, type ScannedWall, type WallBand } from './ScannedWall';

/** Three walls never cross in exactly one point. Ends this close move onto the same one. */
const WELD_TOLERANCE_MM = 40;

/** Extends or trims `walls` so that their base lines meet each other and those of `fixedBands`. */
export function joinWalls(
  walls: readonly ScannedWall[],
  fixedBands: readonly WallBand[] = [],
): ScannedWall[] {
  const bands = walls.map(getMeasuredBand);
  const jointPairs = bands.map(band =>
    CURVE_END_NAMES.map(endName => findEndJoint(band, endName, bands, fixedBands)),
  );
  const nodes = fixedBands.flatMap(({ curve }) => [curve.start, curve.end]);

  function weldPoint(point: Point2): Point2 {
    const nearestNode = findMinimumBy(nodes, node => getDistance2(node, point));
    if (nearestNode && isSamePoint2(nearestNode, point, WELD_TOLERANCE_MM)) {
      return nearestNode;
    }
    nodes.push(point);
    return point;
  }

  return walls
    .map((wall, index) => {
      const [start, end] = jointPairs[index];
      const branches = jointPairs.flat().filter(joint => joint.neighbour === bands[index]);
      const curve = stretchCurve(
        wall.curve,
        [start.point, end.point],
        branches.map(branch => branch.point),
      );
      return {
        ...wall,
        curve: { ...curve, start: weldPoint(curve.start), end: weldPoint(curve.end) },
      };
    })
    .filter(({ curve }) => getDistance2(curve.start, curve.end) >= MINIMUM_FACE_LENGTH_MM);
}

/** The result runs between `ends`, and further where a wall that ends on it would miss it. */
function stretchCurve(curve: Curve, ends: Point2[], branchPoints: Point2[]): Curve {
  const getDistanceAlong = (point: Point2): number => projectOntoCurve(curve, point).distanceAlong;
  const separatePoints = branchPoints.filter(point =>
    ends.every(end => !isSamePoint2(end, point, WELD_TOLERANCE_MM)),
  );
  const distances = [...ends, ...separatePoints].map(getDistanceAlong);
  return sliceCurve(curve, Math.min(...distances), Math.max(...distances));
}
