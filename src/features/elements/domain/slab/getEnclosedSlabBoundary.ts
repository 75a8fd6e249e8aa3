import type { ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  isPointInRegion,
  POINT_TOLERANCE_MM,
} from '#shared/domain/geometry';
import type { PathVertex, Point2 } from '#shared/domain/geometry';
import { createElementError } from '../elementErrors';
import { findEnclosure } from '../enclosure/findEnclosure';
import { extendUnderWalls } from '../floor/extendUnderWalls';
import { getSketchRegions } from '../sketch/sketchGeometry';
import { getSlabExtent, type Slab } from './slabGeometry';

/**
 * Returns the boundary that `slab` takes in the space around `point`. A ceiling ends at the finish
 * faces and a floor continues under the walls. Throws a `RuleError` if the space is open or covered.
 */
export function getEnclosedSlabBoundary(
  model: ModelReader,
  slab: Slab,
  point: Point2,
): PathVertex[][] {
  const enclosure = findEnclosure(model, slab.levelId, point);
  const location = `(${point.x}, ${point.y}) on level "${slab.levelId}"`;
  if (!enclosure) {
    throw createElementError('notEnclosed', `no boundary encloses ${location}`);
  }
  if (isCovered(model, slab, point)) {
    throw createElementError('slabAlreadyPlaced', `another ${slab.category} covers ${location}`);
  }
  return slab.category === 'floor'
    ? extendUnderWalls(model, slab.levelId, enclosure)
    : enclosure.loops;
}

function isCovered(model: ModelReader, slab: Slab, point: Point2): boolean {
  const { minZ, maxZ } = getSlabExtent(slab, model);
  const bounds = extrudeBounds(
    calculateBounds2([point]),
    minZ + POINT_TOLERANCE_MM,
    maxZ - POINT_TOLERANCE_MM,
  );
  return model
    .searchElements(bounds, [slab.category])
    .flatMap(other => getSketchRegions(other.boundary))
    .some(region => isPointInRegion(point, region));
}
