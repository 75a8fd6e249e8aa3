import type { Beam, Command, Id } from '#features/model/domain';
import { createBeamDraft } from '../../domain';

export function createBeam(input: Pick<Beam, 'levelId' | 'baseLine'> & Partial<Beam>): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const id = createId();
    putRecord('elements', { ...createBeamDraft(model, input.levelId), ...input, id });
    return id;
  };
}
