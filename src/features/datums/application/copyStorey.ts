import { copyToLevels, listHostedIds } from '#features/editor/application';
import { createBulkCommand, runCommandInSteps } from '#features/model/domain';
import type { Command, Id, Transaction } from '#features/model/domain';
import { scaleProgress } from '#shared/domain/job';
import {
  findStoreyBelow,
  hasStoreyAbove,
  isEntrancePanel,
  isGroundElement,
  listLevelElements,
  listStoreyStairIds,
} from '../domain';

/** Copies what a level has, except for what belongs on the ground and stairs that would lead nowhere. */
export function copyStorey(levelId: Id, targetLevelId: Id): Command {
  return createBulkCommand(function* (transaction) {
    const { model } = transaction;
    const elements = listLevelElements(model, levelId);
    const omittedIds = elements
      .filter(element => isGroundElement(model, element))
      .map(({ id }) => id)
      .concat(hasStoreyAbove(model, targetLevelId) ? [] : listStoreyStairIds(model, levelId));
    const excludedIds = new Set(omittedIds.concat(listHostedIds(transaction, omittedIds)));
    const elementIds = elements.map(({ id }) => id);
    const copying = runCommandInSteps(
      copyToLevels(elementIds, [targetLevelId], excludedIds),
      transaction,
    );
    const copyIds = yield* scaleProgress(copying, 0, 0.9);
    copyIds.forEach(id => removeEntrancePanels(transaction, id, levelId));
    const connection = runCommandInSteps(connectStorey(levelId, targetLevelId), transaction);
    yield* scaleProgress(connection, 0.9, 1);
  });
}

function removeEntrancePanels(
  { model, putRecord }: Transaction,
  copyId: Id,
  sourceLevelId: Id,
): void {
  const wall = model.findRecord('elements', copyId);
  if (wall?.category === 'curtainWall') {
    const panelOverrides = wall.panelOverrides.filter(
      panel => !isEntrancePanel(model, { ...wall, levelId: sourceLevelId }, panel),
    );
    putRecord('elements', { ...wall, panelOverrides });
  }
}

/**
 * Unless a stair leads to `targetLevelId`, the storey below it gets the stairs that leave `levelId`,
 * or else those that arrive there.
 */
function connectStorey(levelId: Id, targetLevelId: Id): Command {
  return createBulkCommand(function* (transaction) {
    const { model } = transaction;
    const listArrivingIds = (upperLevelId: Id): Id[] => {
      const storey = findStoreyBelow(model, upperLevelId);
      return storey ? listStoreyStairIds(model, storey.id) : [];
    };
    const leavingIds = listStoreyStairIds(model, levelId);
    const stairIds = leavingIds.length > 0 ? leavingIds : listArrivingIds(levelId);
    const lowerStorey = findStoreyBelow(model, targetLevelId);
    if (lowerStorey && listArrivingIds(targetLevelId).length === 0) {
      yield* runCommandInSteps(copyToLevels(stairIds, [lowerStorey.id]), transaction);
    }
  });
}
