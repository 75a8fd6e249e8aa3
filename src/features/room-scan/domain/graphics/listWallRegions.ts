import {
  createBandRegion,
  createRegion,
  findNearestIntersection,
  getDistance2,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  weldRegions,
  type Region,
} from '#shared/domain/geometry';
import { SAME_FACE_TOLERANCE_MM } from '../scanTolerances';
import type { ScannedWall } from '../walls/ScannedWall';

/** In multiples of the thickness. A sharper corner is bevelled. */
const MAXIMUM_MITRE_LENGTH = 3;

type ThickWall = Required<ScannedWall>;

/** Approximates the area that `walls` will cover, without building them in a model. */
export function listWallRegions(walls: readonly ScannedWall[], assumedThickness: number): Region[] {
  const thickWalls = walls.map(wall => ({
    ...wall,
    thickness: wall.thickness ?? assumedThickness,
  }));
  const bands = thickWalls.map(({ curve, thickness }) => createBandRegion(curve, thickness, 0));
  const corners = thickWalls.flatMap(wall =>
    thickWalls
      .filter(next => isSamePoint2(wall.curve.end, next.curve.start, SAME_FACE_TOLERANCE_MM))
      .map(next => createCornerRegion(wall, next)),
  );
  return weldRegions([...bands, ...corners], JOIN_TOLERANCE_MM);
}

function createCornerRegion(wall: ThickWall, next: ThickWall): Region {
  const corner = wall.curve.end;
  const back = offsetCurve(wall.curve, wall.thickness);
  const nextBack = offsetCurve(next.curve, next.thickness);
  const tip = findNearestIntersection(back, nextBack, corner);
  const tips =
    tip && getDistance2(tip, corner) < MAXIMUM_MITRE_LENGTH * wall.thickness ? [tip] : [];
  return createRegion([corner, back.end, ...tips, nextBack.start, next.curve.start]);
}
