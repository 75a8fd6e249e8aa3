import { getElement, type Command, type Id } from '#features/model/domain';
import { createWallError, isWallCovered, validateWall } from '../../domain';
import { createWall, type WallInput } from './createWall';

/**
 * Leaves out each wall that lies inside others, such as the side that a rectangle shares with the
 * next room. Returns the ids of the others, or refuses if there are none.
 */
export function createVisibleWalls(inputs: readonly WallInput[]): Command<Id[]> {
  return transaction => {
    const { model } = transaction;
    const ids: Id[] = [];
    for (const input of inputs) {
      const id = createWall(input)(transaction);
      validateWall(getElement(model, 'wall', id), model);
      if (isWallCovered(model, id)) {
        transaction.deleteRecord(id);
      } else {
        ids.push(id);
      }
    }
    if (inputs.length > 0 && ids.length === 0) {
      throw createWallError(
        'wallAlreadyPlaced',
        `all ${inputs.length} walls lie inside other walls`,
      );
    }
    return ids;
  };
}
