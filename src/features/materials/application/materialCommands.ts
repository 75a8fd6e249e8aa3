import type { Command, Id, Material } from '#features/model/domain';
import { validateUniqueName } from '#features/views/domain';
import { createUniqueName } from '#shared/domain/naming';
import { deleteUnusedTexture } from './textureCommands';

export type MaterialFields = Partial<Omit<Material, 'id' | 'name' | 'textureId'>>;

const DEFAULT_FIELDS: Omit<Material, 'id' | 'name'> = {
  class: '',
  description: '',
  cutPattern: 'none',
  surfacePattern: 'none',
  colour: '#BFC3C9',
  cutColour: '#E5E7EB',
  opacity: 1,
  textureId: null,
  textureScale: 1,
  textureRotation: 0,
  tint: '#FFFFFF',
  roughness: 0.8,
};

/** A `name` that is taken gets a number. */
export function createMaterial(name: string, fields = DEFAULT_FIELDS): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const id = createId();
    putRecord('materials', {
      ...fields,
      id,
      name: createUniqueName(name, model.listRecords('materials')),
    });
    return id;
  };
}

export function duplicateMaterial(materialId: Id): Command<Id> {
  return transaction => {
    const material = transaction.model.getRecord('materials', materialId);
    return createMaterial(material.name, material)(transaction);
  };
}

/** Does nothing if the material is deleted: a focused field commits its text when it is removed. */
export function updateMaterial(materialId: Id, fields: MaterialFields): Command {
  return ({ model, putRecord }) => {
    const material = model.findRecord('materials', materialId);
    if (material) {
      putRecord('materials', { ...material, ...fields });
    }
  };
}

export function renameMaterial(materialId: Id, name: string): Command {
  return ({ model, putRecord }) => {
    const material = model.findRecord('materials', materialId);
    if (material) {
      const renamedMaterial = { ...material, name: name.trim() };
      validateUniqueName(renamedMaterial, model.listRecords('materials'));
      putRecord('materials', renamedMaterial);
    }
  };
}

/** The transaction refuses while any record refers to the material. */
export function deleteMaterial(materialId: Id): Command {
  return transaction => {
    const { textureId } = transaction.model.getRecord('materials', materialId);
    transaction.deleteRecord(materialId);
    deleteUnusedTexture(transaction, textureId);
  };
}
