import { copyToLevels } from '#features/editor/application';
import type { Command, Id } from '#features/model/domain';
import { calculateStackedElevation, createLevel, type LevelInput } from './createLevel';

interface LevelCopyInput extends LevelInput {
  readonly levelId: Id;
  readonly shouldCopyElements: boolean;
}

export function copyLevel({
  levelId,
  elevation,
  shouldCopyElements,
  translate,
}: LevelCopyInput): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const copyId = createLevel({
      elevation: elevation ?? calculateStackedElevation(model, model.getRecord('levels', levelId)),
      translate,
    })(transaction);
    if (shouldCopyElements) {
      // Walls of the level below also depend on this level, as their top constraint.
      const elementIds = model
        .listDependents(levelId)
        .filter(({ table, record }) => table === 'elements' && record.levelId === levelId)
        .map(({ record }) => record.id);
      copyToLevels(elementIds, [copyId])(transaction);
    }
    return copyId;
  };
}
