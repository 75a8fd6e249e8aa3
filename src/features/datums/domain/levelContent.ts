import { getRepresentedCategory } from '#features/elements/domain';
import { findLevelAbove, getLevelElevation, listLevels } from '#features/model/domain';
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
    const elements = listStoreyElements(model, level.id);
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

export function hasStoreyAbove(model: ModelReader, levelId: Id): boolean {
  const elevation = getLevelElevation(model, levelId);
  return listLevels(model).some(level => level.elevation > elevation && hasStorey(model, level));
}

/** Returns the level directly below `levelId`, if a storey stands on it. */
export function findStoreyBelow(model: ModelReader, levelId: Id): Level | undefined {
  const levels = listLevels(model);
  const level = levels[levels.findIndex(({ id }) => id === levelId) - 1];
  return level && hasStorey(model, level) ? level : undefined;
}

/** Returns the stairs and ramps that lead from `levelId` to another level. */
export function listStoreyStairIds(model: ModelReader, levelId: Id): Id[] {
  return listLevelElements(model, levelId)
    .filter(element => element.category === 'stair' || element.category === 'ramp')
    .filter(
      ({ topConstraint }) => topConstraint.kind === 'level' && topConstraint.levelId !== levelId,
    )
    .map(({ id }) => id);
}

function hasStorey(model: ModelReader, level: Level): boolean {
  return listStoreyElements(model, level.id).some(element => isStoreyHigh(model, element, level));
}

/** Includes the elements that end at the level. */
function listStoreyElements(model: ModelReader, levelId: Id): Element[] {
  return listDependentElements(model, levelId).filter(element =>
    STOREY_CATEGORIES.includes(getRepresentedCategory(element)),
  );
}

function isStoreyHigh(model: ModelReader, element: Element, level: Level): boolean {
  return (
    element.levelId === level.id &&
    model.measureElements([element]).maxZ > level.elevation + MAXIMUM_PARAPET_HEIGHT_MM
  );
}
