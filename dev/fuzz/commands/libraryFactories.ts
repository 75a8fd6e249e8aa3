import { setElementType } from '#features/editor/application';
import { BUNDLED_TEXTURES, createBundledTextureRecord } from '#features/elements/domain';
import * as types from '#features/families/application';
import * as materials from '#features/materials/application';
import { listElementTypes, RecordReader } from '#features/model/domain';
import type { Command, Transaction } from '#features/model/domain';
import { createLibraryDocument } from '#features/projects/domain';
import { translate } from '../../samples/createMetricEditor';
import type { CommandFactory, OptionalCommand } from './CommandFactory';

const IMAGE = { base64Chunks: ['/9j/'], aspectRatio: 1.5, averageColour: '#808080' } as const;

export function createLibrary({ model, createId }: Transaction): RecordReader {
  return new RecordReader(createLibraryDocument(model.getProject(), { createId, translate }));
}

const editType: CommandFactory = ({ table, record }, sampler) => {
  const { editor, random } = sampler;
  if (table !== 'elements' || record.typeId === null) {
    return undefined;
  }
  const { typeId } = record;
  const type = editor.model.getRecord('elementTypes', typeId);
  const otherTypeId = random.pickItem(listElementTypes(editor.model, type.category)).id;
  const commands: Command<unknown>[] = [
    setElementType([record.id], otherTypeId),
    random.getBoolean() ? types.duplicateType(typeId) : types.deleteType(otherTypeId),
  ];
  if ('layers' in type) {
    const index = random.getInteger(0, type.layers.length - 1);
    commands.push(
      types.addLayer({ typeId, materialId: sampler.pickId('materials') }),
      types.updateLayer({ typeId, index, thickness: sampler.pickNumber() }),
      types.removeLayer({ typeId, index }),
      types.moveLayer({ typeId, index, targetIndex: 0 }),
    );
  } else {
    Object.keys(type.params)
      .filter(name => typeof type.params[name] === 'number')
      .forEach(name =>
        commands.push(types.setTypeParameter({ typeId, name, value: sampler.pickNumber() })),
      );
    const materialId = sampler.pickId('materials');
    type.materials.forEach(({ slot }) =>
      commands.push(types.setTypeMaterial({ typeId, slot, materialId })),
    );
  }
  return random.pickItem(commands);
};

const importFamily: CommandFactory =
  (_entry, { random }) =>
  transaction => {
    const library = createLibrary(transaction);
    const family = random.pickItem(library.listRecords('families'));
    return types.importFamily(library, family)(transaction);
  };

const editMaterial: CommandFactory = (_entry, sampler) => {
  const { random } = sampler;
  const id = sampler.pickId('materials');
  const texture = createBundledTextureRecord(random.pickItem(BUNDLED_TEXTURES).name);
  return random.pickItem<OptionalCommand>([
    materials.createMaterial(sampler.pickText()),
    materials.duplicateMaterial(id),
    materials.renameMaterial(id, sampler.pickText()),
    materials.deleteMaterial(id),
    materials.updateMaterial(id, { opacity: random.pickItem([0, 0.5, 1, 2]) }),
    materials.setMaterialTexture(id, random.getBoolean() ? texture : null),
    materials.setMaterialImage(id, IMAGE),
    materials.setTextureWidth(id, sampler.pickNumber()),
  ]);
};

export const LIBRARY_FACTORIES: Record<string, CommandFactory> = {
  editType,
  importFamily,
  editMaterial,
};
