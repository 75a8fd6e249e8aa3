import isEqual from 'fast-deep-equal';
import { getFamilyType, listElementTypes, type Command, type Id } from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';
import { createUniqueName } from '#shared/domain/naming';
import { readFillingType } from '../../domain';

/** Returns the door or window type that differs from `chosenTypeId` only in having `width`. */
export function provideFillingType(
  chosenTypeId: Id,
  width: number,
  text: Pick<TextContext, 'formatLength'>,
): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const chosenType = getFamilyType(model, chosenTypeId);
    const resizedType = { ...chosenType, params: { ...chosenType.params, width } };
    const types = listElementTypes(model, chosenType.category);
    const type = types.find(other =>
      isEqual(other, { ...resizedType, id: other.id, name: other.name }),
    );
    if (type) {
      return type.id;
    }
    const id = createId();
    const family = model.getRecord('families', chosenType.familyId);
    const { height } = readFillingType(model, chosenTypeId);
    const name = `${family.name} ${text.formatLength(width)} × ${text.formatLength(height)}`;
    putRecord('elementTypes', { ...resizedType, id, name: createUniqueName(name, types) });
    return id;
  };
}
