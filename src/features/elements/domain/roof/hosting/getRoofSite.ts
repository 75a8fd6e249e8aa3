import { getElement, getLayeredType, getTotalThickness } from '#features/model/domain';
import type { LayeredType, RecordReader, RoofHostedElement } from '#features/model/domain';
import { getMaximumBy } from '#shared/domain/collections';
import {
  add2,
  getCurveLength,
  getCurvePoint,
  getCurveTangent,
  getLength2,
  getLoopCurves,
  offsetPlane,
  getBoundsCorners,
} from '#shared/domain/geometry';
import type { Bounds2, Curve, Region, SlopedPlane, Vector2 } from '#shared/domain/geometry';
import { findRoofFace } from '../getRoofFaces';
import { createRoofError } from '../roofErrors';
import type { RoofFace } from '../RoofFace';

/** The roof at the position of a dormer or roof window. */
export interface RoofSite {
  readonly face: RoofFace;
  readonly type: LayeredType;
  readonly topPlane: SlopedPlane;
  /** A level unit line from the element's point. The roof rises to its left. */
  readonly axis: Curve;
}

/** Throws a `RuleError` if the point is not on the roof. */
export function getRoofSite(
  { hostId, point }: Pick<RoofHostedElement, 'hostId' | 'point'>,
  records: RecordReader,
): RoofSite {
  const roof = getElement(records, 'roof', hostId);
  const face = findRoofFace(roof, records, point);
  if (!face) {
    throw createRoofError('doesNotFitRoof', `(${point.x}, ${point.y}) is not on roof "${hostId}"`);
  }
  const type = getLayeredType(records, roof.typeId);
  return {
    face,
    type,
    topPlane: offsetPlane(face.plane, getTotalThickness(type)),
    axis: { start: point, end: add2(point, getEaveDirection(face)) },
  };
}

/** Returns a rectangle in plan. The x of `bounds` runs along the site's axis, and y up the slope. */
export function createSiteRegion({ axis }: RoofSite, bounds: Bounds2): Region {
  return [getBoundsCorners(bounds).map(({ x, y }) => getCurvePoint(axis, x, y))];
}

function getEaveDirection({ plane: { gradient }, region }: RoofFace): Vector2 {
  const riseRatio = getLength2(gradient);
  if (riseRatio > 0) {
    return { x: gradient.y / riseRatio, y: -gradient.x / riseRatio };
  }
  const edges = getLoopCurves(region[0]);
  const longestEdge = getMaximumBy(edges, getCurveLength);
  return getCurveTangent(longestEdge, 0);
}
