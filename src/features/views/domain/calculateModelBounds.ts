import { listLevels, type ModelReader } from '#features/model/domain';
import {
  calculateBounds3,
  convertToLocalPoint,
  extrudeBounds,
  getBoundsCorners,
  INFINITE_BOUNDS,
  isEmptyBounds,
  mergeBounds3,
} from '#shared/domain/geometry';
import type { Bounds3, Frame3 } from '#shared/domain/geometry';

const EMPTY_MODEL_BOUNDS = { minX: 0, minY: 0, minZ: 0, maxX: 12_000, maxY: 10_000, maxZ: 3000 };
const LEVELS_PER_BAND = 8;

interface Band {
  readonly modelBounds: Bounds3;
  readonly buildingBounds: Bounds3;
}

/**
 * Returns the bounds of the building in the coordinates of `frame`; an empty model counts as a
 * small house. It depends on every element, so a cached drawing must not read it.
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
  return mergeBands(listBands(model).map(band => band.modelBounds));
}

function measureBuilding(model: ModelReader): Bounds3 {
  return mergeBands(listBands(model).map(band => band.buildingBounds));
}

function mergeBands(boundsList: readonly Bounds3[]): Bounds3 {
  const bounds = boundsList.reduce(mergeBounds3);
  return isEmptyBounds(bounds) ? EMPTY_MODEL_BOUNDS : bounds;
}

/** Measures the model in height bands, so that an edit repeats only those that it touches. */
function listBands(model: ModelReader): Band[] {
  const elevations = listLevels(model)
    .filter((_level, index) => index > 0 && index % LEVELS_PER_BAND === 0)
    .map(level => level.elevation);
  return [-Infinity, ...elevations].map((minZ, index) =>
    model.derive(measureBand, [minZ, elevations[index] ?? Infinity].join()),
  );
}

/** `key` is the lowest and the highest elevation, separated by a comma. */
function measureBand(model: ModelReader, key: string): Band {
  const [minZ, maxZ] = key.split(',').map(Number);
  const elements = model
    .searchElements(extrudeBounds(INFINITE_BOUNDS, minZ, maxZ))
    .filter(({ category }) => category !== 'propertyLine');
  return {
    modelBounds: model.measureElements(elements),
    buildingBounds: model.measureElements(
      elements.filter(({ category }) => category !== 'component'),
    ),
  };
}
