import { ChunkWriter, createFamilyType, createImportedFamily } from '#features/elements/domain';
import type { ImportedComponent, StoredMesh } from '#features/elements/domain';
import { createMaterial, updateMaterial } from '#features/materials/application';
import { listElementTypes } from '#features/model/domain';
import type { Command, Id, RecordOf, Transaction } from '#features/model/domain';
import type { Job } from '#shared/domain/job';
import { createUniqueName } from '#shared/domain/naming';

type PreparedPart = Omit<ImportedComponent['parts'][number], 'triangles'> & {
  readonly mesh: StoredMesh;
};

/** A component whose meshes are converted, so that a preview and the project can both add it. */
export interface PreparedComponent extends Omit<ImportedComponent, 'parts'> {
  readonly parts: readonly PreparedPart[];
  readonly chunks: readonly RecordOf<'chunks'>[];
}

/** Omits the components that have no surface. */
export function* prepareComponents(
  components: readonly ImportedComponent[],
  createId: () => Id,
): Job<PreparedComponent[]> {
  const preparedComponents: PreparedComponent[] = [];
  for (const component of components) {
    const writer = new ChunkWriter(createId);
    const parts: PreparedPart[] = [];
    for (const { triangles, ...fields } of component.parts) {
      const mesh = writer.addMesh(triangles);
      if (mesh) {
        parts.push({ ...fields, mesh });
      }
      yield;
    }
    if (parts.length > 0) {
      preparedComponents.push({ ...component, parts, chunks: writer.listChunks() });
    }
  }
  return preparedComponents;
}

/** Stores `component` as a family with one type, and returns the id of that type. */
export function addImportedComponent(component: PreparedComponent): Command<Id> {
  return transaction => {
    const { model, createId, putRecord } = transaction;
    const name = createUniqueName(
      component.name.trim() || component.className,
      listElementTypes(model, 'component'),
    );
    const meshes = component.parts.map(part => ({
      ...part,
      materialId: findOrCreateMaterial(part, transaction),
    }));
    const family = createImportedFamily({
      id: createId(),
      name,
      ifcClassName: component.className,
      meshes,
    });
    const type = createFamilyType({ id: createId(), name, family, materialIdsBySlot: {} });
    component.chunks.forEach(chunk => putRecord('chunks', chunk));
    putRecord('families', family);
    putRecord('elementTypes', type);
    return type.id;
  };
}

function findOrCreateMaterial({ colour, opacity }: PreparedPart, transaction: Transaction): Id {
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
