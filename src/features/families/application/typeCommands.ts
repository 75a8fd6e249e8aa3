import type { Draft } from 'immer';
import { listElementTypes } from '#features/model/domain';
import type { Command, ElementType, Id, Transaction } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';
import { createFamilyError } from '../domain';

export function duplicateType(typeId: Id): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const type = model.getRecord('elementTypes', typeId);
    const id = createId();
    const name = createUniqueName(type.name, listElementTypes(model, type.category));
    putRecord('elementTypes', { ...type, id, name });
    return id;
  };
}

/** New types are made by duplication, so the last type of a category stays. */
export function deleteType(typeId: Id): Command {
  return transaction => {
    const { model, deleteRecord } = transaction;
    const type = model.getRecord('elementTypes', typeId);
    const { category } = type;
    if (listElementTypes(model, category).length === 1) {
      throw createFamilyError('lastType', `type "${typeId}" is the last of category "${category}"`);
    }
    deleteRecord(typeId);
    if (type.kind === 'family') {
      deleteUnusedImportedFamily(type.familyId, transaction);
    }
  };
}

/** Without a type, nothing could reach the family or free its meshes. */
function deleteUnusedImportedFamily(familyId: Id, { model, deleteRecord }: Transaction): void {
  const { instances } = model.getRecord('families', familyId);
  if (instances && model.listDependents(familyId).length === 0) {
    deleteRecord(familyId);
  }
}

/** Does nothing if the type is deleted: a focused field commits its text when it is removed. */
export function updateType(typeId: Id, recipe: (draft: Draft<ElementType>) => void): Command {
  return ({ model, updateRecord }) => {
    const type = model.findRecord('elementTypes', typeId);
    if (type) {
      updateRecord('elementTypes', type, recipe);
    }
  };
}
