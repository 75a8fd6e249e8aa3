import { replaceReferencedIds } from '#features/editor/application';
import type { Command, Element, Id, Level, Transaction } from '#features/model/domain';
import { listDependentElements, listLevelElements } from '../domain';
import { createLevel, type LevelInput } from './createLevel';

interface StoreyInput extends Required<LevelInput> {
  readonly roofLevel: Level;
}

/** Raises the content of `roofLevel` to `elevation`, which leaves an empty storey under it. */
export function insertStorey({
  roofLevel,
  elevation,
  translate,
}: StoreyInput): Command<{ storeyLevelId: Id; roofLevelId: Id }> {
  return transaction => {
    const { model } = transaction;
    const roofElements = listLevelElements(model, roofLevel.id);
    roofElements.forEach(element => detachLowerWalls(transaction, element));

    // Numbered levels stay in ascending order, and a level such as "Roof" stays on top.
    const levelCount = model.listRecords('levels').length;
    if (roofLevel.name === translate('datums:levelName', { number: levelCount })) {
      const roofLevelId = createLevel({ elevation, translate })(transaction);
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
