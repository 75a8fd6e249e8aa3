import { createFamilyType, type ImportedFamily } from '#features/elements/domain';
import { createMaterial, updateMaterial } from '#features/materials/application';
import { listElementTypes } from '#features/model/domain';
import type { Command, FamilyType, Id, Transaction } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';

/** Stores each family with one type, and returns those types in the same order. */
export function addImportedFamilies(families: readonly ImportedFamily[]): Command<FamilyType[]> {
  return transaction => families.map(family => addImportedFamily(family, transaction));
}

function addImportedFamily(
  { family, chunks, materials }: ImportedFamily,
  transaction: Transaction,
): FamilyType {
  const { model, createId, putRecord } = transaction;
  const name = createUniqueName(family.name, listElementTypes(model, 'component'));
  const materialIds = Object.fromEntries(
    materials.map(material => [material.id, findOrCreateMaterial(material, transaction)]),
  );
  const instances = family.instances?.map(instance => ({
    ...instance,
    materialId: materialIds[instance.materialId],
  }));
  const type = createFamilyType({ id: createId(), name, family, materialIdsBySlot: {} });
  chunks.forEach(chunk => putRecord('chunks', chunk));
  putRecord('families', { ...family, name, instances });
  putRecord('elementTypes', type);
  return type;
}

function findOrCreateMaterial(
  { colour, opacity }: ImportedFamily['materials'][number],
  transaction: Transaction,
): Id {
  const existingMaterial = transaction.model
    .listRecords('materials')
    .find(other => other.colour === colour && other.opacity === opacity && !other.textureId);
  if (existingMaterial) {
    return existingMaterial.id;
  }
  const id = createMaterial(`IFC ${colour}`)(transaction);
  updateMaterial(id, { colour, opacity })(transaction);
  return id;
}
