import { attachWallsToRoof } from '#features/elements/application';
import {
  createBulkCommand,
  listLevels,
  runCommandInSteps,
  type Command,
  type Id,
} from '#features/model/domain';
import { JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import { findRoofLevel, listLevelElements } from '../domain';
import { copyStorey } from './copyStorey';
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
  return createBulkCommand(function* (transaction) {
    const { model } = transaction;
    const { levelId, translate } = input;
    const elevation =
      input.elevation ?? calculateStackedElevation(model, model.getRecord('levels', levelId));
    if (!input.shouldCopyElements) {
      return createLevel({ elevation, translate })(transaction);
    }

    const roofLevel = input.elevation === undefined ? findRoofLevel(model, levelId) : undefined;
    if (!roofLevel) {
      const existingLevel = listLevels(model).find(
        level => level.id !== levelId && Math.abs(level.elevation - elevation) < JOIN_TOLERANCE_MM,
      );
      const targetId = existingLevel?.id ?? createLevel({ elevation, translate })(transaction);
      yield* runCommandInSteps(copyStorey(levelId, targetId), transaction);
      return targetId;
    }

    const { storeyLevelId, roofLevelId } = insertStorey({ roofLevel, elevation, translate })(
      transaction,
    );
    yield* runCommandInSteps(copyStorey(levelId, storeyLevelId), transaction);
    listLevelElements(model, roofLevelId)
      .filter(element => element.category === 'roof')
      .forEach(roof => attachWallsToRoof(roof.id)(transaction));
    return storeyLevelId;
  });
}
