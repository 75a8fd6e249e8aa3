import type { Command, Id } from '#features/model/domain';
import { createElementBase, type LineElement } from '../../domain';

type LineElementInput = Pick<LineElement, 'category' | 'levelId' | 'baseLine' | 'bulge'>;

export function createLineElement(input: LineElementInput): Command<Id> {
  return transaction => {
    const id = transaction.createId();
    const base = createElementBase(transaction.model, id, input.levelId);
    transaction.putRecord('elements', { ...input, ...base });
    return id;
  };
}
