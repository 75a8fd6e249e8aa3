import type { Command, Id, Ramp, Stair, Walkway, WalkwaySide } from '#features/model/domain';
import { createRampDraft, createStairDraft } from '../../domain';
import { createHostedRailing } from './createRailing';

type WalkwayInput<Target extends Walkway> = Pick<Target, 'levelId' | 'path'> &
  Partial<Target> & { readonly railingSides?: readonly WalkwaySide[] };

export function createStair({ railingSides, ...fields }: WalkwayInput<Stair>): Command<Id> {
  return transaction =>
    createWalkway(
      { ...createStairDraft(transaction.model, fields.levelId), ...fields },
      railingSides,
    )(transaction);
}

export function createRamp({ railingSides, ...fields }: WalkwayInput<Ramp>): Command<Id> {
  return transaction =>
    createWalkway(
      { ...createRampDraft(transaction.model, fields.levelId), ...fields },
      railingSides,
    )(transaction);
}

/** Inserts `walkway` with a new id, and a railing of the default type on each of `railingSides`. */
export function createWalkway(
  walkway: Walkway,
  railingSides: readonly WalkwaySide[] = [],
): Command<Id> {
  return transaction => {
    const id = transaction.createId();
    transaction.putRecord('elements', { ...walkway, id });
    railingSides.forEach(side => createHostedRailing({ hostId: id, side })(transaction));
    return id;
  };
}
