import type { ModelReader, Wall } from '#features/model/domain';
import { getCurvePoint, isPointInRegions, isPointInRing } from '#shared/domain/geometry';
import type { Point2, Region } from '#shared/domain/geometry';
import { getWallLayout, type WallLayout } from '../../wall';
import { findBuildingOutline } from './buildingOutlines';
import { SIDE_PROBE_DISTANCE_MM } from './getFacadeLayout';

/** Fractions of a wall's length. They avoid its ends, which lie inside other walls. */
export const SAMPLE_RATIOS = [0.15, 0.5, 0.85];

/** The outline of a roof can include its verge. A wall this close to its edge closes the roof. */
const MAXIMUM_VERGE_MM = 600;

/** Tells whether both sides of `wall` are indoors and within `roofOutline`, over its whole length. */
export function isPartition(
  model: ModelReader,
  wall: Wall,
  roofOutline: readonly Region[],
): boolean {
  const layout = getWallLayout(wall, model);
  const sidePoints = listSidePoints(layout, SIDE_PROBE_DISTANCE_MM);
  const building = findBuildingOutline(model, wall.levelId, ({ ring }) =>
    sidePoints.some(point => isPointInRing(point, ring)),
  );
  return (
    building !== undefined &&
    sidePoints.every(point => isPointInRing(point, building.ring)) &&
    listSidePoints(layout, MAXIMUM_VERGE_MM).every(point => isPointInRegions(point, roofOutline))
  );
}

function listSidePoints(
  { curve, length, leftOffset, rightOffset }: WallLayout,
  distance: number,
): Point2[] {
  return SAMPLE_RATIOS.flatMap(ratio =>
    [leftOffset + distance, rightOffset - distance].map(offset =>
      getCurvePoint(curve, ratio * length, offset),
    ),
  );
}
