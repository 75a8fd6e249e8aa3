import { getRepresentedCategory } from '#features/elements/domain';
import { findLevelAbove, listLevels } from '#features/model/domain';
import type { Category, Element, Id, Level, ModelReader } from '#features/model/domain';

const STOREY_CATEGORIES: readonly Category[] = ['wall', 'curtainWall', 'column'];
const MAXIMUM_PARAPET_HEIGHT_MM = 1800;

export function listDependentElements(model: ModelReader, id: Id): Element[] {
  return model
    .listDependents(id)
    .flatMap(({ table, record }) => (table === 'elements' ? record : []));
}

export function listLevelElements(model: ModelReader, levelId: Id): Element[] {
  return listDependentElements(model, levelId).filter(element => element.levelId === levelId);
}

/**
 * Returns the level at which the top storey ends, counting `storeyLevelId` as a storey. It is empty
 * or has a roof and parapets. Returns undefined if a storey stands on the highest level.
 */
export function findRoofLevel(model: ModelReader, storeyLevelId: Id): Level | undefined {
  for (const level of listLevels(model).reverse()) {
    const elements = listDependentElements(model, level.id).filter(element =>
      STOREY_CATEGORIES.includes(getRepresentedCategory(element)),
    );
    if (
      level.id === storeyLevelId ||
      elements.some(element => isStoreyHigh(model, element, level))
    ) {
      return findLevelAbove(model, level.id);
    }
    if (elements.some(element => element.levelId !== level.id)) {
      return level;
    }
  }
  return undefined;
}

function isStoreyHigh(model: ModelReader, element: Element, level: Level): boolean {
  return (
    element.levelId === level.id &&
    model.measureElements([element]).maxZ > level.elevation + MAXIMUM_PARAPET_HEIGHT_MM
  );
}
