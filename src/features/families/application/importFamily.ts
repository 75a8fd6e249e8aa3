import { getFamilyType, listElementTypes } from '#features/model/domain';
import type {
  Command,
  ComponentFamily,
  FamilyType,
  Id,
  RecordReader,
  Transaction,
} from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';
import { getFamilyKey, listFamilyTypes } from '../domain';

/**
 * Copies `family` from `source` with its types, which keep their ids, and the materials that are
 * missing. Does nothing if the project has a type of that family.
 */
export function importFamily(source: RecordReader, family: ComponentFamily): Command {
  return transaction => {
    const { model, putRecord } = transaction;
    const existingFamily = model
      .listRecords('families')
      .find(other => getFamilyKey(other) === getFamilyKey(family));
    if (!existingFamily) {
      putRecord('families', family);
    } else if (listFamilyTypes(model, existingFamily).length > 0) {
      return;
    }
    const familyId = (existingFamily ?? family).id;
    listFamilyTypes(source, family).forEach(type =>
      putType(source, { ...type, familyId }, transaction),
    );
  };
}

/** Like `importFamily`, but also replaces the project's copy of the type. */
export function importEditedType(source: RecordReader, typeId: Id): Command {
  return transaction => {
    const type = getFamilyType(source, typeId);
    importFamily(source, source.getRecord('families', type.familyId))(transaction);
    const { familyId } = getFamilyType(transaction.model, typeId);
    putType(source, { ...type, familyId }, transaction);
  };
}

function putType(source: RecordReader, type: FamilyType, transaction: Transaction): void {
  const otherTypes = listElementTypes(transaction.model, type.category).filter(
    ({ id }) => id !== type.id,
  );
  transaction.putRecord('elementTypes', {
    ...type,
    name: createUniqueName(type.name, otherTypes),
    materials: type.materials.map(({ slot, materialId }) => ({
      slot,
      materialId: importMaterial(source, materialId, transaction),
    })),
  });
}

/** The colours identify a material that was renamed, or that has its name in another language. */
function importMaterial(
  source: RecordReader,
  materialId: Id,
  { model, putRecord }: Transaction,
): Id {
  const material = source.getRecord('materials', materialId);
  const materials = model.listRecords('materials');
  const existingMaterial =
    materials.find(({ name }) => name === material.name) ??
    materials.find(
      ({ colour, cutColour }) => colour === material.colour && cutColour === material.cutColour,
    );
  if (existingMaterial) {
    return existingMaterial.id;
  }
  if (material.textureId && !model.findRecord('textures', material.textureId)) {
    putRecord('textures', source.getRecord('textures', material.textureId));
  }
  putRecord('materials', material);
  return material.id;
}
