import type { ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  findArc,
  fitLoopToRing,
  getLoopCurves,
  isPointInRegion,
  POINT_TOLERANCE_MM,
  subtractRegions,
  type PathVertex,
  type Point2,
} from '#shared/domain/geometry';
import { getSketchRegions } from '../sketch/sketchGeometry';
import { getSlabExtent, type Slab } from './slabGeometry';

/**
 * Returns the part of `boundary` around `point` that no slab of an earlier phase covers. An extension
 * often opens into an existing room, whose floor stays.
 */
export function trimAtOlderSlabs(
  model: ModelReader,
  slab: Slab,
  boundary: PathVertex[][],
  point: Point2,
): PathVertex[][] {
  const regions = getSketchRegions(boundary);
  const { minZ, maxZ } = getSlabExtent(slab, model);
  const bounds = extrudeBounds(
    calculateBounds2(regions.flat(2)),
    minZ + POINT_TOLERANCE_MM,
    maxZ - POINT_TOLERANCE_MM,
  );
  const olderBoundaries = model
    .searchElements(bounds, [slab.category])
    .filter(other => other.phaseCreatedId !== slab.phaseCreatedId)
    .map(other => other.boundary);
  if (olderBoundaries.length === 0) {
    return boundary;
  }
  const circles = [boundary, ...olderBoundaries]
    .flat()
    .flatMap(loop => getLoopCurves(loop))
    .flatMap(curve => findArc(curve) ?? []);
  const remainder = subtractRegions(
    regions,
    olderBoundaries.flatMap(older => getSketchRegions(older)),
  ).find(region => isPointInRegion(point, region));
  return remainder?.map(ring => fitLoopToRing(ring, circles)) ?? boundary;
}
