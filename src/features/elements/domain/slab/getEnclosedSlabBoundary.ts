import type { Id, ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  getBoundsCorners,
  getTotalArea,
  isPointInRegion,
  POINT_TOLERANCE_MM,
} from '#shared/domain/geometry';
import type { PathVertex, Point2 } from '#shared/domain/geometry';
import { createElementError } from '../elementErrors';
import { findEnclosure, type Enclosure } from '../enclosure/findEnclosure';
import { extendUnderWalls } from '../floor/extendUnderWalls';
import { separateTouchingCorners } from '../sketch/separateTouchingCorners';
import { getSketchRegions } from '../sketch/sketchGeometry';
import { getSlabExtent, type Slab } from './slabGeometry';
import { trimAtOlderSlabs } from './trimAtOlderSlabs';

/**
 * Returns the boundary that `slab` takes in the space around `point`. A ceiling ends at the finish
 * faces and a floor continues under the walls. Throws a `RuleError` if the space is open or covered.
 */
export function getEnclosedSlabBoundary(
  model: ModelReader,
  slab: Slab,
  point: Point2,
): PathVertex[][] {
  const enclosure = findSlabEnclosure(model, slab.levelId, point);
  const location = `(${point.x}, ${point.y}) on level "${slab.levelId}"`;
  if (!enclosure) {
    throw createElementError('notEnclosed', `no boundary encloses ${location}`);
  }
  if (isCovered(model, slab, point)) {
    throw createElementError('slabAlreadyPlaced', `another ${slab.category} covers ${location}`);
  }
  const boundary =
    slab.category === 'floor' ? extendUnderWalls(model, slab.levelId, enclosure) : enclosure.loops;
  return separateTouchingCorners(trimAtOlderSlabs(model, slab, boundary, point));
}

/** A slab continues through columns, unless they close a gap between the walls of its space. */
function findSlabEnclosure(model: ModelReader, levelId: Id, point: Point2): Enclosure | undefined {
  const enclosure = findEnclosure(model, levelId, point);
  const columnRegions = Array.from(
    new Set(enclosure?.traces.flat().map(step => step.edge.boundary)),
  )
    .filter(({ id }) => model.getRecord('elements', id).category === 'column')
    .map(({ bounds }) => [getBoundsCorners(bounds)]);
  if (!enclosure || columnRegions.length === 0) {
    return enclosure;
  }
  const gross = findEnclosure(model, levelId, point, { hasColumns: false });
  return gross && gross.area - enclosure.area < 2 * getTotalArea(columnRegions) ? gross : enclosure;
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
