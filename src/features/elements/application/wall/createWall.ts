import type { Command, Id, Wall } from '#features/model/domain';
import { createWallDraft } from '../../domain';

export type WallInput = Pick<Wall, 'levelId' | 'baseLine'> & Partial<Wall>;

/** A `height` without a `topConstraint` gives a wall whose top is unconnected. */
export function createWall(input: WallInput): Command<Id> {
  return transaction => {
    const draft = transaction.model.derive(createWallDraft, input.levelId);
    const id = transaction.createId();
    transaction.putRecord('elements', {
      ...draft,
      designOptionId: transaction.model.scope.editedOptionId ?? null,
      topConstraint: input.height === undefined ? draft.topConstraint : { kind: 'height' },
      ...input,
      id,
    });
    return id;
  };
}
