import { getTotalThickness, type RecordReader, type RoofWindow } from '#features/model/domain';
import {
  convertToWorldPoint,
  cross3,
  getBoundsCorners,
  getCurveTangent,
  getPlaneZ,
  orientPlane,
} from '#shared/domain/geometry';
import type { Bounds2, Frame3, Point3 } from '#shared/domain/geometry';
import { getRoofSite, type RoofSite } from '../roof/hosting/getRoofSite';
import { validateMinimumSize } from '../sizeRules';

export interface RoofWindowLayout {
  readonly site: RoofSite;
  /** From the window's centre on the top of the roof, with y up the slope and z outward. */
  readonly frame: Frame3;
  /** The opening in the coordinates of `frame`. */
  readonly outline: Bounds2;
  readonly roofThickness: number;
  /** The opening in the roof's underside, counterclockwise. */
  readonly ring: readonly Point3[];
}

const MINIMUM_SIZE_MM = 300;

export function getRoofWindowLayout(window: RoofWindow, records: RecordReader): RoofWindowLayout {
  const { point, width, height } = window;
  validateMinimumSize(window, MINIMUM_SIZE_MM);
  const site = getRoofSite(window, records);
  const xAxis = { ...getCurveTangent(site.axis, 0), z: 0 };
  const zAxis = orientPlane(site.topPlane, 1).normal;
  const origin = { ...point, z: getPlaneZ(site.topPlane, point) };
  const frame = { origin, xAxis, yAxis: cross3(zAxis, xAxis), zAxis };
  const outline = { minX: -width / 2, minY: -height / 2, maxX: width / 2, maxY: height / 2 };
  const roofThickness = getTotalThickness(site.type);
  const ring = getBoundsCorners(outline).map(corner =>
    convertToWorldPoint(frame, { ...corner, z: -roofThickness }),
  );
  return { site, frame, outline, roofThickness, ring };
}
