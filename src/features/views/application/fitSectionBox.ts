import { getElementDefinition, getGeometryOrEmpty } from '#features/elements/domain';
import { listLevels } from '#features/model/domain';
import type { Command, Element, Id, Level, ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  EMPTY_BOUNDS,
  expandBounds3,
  extrudeBounds,
  isEmptyBounds,
  mergeBounds3,
  WORLD_FRAME,
  type Bounds3,
} from '#shared/domain/geometry';
import { calculateModelBounds } from '../domain';
import { updateCameraView } from './cameraCommands';

const MARGIN_MM = 400;

/** With the margin, a storey or room is cut above its doors and below its ceiling. */
const STOREY_HEIGHT_MM = 1900;

/** Fits the section box to the elements and levels in `ids`, or to the model if there are none. */
export function fitSectionBox(viewId: Id, ids: readonly Id[]): Command {
  return transaction => {
    const { model } = transaction;
    const elements = ids.flatMap(id => model.findRecord('elements', id) ?? []);
    const levels = listLevels(model).filter(level => ids.includes(level.id));
    const selectedBounds = [
      ...elements.map(element => getElementBounds(model, element)),
      ...levels.map(level => getStoreyBounds(model, level)),
    ].reduce(mergeBounds3, EMPTY_BOUNDS);
    const bounds = isEmptyBounds(selectedBounds)
      ? calculateModelBounds(model, WORLD_FRAME)
      : selectedBounds;
    updateCameraView(viewId, {
      sectionBox: expandBounds3(bounds, MARGIN_MM),
      isFramingAutomatic: model.getRecord('views', viewId).kind === 'threeD',
    })(transaction);
  };
}

/** An element without solids, such as a room, counts with its area in plan. */
function getElementBounds(model: ModelReader, element: Element): Bounds3 {
  const { bounds } = getGeometryOrEmpty(model, element.id);
  if (!isEmptyBounds(bounds)) {
    return bounds;
  }
  const definition = getElementDefinition(element.category);
  const indexedBounds = definition.getBounds(element, model);
  const points = definition.getPlanRegions?.(element, model).flat(2) ?? [];
  const { minZ } = indexedBounds;
  return points.length > 0
    ? extrudeBounds(calculateBounds2(points), minZ, minZ + STOREY_HEIGHT_MM)
    : indexedBounds;
}

function getStoreyBounds(model: ModelReader, { elevation }: Level): Bounds3 {
  const bounds = calculateModelBounds(model, WORLD_FRAME);
  return extrudeBounds(bounds, elevation, elevation + STOREY_HEIGHT_MM);
}
