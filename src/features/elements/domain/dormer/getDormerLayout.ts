import { getLayeredType, getTotalThickness } from '#features/model/domain';
import type { Dormer, RecordReader } from '#features/model/domain';
import {
  clipRegionsToPositiveZ,
  convertToRadians,
  createSlopedPlane,
  getCurvePoint,
  getCurveTangent,
  getLeftNormal,
  getLength2,
  getPlaneZ,
  scale2,
  subtractPlanes,
} from '#shared/domain/geometry';
import type { Region, Ring, SlopedPlane } from '#shared/domain/geometry';
import { validateOverhang, validateRoofSlope } from '../roof/footprint/validateFootprintRoof';
import { createSiteRegion, getRoofSite, type RoofSite } from '../roof/hosting/getRoofSite';
import { createRoofError } from '../roof/roofErrors';
import { getPlaneSlope, type RoofFace } from '../roof/RoofFace';
import { validateMinimumSize } from '../sizeRules';

export interface DormerLayout {
  readonly site: RoofSite;
  readonly eaveElevation: number;
  /** The underside of the dormer's roof is the lowest of these at each point. */
  readonly planes: readonly SlopedPlane[];
  /** A distance up the slope, in plan, that no part of the dormer reaches. */
  readonly depthLimit: number;
  /** The outline of the walls and valleys, counterclockwise. */
  readonly ring: Ring;
  /** The roof without its overhangs at the sides. */
  readonly faces: readonly RoofFace[];
}

/** In degrees. The host must be this much steeper than the dormer's ridge or shed roof. */
const MINIMUM_SLOPE_DIFFERENCE = 5;
const MINIMUM_CLEAR_WIDTH_MM = 300;
const DEPTH_LIMIT_RATIO = 2;

/** Throws a `RuleError` if the dormer's roof cannot meet its host. */
export function getDormerLayout(dormer: Dormer, records: RecordReader): DormerLayout {
  const { point, width, height, overhang } = dormer;
  const site = getRoofSite(dormer, records);
  validateDormer(dormer, site, records);
  const eaveElevation = getPlaneZ(site.topPlane, point) + height;
  const planes = createPlanes(dormer, site, eaveElevation);
  const clearances = planes.map(plane => subtractPlanes(plane, site.face.plane));
  const closingRatio = getLength2(
    (dormer.shape === 'shed' ? clearances[0] : site.face.plane).gradient,
  );
  const depthLimit = (DEPTH_LIMIT_RATIO * getPlaneZ(clearances[0], point)) / closingRatio;
  const getArea = (minY: number): Region[] =>
    clearances.reduce(clipRegionsToPositiveZ, [
      createSiteRegion(site, { minX: -width / 2, minY, maxX: width / 2, maxY: depthLimit }),
    ]);
  const [[ring]] = getArea(0);
  const faces = divideAmongPlanes(getArea(-overhang), planes);
  return { site, eaveElevation, planes, depthLimit, ring, faces };
}

/** Gives each part of `regions` to the plane that is the lowest there. */
export function divideAmongPlanes(regions: Region[], planes: readonly SlopedPlane[]): RoofFace[] {
  return planes.flatMap(plane =>
    planes
      .filter(other => other !== plane)
      .map(other => subtractPlanes(other, plane))
      .reduce(clipRegionsToPositiveZ, regions)
      .map(region => ({ region, plane })),
  );
}

function createPlanes(dormer: Dormer, { axis }: RoofSite, eaveElevation: number): SlopedPlane[] {
  const { shape, point, width, slope } = dormer;
  const gradient = scale2(getCurveTangent(axis, 0), Math.tan(convertToRadians(slope)));
  const front = createSlopedPlane(point, eaveElevation, getLeftNormal(gradient));
  const sides = [
    createSlopedPlane(getCurvePoint(axis, -width / 2), eaveElevation, gradient),
    createSlopedPlane(getCurvePoint(axis, width / 2), eaveElevation, scale2(gradient, -1)),
  ];
  return { gable: sides, hip: [...sides, front], shed: [front] }[shape];
}

function validateDormer(dormer: Dormer, { face }: RoofSite, records: RecordReader): void {
  const wallThickness = getTotalThickness(getLayeredType(records, dormer.wallTypeId));
  validateMinimumSize(dormer, 2 * wallThickness + MINIMUM_CLEAR_WIDTH_MM);
  validateRoofSlope(dormer.slope);
  validateOverhang(dormer.overhang);
  const hostSlope = getPlaneSlope(face.plane);
  if (hostSlope < MINIMUM_SLOPE_DIFFERENCE) {
    throw createRoofError('dormerNeedsSlope', `the host face has a slope of ${hostSlope}`);
  }
  const maximum = Math.round(hostSlope) - MINIMUM_SLOPE_DIFFERENCE;
  if (dormer.shape === 'shed' && dormer.slope > maximum) {
    throw createRoofError(
      'shedDormerTooSteep',
      `slope must be at most ${maximum}, received ${dormer.slope}`,
      { maximum },
    );
  }
}
