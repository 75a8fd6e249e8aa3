import type { ExtrusionRoof } from '#features/model/domain';
import {
  add2,
  convertToRadians,
  createRegion,
  createSlopedPlane,
  createUnitVector,
  getCurvePoint,
  JOIN_TOLERANCE_MM,
  scale2,
  subtract2,
  tessellateCurve,
  getPathCurves,
} from '#shared/domain/geometry';
import type { Curve, PathVertex, Point2 } from '#shared/domain/geometry';
import { createRoofError } from '../roofErrors';
import type { RoofFace } from '../RoofFace';

const MINIMUM_EXTRUSION_LENGTH_MM = 100;

/** Returns a unit line in plan. The profile's x runs along it, and the extrusion to its left. */
export function getProfileAxis({
  origin,
  rotation,
}: Pick<ExtrusionRoof, 'origin' | 'rotation'>): Curve {
  return { start: origin, end: add2(origin, createUnitVector(convertToRadians(rotation))) };
}

function listChords(profile: readonly PathVertex[]): (Curve & { isCurved: boolean })[] {
  return getPathCurves(profile).flatMap(curve => {
    const points = tessellateCurve(curve);
    const isCurved = points.length > 2;
    return points.slice(1).map((end, index) => ({ start: points[index], end, isCurved }));
  });
}

/** Returns a point where the profile is vertical or turns back. It must have two vertices. */
export function findProfileFault(profile: readonly PathVertex[]): Point2 | undefined {
  const xSign = Math.sign(profile[profile.length - 1].x - profile[0].x);
  return listChords(profile).find(({ start, end }) => (end.x - start.x) * xSign < JOIN_TOLERANCE_MM)
    ?.start;
}

export function validateExtrusionRoof({ profile, start, end }: ExtrusionRoof): void {
  if (profile.length < 2 || findProfileFault(profile)) {
    throw createRoofError('profileInvalid', 'profile must be strictly monotonic in x');
  }
  if (Math.abs(end - start) < MINIMUM_EXTRUSION_LENGTH_MM) {
    throw createRoofError(
      'tooShort',
      `start ${start} and end ${end} must differ by at least ${MINIMUM_EXTRUSION_LENGTH_MM}`,
      { minimum: { lengthMm: MINIMUM_EXTRUSION_LENGTH_MM } },
    );
  }
}

/** Returns one face for each chord of the profile. Their z is measured from the level. */
export function buildExtrusionFaces(roof: ExtrusionRoof): RoofFace[] {
  const axis = getProfileAxis(roof);
  return listChords(roof.profile).map(({ start, end, isCurved }) => {
    const gradient = scale2(subtract2(axis.end, axis.start), (end.y - start.y) / (end.x - start.x));
    return {
      region: createRegion([
        getCurvePoint(axis, start.x, roof.start),
        getCurvePoint(axis, end.x, roof.start),
        getCurvePoint(axis, end.x, roof.end),
        getCurvePoint(axis, start.x, roof.end),
      ]),
      plane: createSlopedPlane(getCurvePoint(axis, start.x), start.y, gradient),
      isCurved,
    };
  });
}
