import type { Category, ModelReader } from '#features/model/domain';
import {
  calculateBounds3,
  convertToLocalPoint,
  getBoundsCorners,
  INFINITE_BOUNDS,
} from '#shared/domain/geometry';
import type { Bounds3, Frame3 } from '#shared/domain/geometry';

const EMPTY_MODEL_BOUNDS = { minX: 0, minY: 0, minZ: 0, maxX: 12_000, maxY: 10_000, maxZ: 3000 };

/**
 * Returns the bounds of the building in the coordinates of `frame`; an empty model counts as a
 * small house. It reads every element, so it is only for the defaults of a new view or datum.
 */
export function calculateModelBounds(model: ModelReader, frame: Frame3): Bounds3 {
  return convertToLocalBounds(frame, model.derive(measureModel, ''));
}

/** Like `calculateModelBounds`, but without components, which include the trees of a site. */
export function calculateBuildingBounds(model: ModelReader, frame: Frame3): Bounds3 {
  return convertToLocalBounds(frame, model.derive(measureBuilding, ''));
}

function convertToLocalBounds(frame: Frame3, bounds: Bounds3): Bounds3 {
  const corners = [bounds.minZ, bounds.maxZ].flatMap(z =>
    getBoundsCorners(bounds).map(corner => convertToLocalPoint(frame, { ...corner, z })),
  );
  return calculateBounds3(corners);
}

function measureModel(model: ModelReader): Bounds3 {
  return measureElementsExcept(model, ['propertyLine']);
}

function measureBuilding(model: ModelReader): Bounds3 {
  return measureElementsExcept(model, ['propertyLine', 'component']);
}

function measureElementsExcept(model: ModelReader, categories: readonly Category[]): Bounds3 {
  const elements = model
    .searchElements(INFINITE_BOUNDS)
    .filter(element => !categories.includes(element.category));
  return elements.length === 0 ? EMPTY_MODEL_BOUNDS : model.measureElements(elements);
}
