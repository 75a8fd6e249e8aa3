import type { z } from 'zod';
import { annotationSchema, annotationStyleSchema } from './annotations';
import { gridSchema, levelSchema, referencePlaneSchema } from './datums';
import { scheduleSchema } from './documentation';
import { elementSchema } from './elements';
import { componentFamilySchema, elementTypeSchema } from './elementTypes';
import { chunkSchema, importSchema, scanResultSchema } from './imports';
import { materialSchema, textureSchema } from './materials';
import { designOptionSchema, phaseSchema, projectSchema } from './project';
import { sheetSchema, titleBlockSchema } from './sheets';
import { filterSchema, viewSchema, viewTemplateSchema } from './views';

export const TABLE_SCHEMAS = {
  /** Has exactly one record. */
  project: projectSchema,
  phases: phaseSchema,
  designOptions: designOptionSchema,
  levels: levelSchema,
  grids: gridSchema,
  referencePlanes: referencePlaneSchema,
  textures: textureSchema,
  materials: materialSchema,
  families: componentFamilySchema,
  elementTypes: elementTypeSchema,
  elements: elementSchema,
  filters: filterSchema,
  viewTemplates: viewTemplateSchema,
  views: viewSchema,
  annotationStyles: annotationStyleSchema,
  annotations: annotationSchema,
  schedules: scheduleSchema,
  titleBlocks: titleBlockSchema,
  sheets: sheetSchema,
  imports: importSchema,
  scanResults: scanResultSchema,
  chunks: chunkSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

type RecordsByTable = { [Table in TableName]: z.infer<(typeof TABLE_SCHEMAS)[Table]> };

export type RecordOf<Table extends TableName> = RecordsByTable[Table];

export type ModelRecord = RecordOf<TableName>;

/** A record together with the name of its table. */
export type RecordEntry = {
  [Table in TableName]: { readonly table: Table; readonly record: RecordOf<Table> };
}[TableName];
