import { getLevelElevation, listReferencedIds } from '#features/model/domain';
import type {
  Id,
  MeshElement,
  NumberParameter,
  RecordDefinition,
  RecordOf,
  Transaction,
} from '#features/model/domain';
import {
  addScaled2,
  addZ,
  convertToRadians,
  createRotation,
  createTranslation,
  subtract2,
} from '#shared/domain/geometry';
import { PINNED_PARAMETER } from '../parameters';
import {
  getPlacementAxis,
  ROTATION_HANDLE_DISTANCE_MM,
  ROTATION_PARAMETER,
  transformPlacement,
} from '../placement/pointPlacement';

type ImportRecord = RecordOf<'imports'>;

const OFFSET_PARAMETERS = (['x', 'y'] as const).map((axis): NumberParameter<ImportRecord> => ({
  key: `offset.${axis}`,
  labelKey: `meshes:reference.offset.${axis}`,
  group: 'constraints',
  kind: 'length',
  getValue: ({ origin }) => origin[axis],
  setValue: (draft, value) => {
    draft.origin[axis] = value;
  },
}));

const HEIGHT_OFFSET_PARAMETER: NumberParameter<ImportRecord> = {
  key: 'offset.z',
  labelKey: 'meshes:reference.offset.z',
  group: 'constraints',
  kind: 'length',
  isAvailable: ({ kind }) => kind === 'ifc',
  getValue: ({ heightOffset = 0 }) => heightOffset,
  setValue: (draft, value) => {
    draft.heightOffset = value;
  },
};

/** The mesh elements of a reference are always pinned, and move or go only with this record. */
export const importDefinition: RecordDefinition<ImportRecord> = {
  labelKey: 'meshes:reference.name',
  parameters: [PINNED_PARAMETER, ...OFFSET_PARAMETERS, HEIGHT_OFFSET_PARAMETER, ROTATION_PARAMETER],
  getPinnedPoints: ({ origin, rotation, heightOffset = 0 }) => [
    addZ(origin, heightOffset),
    addScaled2(origin, getPlacementAxis({ point: origin, rotation }), ROTATION_HANDLE_DISTANCE_MM),
  ],
  isPinIgnored: ({ id }, { model }) => !model.findRecord('imports', id),
};

export function hasImportChanged(
  { importId }: MeshElement,
  { model, previous }: Transaction,
): boolean {
  return (
    importId !== undefined &&
    model.findRecord('imports', importId) !== previous.findRecord('imports', importId)
  );
}

/** A part of a reference follows its import record, and keeps its elevation if its level moves. */
export function followImport(element: MeshElement, transaction: Transaction): void {
  const { model, previous } = transaction;
  const { importId, levelId } = element;
  const before = importId && previous.findRecord('imports', importId);
  if (!before) {
    return;
  }
  const after = model.findRecord('imports', before.id);
  if (!after) {
    deleteImportedRecords(before.id, transaction);
    return;
  }
  const level = model.findRecord('levels', levelId);
  transaction.updateRecord('elements', element, draft => {
    draft.heightOffset -= level ? level.elevation - getLevelElevation(previous, levelId) : 0;
    draft.heightOffset += (after.heightOffset ?? 0) - (before.heightOffset ?? 0);
    if (after.rotation !== before.rotation) {
      const angle = convertToRadians(after.rotation - before.rotation);
      transformPlacement(draft, createRotation(before.origin, angle));
    }
    if (after.origin.x !== before.origin.x || after.origin.y !== before.origin.y) {
      transformPlacement(draft, createTranslation(subtract2(after.origin, before.origin)));
    }
  });
}

/** Keeps the materials that something else has come to use, such as a copy of a part. */
function deleteImportedRecords(importId: Id, { model, deleteRecord }: Transaction): void {
  const parts = model.listDependents(importId);
  const usedIds = new Set(parts.flatMap(({ table, record }) => listReferencedIds(table, record)));
  parts.forEach(({ record }) => deleteRecord(record.id));
  Array.from(usedIds)
    .filter(id => model.findRecord('materials', id))
    .filter(id => model.listDependents(id).length === 0)
    .forEach(id => deleteRecord(id));
}
