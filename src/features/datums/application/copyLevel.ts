import { copyToLevels } from '#features/editor/application';
import { attachWallsToRoof } from '#features/elements/application';
import { listLevels, type Command, type Id } from '#features/model/domain';
import { JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import { findRoofLevel, listLevelElements } from '../domain';
import { calculateStackedElevation, createLevel, type LevelInput } from './createLevel';
import { insertStorey } from './insertStorey';

interface LevelCopyInput extends LevelInput {
  readonly levelId: Id;
  readonly shouldCopyElements: boolean;
}

/**
 * Returns the level of the copy. Without `elevation`, copied elements become the top storey, and
 * the roof rises above them.
 */
export function copyLevel(input: LevelCopyInput): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const { levelId, translate } = input;
    const elevation =
      input.elevation ?? calculateStackedElevation(model, model.getRecord('levels', levelId));
    if (!input.shouldCopyElements) {
      return createLevel({ elevation, translate })(transaction);
    }

    const elementIds = listLevelElements(model, levelId).map(element => element.id);
    const roofLevel = input.elevation === undefined ? findRoofLevel(model) : undefined;
    if (!roofLevel || roofLevel.id === levelId) {
      const existingLevel = listLevels(model).find(
        level => level.id !== levelId && Math.abs(level.elevation - elevation) < JOIN_TOLERANCE_MM,
      );
      const targetId = existingLevel?.id ?? createLevel({ elevation, translate })(transaction);
      copyToLevels(elementIds, [targetId])(transaction);
      return targetId;
    }

    const { storeyLevelId, roofLevelId } = insertStorey({ roofLevel, elevation, translate })(
      transaction,
    );
    copyToLevels(elementIds, [storeyLevelId])(transaction);
    listLevelElements(model, roofLevelId)
      .filter(element => element.category === 'roof')
      .forEach(roof => attachWallsToRoof(roof.id)(transaction));
    return storeyLevelId;
  };
}
