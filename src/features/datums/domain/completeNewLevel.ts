import type { Level, Transaction } from '#features/model/domain';
import { createLevelPlan } from '#features/views/domain';
import { reorderLevel } from './levelOrder';

/** Sorts an inserted level into the list by its elevation, and creates its plan and ceiling plan. */
export function completeNewLevel(
  { id: levelId, elevation }: Level,
  transaction: Transaction,
): void {
  const lowerLevels = transaction.model
    .listRecords('levels')
    .filter(level => level.id !== levelId && level.elevation <= elevation);
  reorderLevel({ levelId, index: lowerLevels.length })(transaction);
  createLevelPlan({ levelId, kind: 'plan' })(transaction);
  createLevelPlan({ levelId, kind: 'ceilingPlan' })(transaction);
}
