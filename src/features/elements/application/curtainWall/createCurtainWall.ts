import type { Command, CurtainWall, Id } from '#features/model/domain';
import { createCurtainWallDraft } from '../../domain';

export function createCurtainWall(
  input: Pick<CurtainWall, 'levelId' | 'baseLine'> & Partial<CurtainWall>,
): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const id = createId();
    putRecord('elements', { ...createCurtainWallDraft(model, input.levelId), ...input, id });
    return id;
  };
}
