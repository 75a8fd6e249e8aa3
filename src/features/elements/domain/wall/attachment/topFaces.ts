import type { Element, RecordReader, Wall } from '#features/model/domain';
import {
  calculateBounds2,
  createHorizontalPlane,
  extrudeBounds,
  hasBoundsOverlap3,
  intersectRegions,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';
import { getRoofFaces } from '../../roof/getRoofFaces';
import { getFaceBounds, type RoofFace } from '../../roof/RoofFace';
import { getSketchRegions } from '../../sketch/sketchGeometry';
import { getSlabExtent } from '../../slab/slabGeometry';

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
  const isRoof = element.category === 'roof';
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

/** Returns the whole undersides that `listAttachedFaces` clips. */
export function listAttachedUndersides(wall: Wall, records: RecordReader): RoofFace[] {
  return listAttachedElements(wall, records).flatMap(element => getUnderside(element, records));
}

/** Omits an element that the pending transaction has deleted. */
function listAttachedElements({ attachedTopIds = [] }: Wall, records: RecordReader): Element[] {
  return attachedTopIds.flatMap(id => records.findRecord('elements', id) ?? []);
}

function getUnderside(element: Element, records: RecordReader): RoofFace[] {
  if (element.category === 'floor') {
    const plane = createHorizontalPlane(getSlabExtent(element, records).minZ);
    return getSketchRegions(element.boundary).map(region => ({ region, plane }));
  }
  return element.category === 'roof' ? getRoofFaces(element, records) : [];
}
