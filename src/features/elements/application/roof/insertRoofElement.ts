import type { Command, Id, RoofHostedElement } from '#features/model/domain';
import { createDormerDraft, createRoofWindowDraft, getNextNumber } from '../../domain';

/** Places a dormer or a roof window. It gets the level of its host. */
export function insertRoofElement(
  input: Pick<RoofHostedElement, 'category' | 'hostId' | 'point'> & Partial<RoofHostedElement>,
): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const { levelId } = model.getRecord('elements', input.hostId);
    const element =
      input.category === 'dormer'
        ? { ...createDormerDraft(model, levelId, input.shape), ...input }
        : { ...createRoofWindowDraft(model, levelId), ...input };
    const id = createId();
    const params = { ...element.params, mark: getNextNumber(model, 'window') };
    putRecord('elements', { ...element, id, levelId, params });
    return id;
  };
}
