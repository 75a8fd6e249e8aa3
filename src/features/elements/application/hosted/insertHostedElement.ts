import { getElement } from '#features/model/domain';
import type { Command, Door, HostedElement, Id } from '#features/model/domain';
import { createHostedDraft, getNextNumber } from '../../domain';

type HostedElementInput = Pick<HostedElement, 'category' | 'hostWallId' | 'offsetAlong'> &
  Partial<
    Omit<HostedElement, 'category'> & Pick<Door, 'isHandFlipped' | 'isFacingFlipped' | 'mark'>
  >;

/**
 * The element takes the level of its host and, by default, the size of its type. A door or window
 * gets the next free mark and opens to the host's interior unless `input` states otherwise.
 */
export function insertHostedElement({
  category,
  typeId,
  ...fields
}: HostedElementInput): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const { levelId, flip, designOptionId } = getElement(model, 'wall', fields.hostWallId);
    const id = transaction.createId();
    const element = {
      ...createHostedDraft(model, category, levelId, typeId),
      ...fields,
      id,
      levelId,
    };
    element.designOptionId = designOptionId ?? element.designOptionId;
    if (element.category !== 'opening') {
      element.isFacingFlipped = fields.isFacingFlipped ?? !flip;
      element.mark = fields.mark || getNextNumber(model, element.category);
    }
    transaction.putRecord('elements', element);
    return id;
  };
}
