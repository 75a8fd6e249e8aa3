import { getElement, type Command } from '#features/model/domain';
import { createWallError, isWallCovered, validateWall } from '../../domain';
import { createWall, type WallInput } from './createWall';

/**
 * Leaves out each wall that lies inside others, such as the side that a rectangle shares with the
 * next room. Refuses if no wall remains.
 */
export function createVisibleWalls(inputs: readonly WallInput[]): Command {
  return transaction => {
    const { model } = transaction;
    let coveredCount = 0;
    for (const input of inputs) {
      const id = createWall(input)(transaction);
      validateWall(getElement(model, 'wall', id), model);
      if (isWallCovered(model, id)) {
        transaction.deleteRecord(id);
        coveredCount++;
      }
    }
    if (coveredCount > 0 && coveredCount === inputs.length) {
      throw createWallError(
        'wallAlreadyPlaced',
        `all ${coveredCount} walls lie inside other walls`,
      );
    }
  };
}
