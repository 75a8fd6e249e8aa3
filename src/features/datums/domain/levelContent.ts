import { getRepresentedCategory } from '#features/elements/domain';
import { listLevels } from '#features/model/domain';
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

/** Returns the highest level if no storey stands on it: it is empty, or has a roof and parapets. */
export function findRoofLevel(model: ModelReader): Level | undefined {
  const [level] = listLevels(model).slice(-1);
  const hasStorey = listLevelElements(model, level.id)
    .filter(element => STOREY_CATEGORIES.includes(getRepresentedCategory(element)))
    .some(
      element =>
        model.measureElements([element]).maxZ > level.elevation + MAXIMUM_PARAPET_HEIGHT_MM,
    );
  return hasStorey ? undefined : level;
}
