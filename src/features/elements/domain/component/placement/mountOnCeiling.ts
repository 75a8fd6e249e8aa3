import { getLevelElevation, type Component, type ModelReader } from '#features/model/domain';
import { calculateBounds2, extrudeBounds, listFaceElevations } from '#shared/domain/geometry';
import type { Point2, Solid } from '#shared/domain/geometry';
import { getElementGeometry } from '../../elementGeometry';

/** Above the level. */
const CEILING_HEIGHT_RANGE_MM = { minimum: 1500, maximum: 8000 };

/** Returns `component` with its top at the lowest ceiling, floor or roof above it, if there is one. */
export function mountOnCeiling(model: ModelReader, component: Component): Component {
  const { point, levelId, height } = component;
  const levelElevation = getLevelElevation(model, levelId);
  const bounds = extrudeBounds(
    calculateBounds2([point]),
    levelElevation + CEILING_HEIGHT_RANGE_MM.minimum,
    levelElevation + CEILING_HEIGHT_RANGE_MM.maximum,
  );
  const elevations = model
    .searchElements(bounds, ['ceiling', 'floor', 'roof'])
    .flatMap(({ id }) => getElementGeometry(model, id).solids)
    .flatMap(({ solid }) => listUndersideElevations(solid, point))
    .filter(elevation => elevation >= bounds.minZ);
  return elevations.length > 0
    ? { ...component, heightOffset: Math.min(...elevations) - levelElevation - height }
    : component;
}

function listUndersideElevations(solid: Solid, point: Point2): number[] {
  const undersides = solid.faces.filter(({ normal }) => normal.z < 0);
  return listFaceElevations(solid, undersides, point);
}
