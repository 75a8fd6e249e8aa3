import type { RecordReader } from '../document';
import { createModelError } from '../modelErrors';
import type { Id, TableName } from '../schema';

/** A field that is not listed can refer to any table. */
const TABLES_BY_FIELD_NAME: Partial<Record<string, TableName>> = {
  attachedTopIds: 'elements',
  baseLevelId: 'levels',
  borderMullionTypeId: 'elementTypes',
  chunkId: 'chunks',
  chunkIds: 'chunks',
  designOptionId: 'designOptions',
  designOptionIds: 'designOptions',
  editedOptionId: 'designOptions',
  familyId: 'families',
  filterIds: 'filters',
  hostId: 'elements',
  hostWallId: 'elements',
  importId: 'imports',
  levelId: 'levels',
  materialId: 'materials',
  mullionTypeId: 'elementTypes',
  panelTypeId: 'elementTypes',
  phaseCreatedId: 'phases',
  phaseDemolishedId: 'phases',
  phaseId: 'phases',
  styleId: 'annotationStyles',
  templateId: 'viewTemplates',
  textureId: 'textures',
  titleBlockId: 'titleBlocks',
  topLevelId: 'levels',
  typeId: 'elementTypes',
  underlayLevelId: 'levels',
  wallTypeId: 'elementTypes',
  windowTypeId: 'elementTypes',
  workPlaneId: 'referencePlanes',
};

export function validateReference(records: RecordReader, fieldName: string, id: Id): void {
  const table = TABLES_BY_FIELD_NAME[fieldName];
  const target = table ? records.findRecord(table, id) : records.locateRecord(id);
  if (!target) {
    throw createModelError(
      'danglingReference',
      `${fieldName} "${id}" is not a record of ${table ?? 'any table'}`,
    );
  }
}
