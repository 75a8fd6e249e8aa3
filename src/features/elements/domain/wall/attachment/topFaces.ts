import {
  getPhaseStatus,
  isElementInScope,
  isOptionInScope,
  type Element,
  type RecordReader,
  type Wall,
} from '#features/model/domain';
import {
  calculateBounds2,
  createHorizontalPlane,
  extrudeBounds,
  hasBoundsOverlap3,
  intersectRegions,
  JOIN_TOLERANCE_MM,
  subtractRegions,
} from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';
import { isSliver } from '../../enclosure/isSliver';
import { getRepresentedCategory } from '../../mesh/getRepresentedCategory';
import { getRoofFaces } from '../../roof/getRoofFaces';
import { getFaceBounds, type RoofFace } from '../../roof/RoofFace';
import { getSketchRegions } from '../../sketch/sketchGeometry';
import { getSlabExtent } from '../../slab/slabGeometry';
import { getMeshUnderside } from './getMeshUnderside';

/** A planar part of the top of a wall. */
export interface TopFace extends RoofFace {
  readonly isRoof: boolean;
}

/** Returns the parts of the underside of a roof or floor that are over `area` and above `minZ`. */
export function listFacesAbove(
  element: Element,
  records: RecordReader,
  area: Region,
  minZ: number,
): TopFace[] {
  const bounds = extrudeBounds(calculateBounds2(area[0]), minZ, Infinity);
  const isRoof = getRepresentedCategory(element) === 'roof';
  return getUnderside(element, records)
    .filter(face => hasBoundsOverlap3(bounds, getFaceBounds([face])))
    .flatMap(face =>
      intersectRegions([face.region], [area]).map(region => ({ ...face, region, isRoof })),
    )
    .filter(face => getFaceBounds([face]).maxZ > minZ + JOIN_TOLERANCE_MM);
}

export function listAttachedFaces(
  wall: Wall,
  records: RecordReader,
  area: Region,
  baseElevation: number,
): TopFace[] {
  return listAttachedElements(wall, records).flatMap(element =>
    listFacesAbove(element, records, area, baseElevation),
  );
}

/** Like `listAttachedFaces`, but a demolished roof or floor counts only where no other replaces it. */
export function listShapingFaces(
  wall: Wall,
  records: RecordReader,
  area: Region,
  baseElevation: number,
): TopFace[] {
  const [standingFaces, otherFaces] = [true, false].map(isStanding =>
    listAttachedElements(wall, records)
      .filter(element => isElementInScope(records, element) === isStanding)
      .flatMap(element => listFacesAbove(element, records, area, baseElevation)),
  );
  if (standingFaces.length === 0) {
    return otherFaces;
  }
  const coveredRegions = standingFaces.map(face => face.region);
  const remainingFaces = otherFaces.flatMap(face =>
    subtractRegions([face.region], coveredRegions)
      .filter(region => !isSliver(region[0]))
      .map(region => ({ ...face, region })),
  );
  return standingFaces.concat(remainingFaces);
}

/** Returns the whole undersides that `listAttachedFaces` clips. */
export function listAttachedUndersides(wall: Wall, records: RecordReader): RoofFace[] {
  return listAttachedElements(wall, records).flatMap(element => getUnderside(element, records));
}

/** Omits an element that the pending transaction has deleted. */
function listAttachedElements(wall: Wall, records: RecordReader): Element[] {
  return (wall.attachedTopIds ?? [])
    .flatMap(id => records.findRecord('elements', id) ?? [])
    .filter(element => hasShapedWall(element, wall, records));
}

/** A roof shapes the wall from the phase that builds it. Its demolition leaves the gable standing. */
function hasShapedWall(element: Element, wall: Wall, records: RecordReader): boolean {
  const { scope } = records;
  const isFuture = scope.phaseId && getPhaseStatus(records, element, scope.phaseId) === 'future';
  return (
    !isFuture &&
    (element.designOptionId === wall.designOptionId ||
      isOptionInScope(records, element.designOptionId, scope))
  );
}

export function getUnderside(element: Element, records: RecordReader): RoofFace[] {
  if (element.category === 'floor') {
    const plane = createHorizontalPlane(getSlabExtent(element, records).minZ);
    return getSketchRegions(element.boundary).map(region => ({ region, plane }));
  }
  if (element.category === 'mesh') {
    return getMeshUnderside(element, records);
  }
  return element.category === 'roof' ? getRoofFaces(element, records) : [];
}
