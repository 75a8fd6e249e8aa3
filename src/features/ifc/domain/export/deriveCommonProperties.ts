import { getBaseLineCurve, getWallLayout, isPointEnclosed } from '#features/elements/domain';
import type { PropertySet } from '#features/elements/domain';
import { getLayeredType } from '#features/model/domain';
import type { CurtainWall, Element, Id, ModelReader, Wall } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import { getCurveLength, getCurvePoint } from '#shared/domain/geometry';

/** A wall whose structure is thinner is a partition. */
const MINIMUM_BEARING_THICKNESS_MM = 140;

const PROBE_DISTANCE_MM = 20;

/** Of a wall's length. There are two, because one can fall inside a wall that joins it. */
const PROBE_RATIOS = [0.37, 0.71];

/** Returns `IsExternal` and `LoadBearing` for the categories whose model data imply them. */
export function deriveCommonProperties(
  model: ModelReader,
  element: Element,
): PropertySet['properties'] {
  return Object.entries({
    IsExternal: isExternal(model, element),
    LoadBearing: isLoadBearing(model, element),
  }).flatMap(([name, value]) => (value === undefined ? [] : [[name, value] as const]));
}

function isExternal(model: ModelReader, element: Element): boolean | undefined {
  switch (element.category) {
    case 'wall':
    case 'curtainWall':
      return model.derive(hasOpenSide, element.id);
    case 'door':
    case 'window':
      return model.derive(hasOpenSide, element.hostWallId);
    case 'roof':
    case 'dormer':
    case 'roofWindow':
      return true;
    default:
      return undefined;
  }
}

/** True unless there is an enclosed space on both sides of the wall. */
function hasOpenSide(model: ModelReader, wallId: Id): boolean {
  const wall = model.getRecord('elements', wallId) as Wall | CurtainWall;
  const curve = getBaseLineCurve(wall);
  const { leftOffset, rightOffset } =
    wall.category === 'wall' ? getWallLayout(wall, model) : { leftOffset: 0, rightOffset: 0 };
  return [leftOffset + PROBE_DISTANCE_MM, rightOffset - PROBE_DISTANCE_MM].some(offset =>
    PROBE_RATIOS.map(ratio => getCurvePoint(curve, ratio * getCurveLength(curve), offset)).every(
      point => !isPointEnclosed(model, wall.levelId, point),
    ),
  );
}

function isLoadBearing(model: ModelReader, element: Element): boolean | undefined {
  switch (element.category) {
    case 'wall':
      return getStructureThickness(model, element.typeId) >= MINIMUM_BEARING_THICKNESS_MM;
    case 'floor':
      return getStructureThickness(model, element.typeId) > 0;
    case 'column':
    case 'beam':
    case 'footing':
      return true;
    default:
      return undefined;
  }
}

function getStructureThickness(model: ModelReader, typeId: Id): number {
  const { layers } = getLayeredType(model, typeId);
  return sumBy(layers, layer => (layer.function === 'structure' ? layer.thickness : 0));
}
