import {
  listHostedIds,
  replaceReferencedIds,
  transformRecords,
} from '#features/editor/application';
import { getGeometryOrEmpty } from '#features/elements/domain';
import { findLevelAbove, getLevelElevation } from '#features/model/domain';
import type { Command, Element, Id, Level, Transaction } from '#features/model/domain';
import { createTranslation, extrudeBounds, INFINITE_BOUNDS } from '#shared/domain/geometry';
import { listDependentElements, listLevelElements } from '../domain';
import { createLevel, type LevelInput } from './createLevel';

/** A roof whose eaves are farther below a level covers a lower part of the building. */
const MAXIMUM_EAVES_DEPTH_MM = 1500;

interface StoreyInput extends Required<LevelInput> {
  readonly roofLevel: Level;
}

/**
 * Raises the content of `roofLevel` to the level above, or else to `elevation`, which leaves an
 * empty storey under it.
 */
export function insertStorey({
  roofLevel,
  elevation,
  translate,
}: StoreyInput): Command<{ storeyLevelId: Id; roofLevelId: Id }> {
  return transaction => {
    const { model } = transaction;
    assignHighRoofs(transaction, roofLevel);
    const roofElements = listLevelElements(model, roofLevel.id);
    roofElements.forEach(element => detachLowerWalls(transaction, element));

    // Numbered levels stay in ascending order, and a level such as "Roof" stays on top.
    const levelCount = model.listRecords('levels').length;
    const isNumbered = roofLevel.name === translate('datums:levelName', { number: levelCount });
    const levelAbove = findLevelAbove(model, roofLevel.id);
    if (levelAbove || isNumbered) {
      const roofLevelId = levelAbove?.id ?? createLevel({ elevation, translate })(transaction);
      replaceLevel(transaction, roofElements, roofLevel.id, roofLevelId);
      return { storeyLevelId: roofLevel.id, roofLevelId };
    }
    transaction.putRecord('levels', { ...roofLevel, elevation });
    const storeyLevelId = createLevel({ elevation: roofLevel.elevation, translate })(transaction);
    const lowerElements = listDependentElements(model, roofLevel.id).filter(
      element => element.levelId !== roofLevel.id,
    );
    replaceLevel(transaction, lowerElements, roofLevel.id, storeyLevelId);
    return { storeyLevelId, roofLevelId: roofLevel.id };
  };
}

/** Gives `roofLevel` the roofs that rest at its height but were drawn in the plan of another level. */
function assignHighRoofs(transaction: Transaction, roofLevel: Level): void {
  const { model } = transaction;
  const bounds = extrudeBounds(INFINITE_BOUNDS, roofLevel.elevation, Infinity);
  const roofs = model
    .searchAllScopes(bounds, ['roof'])
    .filter(
      roof =>
        getGeometryOrEmpty(model, roof.id).bounds.minZ >
        roofLevel.elevation - MAXIMUM_EAVES_DEPTH_MM,
    );
  for (const roof of roofs) {
    const ids = [roof.id, ...listHostedIds(transaction, [roof.id])];
    const elements = ids.flatMap(id => model.findRecord('elements', id) ?? []);
    const offsetZ = getLevelElevation(model, roof.levelId) - roofLevel.elevation;
    replaceLevel(transaction, elements, roof.levelId, roofLevel.id);
    transformRecords([roof.id], { plan: createTranslation({ x: 0, y: 0 }), offsetZ })(transaction);
  }
}

function detachLowerWalls({ model, putRecord }: Transaction, cover: Element): void {
  for (const element of listDependentElements(model, cover.id)) {
    if (element.category === 'wall' && element.levelId !== cover.levelId) {
      const attachedTopIds = element.attachedTopIds?.filter(id => id !== cover.id);
      putRecord('elements', { ...element, attachedTopIds });
    }
  }
}

function replaceLevel(
  { putRecord }: Transaction,
  elements: readonly Element[],
  levelId: Id,
  newLevelId: Id,
): void {
  const newIds = new Map([[levelId, newLevelId]]);
  elements.forEach(element => putRecord('elements', replaceReferencedIds(element, newIds)));
}
