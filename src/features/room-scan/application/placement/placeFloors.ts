import { createSlab } from '#features/elements/application';
import {
  findSketchFault,
  getSketchRegions,
  getWallFootprint,
  getWallLayout,
} from '#features/elements/domain';
import { getElement, getLevelElevation, type Id, type ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  findArc,
  fitLoopToRing,
  getSignedArea,
  getTotalArea,
  intersectRegions,
  offsetCurve,
  offsetRegions,
  subtractRegions,
  weldRegions,
} from '#shared/domain/geometry';
import type { Circle, Region } from '#shared/domain/geometry';
import { SAME_FACE_TOLERANCE_MM } from '../../domain';
import type { PlacedWalls } from './placeWalls';
import type { StoreyContext } from './StoreyContext';

/** Applies to floors and to holes in them. */
const MINIMUM_AREA_MM2 = 250_000;
const SLIVER_HALF_WIDTH_MM = 20;

/**
 * Covers `areas` and the walls around them with floors, except where the level has a floor. Returns
 * the number of floors whose outline is not a valid sketch.
 */
export function placeFloors(
  { transaction, levelId }: StoreyContext,
  areas: readonly Region[],
  { createdIds, sharedIds }: PlacedWalls,
): number {
  if (areas.length === 0) {
    return 0;
  }
  const { model } = transaction;
  const footprints = [
    ...createdIds.flatMap(id => getWallFootprint(model, id)),
    ...sharedIds.flatMap(id => getAdjoiningFootprint(model, id, areas)),
  ];
  const outlines = weldRegions([...areas, ...footprints], SAME_FACE_TOLERANCE_MM);
  const uncovered = subtractRegions(outlines, listFlooredRegions(model, levelId, outlines));
  const circles = createdIds.flatMap(id => listBackFaceCircles(model, id));
  const boundaries = removeSlivers(uncovered).flatMap(region => {
    const rings = region.filter(ring => Math.abs(getSignedArea(ring)) >= MINIMUM_AREA_MM2);
    const boundary = rings.map(ring => fitLoopToRing(ring, circles));
    const scannedArea = getTotalArea(intersectRegions([region], areas));
    return scannedArea >= MINIMUM_AREA_MM2 ? [boundary] : [];
  });
  const validBoundaries = boundaries.filter(boundary => !findSketchFault(boundary));
  validBoundaries.forEach(boundary =>
    createSlab({ category: 'floor', levelId, boundary })(transaction),
  );
  return boundaries.length - validBoundaries.length;
}

/** A wall of the model can be much longer than the scanned room. */
function getAdjoiningFootprint(model: ModelReader, wallId: Id, areas: readonly Region[]): Region[] {
  const { thickness } = getWallLayout(getElement(model, 'wall', wallId), model);
  return intersectRegions(getWallFootprint(model, wallId), offsetRegions(areas, thickness));
}

function listFlooredRegions(model: ModelReader, levelId: Id, near: readonly Region[]): Region[] {
  const elevation = getLevelElevation(model, levelId);
  const bounds = calculateBounds2(near.flatMap(region => region[0]));
  return model
    .searchElements(extrudeBounds(bounds, elevation - SAME_FACE_TOLERANCE_MM, elevation), ['floor'])
    .flatMap(floor => getSketchRegions(floor.boundary));
}

function listBackFaceCircles(model: ModelReader, wallId: Id): Circle[] {
  const { curve, leftOffset } = getWallLayout(getElement(model, 'wall', wallId), model);
  const arc = findArc(offsetCurve(curve, leftOffset));
  return arc ? [arc] : [];
}

/** Parts that a sliver connected grow back separately, so that no outline touches itself. */
function removeSlivers(regions: readonly Region[]): Region[] {
  return offsetRegions(regions, -SLIVER_HALF_WIDTH_MM).flatMap(part =>
    offsetRegions([part], SLIVER_HALF_WIDTH_MM),
  );
}
