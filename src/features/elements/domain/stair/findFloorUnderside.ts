import type { ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  getCurvePoint,
  isPointInRegions,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import { getSketchRegions } from '../sketch/sketchGeometry';
import { getSlabExtent } from '../slab/slabGeometry';
import type { WalkwayLayout } from '../walkway/WalkwayLayout';

/** Returns the elevation of the underside of the floor whose edge is the stair's last riser. */
export function findFloorUnderside(
  { flights, topElevation, riserHeight }: WalkwayLayout,
  model: ModelReader,
): number | undefined {
  const { curve, endDistance } = flights[flights.length - 1];
  const point = getCurvePoint(curve, endDistance + JOIN_TOLERANCE_MM);
  const elevations = model
    .searchElements(
      extrudeBounds(calculateBounds2([point]), topElevation - riserHeight, topElevation),
      ['floor'],
    )
    .filter(floor => isPointInRegions(point, getSketchRegions(floor.boundary)))
    .map(floor => getSlabExtent(floor, model).minZ);
  return elevations.length > 0 ? Math.min(...elevations) : undefined;
}
