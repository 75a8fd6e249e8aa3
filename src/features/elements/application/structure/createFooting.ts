import type { Command, Footing, Id } from '#features/model/domain';
import { createFootingDraft, fitFootingToHost } from '../../domain';

/** A column gets a pad and a wall a strip, whichever type `input` names. */
export function createFooting(input: Pick<Footing, 'hostId'> & Partial<Footing>): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const host = model.getRecord('elements', input.hostId);
    const draft = { ...createFootingDraft(model, host.levelId), ...input, id: createId() };
    putRecord('elements', fitFootingToHost(model, draft));
    return draft.id;
  };
}
