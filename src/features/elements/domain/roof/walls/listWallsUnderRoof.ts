import type { ModelReader, Roof, Wall } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  getCurvePoint,
  getPlaneZ,
  isPointInRegion,
  isPointInRegions,
  JOIN_TOLERANCE_MM,
  offsetRegions,
} from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';
import { getSketchRegions } from '../../sketch/sketchGeometry';
import { getSlabExtent } from '../../slab/slabGeometry';
import { getWallLayout } from '../../wall';
import { getWallBand } from '../../wall/attachment/getWallBand';
import { listFacesAbove } from '../../wall/attachment/topFaces';
import { getRoofFaces } from '../getRoofFaces';
import { getFaceBounds } from '../RoofFace';
import { isPartition, SAMPLE_RATIOS } from './isPartition';

/** A wall that ends farther below the eaves does not carry the roof. */
const MAXIMUM_GAP_MM = 1500;

/**
 * Returns the walls within the roof's outline that have no wall, floor or roof between them and it.
 * A partition is included only if it would pass through the roof.
 */
export function listWallsUnderRoof(
  model: ModelReader,
  roof: Roof,
): { wall: Wall; isPartition: boolean }[] {
  const faces = getRoofFaces(roof, model);
  const regions =
    roof.shape === 'footprint' ? getSketchRegions(roof.boundary) : faces.map(face => face.region);
  const outline = offsetRegions(regions, JOIN_TOLERANCE_MM);
  const bounds = getFaceBounds(faces);
  return model
    .searchElements({ ...bounds, minZ: bounds.minZ - MAXIMUM_GAP_MM }, ['wall'])
    .filter(wall => isWithinOutline(model, wall, outline) && isDirectlyBelow(model, wall, roof))
    .map(wall => ({ wall, isPartition: isPartition(model, wall, outline) }))
    .filter(entry => !entry.isPartition || isPiercingRoof(model, entry.wall, roof));
}

function isPiercingRoof(model: ModelReader, wall: Wall, roof: Roof): boolean {
  const layout = getWallLayout(wall, model);
  const faces = listFacesAbove(
    roof,
    model,
    getWallBand(layout, 0, layout.length),
    layout.baseElevation,
  );
  return getFaceBounds(faces).minZ < layout.topElevation - JOIN_TOLERANCE_MM;
}

function isWithinOutline(model: ModelReader, wall: Wall, outline: readonly Region[]): boolean {
  const { curve, length, centreOffset } = getWallLayout(wall, model);
  return SAMPLE_RATIOS.map(ratio => getCurvePoint(curve, ratio * length, centreOffset)).every(
    point => isPointInRegions(point, outline),
  );
}

function isDirectlyBelow(model: ModelReader, wall: Wall, roof: Roof): boolean {
  const layout = getWallLayout(wall, model);
  const { curve, length, centreOffset, baseElevation, unattachedTopElevation } = layout;
  const middle = getWallBand(
    layout,
    length / 2 - JOIN_TOLERANCE_MM,
    length / 2 + JOIN_TOLERANCE_MM,
  );
  const [face] = listFacesAbove(roof, model, middle, baseElevation);
  if (!face) {
    return false;
  }
  const point = getCurvePoint(curve, length / 2, centreOffset);
  const minZ = (baseElevation + unattachedTopElevation) / 2;
  const maxZ = Math.max(minZ, getPlaneZ(face.plane, point));
  return !model
    .searchElements(extrudeBounds(calculateBounds2([point]), minZ, maxZ), ['wall', 'floor', 'roof'])
    .some(other => {
      if (other.category === 'wall') {
        const upper = getWallLayout(other, model);
        return (
          upper.baseElevation > minZ && isPointInRegion(point, getWallBand(upper, 0, upper.length))
        );
      }
      // A floor that ends within an exterior wall lets that wall pass.
      return other.category === 'floor'
        ? getSlabExtent(other, model).minZ > minZ &&
            offsetRegions([middle], JOIN_TOLERANCE_MM)[0][0].every(corner =>
              isPointInRegions(corner, getSketchRegions(other.boundary)),
            )
        : wall.attachedTopIds?.includes(other.id);
    });
}
