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
import type { StoreyContext } from './StoreyContext';

/** Applies to floors and to holes in them. */
const MINIMUM_AREA_MM2 = 250_000;
const SLIVER_HALF_WIDTH_MM = 20;

/** Covers `areas` and the walls around them with floors, except where the level has a floor. */
export function placeFloors(
  { transaction, levelId }: StoreyContext,
  areas: readonly Region[],
  wallIds: readonly Id[],
): void {
  if (areas.length === 0) {
    return;
  }
  const { model } = transaction;
  const footprints = wallIds.flatMap(id => getWallFootprint(model, id));
  const outlines = weldRegions([...areas, ...footprints], SAME_FACE_TOLERANCE_MM);
  const uncovered = subtractRegions(outlines, listFlooredRegions(model, levelId, outlines));
  const circles = wallIds.flatMap(id => listBackFaceCircles(model, id));
  for (const region of removeSlivers(uncovered)) {
    const boundary = region
      .filter(ring => Math.abs(getSignedArea(ring)) >= MINIMUM_AREA_MM2)
      .map(ring => fitLoopToRing(ring, circles));
    const scannedArea = getTotalArea(intersectRegions([region], areas));
    if (scannedArea >= MINIMUM_AREA_MM2 && !findSketchFault(boundary)) {
      createSlab({ category: 'floor', levelId, boundary })(transaction);
    }
  }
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

function removeSlivers(regions: readonly Region[]): Region[] {
  return offsetRegions(offsetRegions(regions, -SLIVER_HALF_WIDTH_MM), SLIVER_HALF_WIDTH_MM);
}
