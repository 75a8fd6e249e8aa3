import type { Command, Id, Rebar } from '#features/model/domain';
import { createRebarDraft } from '../../domain';

/** A `count` without a `distribution` distributes the bars by count. */
export function createRebar(input: Pick<Rebar, 'hostId'> & Partial<Rebar>): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const { levelId } = model.getRecord('elements', input.hostId);
    const id = createId();
    const distribution = input.count === undefined ? 'spacing' : 'count';
    putRecord('elements', {
      ...createRebarDraft(model, levelId),
      distribution,
      ...input,
      id,
      levelId,
    });
    return id;
  };
}
