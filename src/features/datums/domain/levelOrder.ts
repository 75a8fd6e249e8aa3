import type { Command, Id, Level, RecordReader } from '#features/model/domain';
import { clamp } from '#shared/domain/geometry';

/** Returns the levels in the user's order, which starts as the order of their elevations. */
export function listLevelsByOrder(records: RecordReader): Level[] {
  return records
    .listRecords('levels')
    .sort((a, b) => a.order - b.order || a.elevation - b.elevation);
}

/** Moves a level to `index` of `listLevelsByOrder`. No elevation changes. */
export function reorderLevel({ levelId, index }: { levelId: Id; index: number }): Command {
  return ({ model, putRecord }) => {
    const levels = listLevelsByOrder(model).filter(({ id }) => id !== levelId);
    levels.splice(clamp(index, 0, levels.length), 0, model.getRecord('levels', levelId));
    levels.forEach((level, order) => putRecord('levels', { ...level, order }));
  };
}
