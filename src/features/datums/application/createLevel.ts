import { findLevelAbove, listLevels } from '#features/model/domain';
import type { Command, Id, Level, RecordReader } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import { completeNewLevel, createLevelName } from '../domain';

const DEFAULT_STOREY_HEIGHT_MM = 3000;

export interface LevelInput {
  /** The default is one storey above the highest level. */
  readonly elevation?: number;
  readonly translate: Translate;
}

/** Creates a level with its plan and ceiling plan. */
export function createLevel({ elevation, translate }: LevelInput): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const levels = listLevels(model);
    const newElevation = elevation ?? calculateStackedElevation(model, levels[levels.length - 1]);
    const level = {
      id: transaction.createId(),
      name: createLevelName(levels, newElevation, translate),
      elevation: newElevation,
      order: levels.length,
      pinned: false,
    };
    transaction.putRecord('levels', level);
    completeNewLevel(level, transaction);
    return level.id;
  };
}

/** Returns the elevation that is the storey height of `level` above the highest level. */
export function calculateStackedElevation(records: RecordReader, level: Level): number {
  const levels = listLevels(records);
  const adjacentLevel =
    findLevelAbove(records, level.id) ??
    levels.filter(({ elevation }) => elevation < level.elevation).pop();
  const storeyHeight = adjacentLevel
    ? Math.abs(adjacentLevel.elevation - level.elevation)
    : DEFAULT_STOREY_HEIGHT_MM;
  return levels[levels.length - 1].elevation + storeyHeight;
}
