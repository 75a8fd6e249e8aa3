import { ANNOTATION_DEFINITIONS, annotationStyleDefinition } from '#features/annotations/domain';
import { gridDefinition, levelDefinition, referencePlaneDefinition } from '#features/datums/domain';
import { ELEMENT_DEFINITIONS, importDefinition } from '#features/elements/domain';
import { elementTypeDefinition } from '#features/families/domain';
import type { DefinitionTable } from '#features/model/domain';
import { scheduleDefinition } from '#features/schedules/domain';
import { underlayDefinition } from '#features/underlays/domain';
import {
  designOptionDefinition,
  filterDefinition,
  phaseDefinition,
  viewDefinition,
  viewTemplateDefinition,
} from '#features/views/domain';
import { sheetDefinition } from '#features/sheets/domain';
import { projectDefinition } from './projectDefinition';

export const RECORD_DEFINITIONS: DefinitionTable = {
  annotations: ANNOTATION_DEFINITIONS,
  annotationStyles: annotationStyleDefinition,
  designOptions: designOptionDefinition,
  elements: ELEMENT_DEFINITIONS,
  elementTypes: elementTypeDefinition,
  filters: filterDefinition,
  grids: gridDefinition,
  imports: importDefinition,
  levels: levelDefinition,
  phases: phaseDefinition,
  project: projectDefinition,
  referencePlanes: referencePlaneDefinition,
  schedules: scheduleDefinition,
  sheets: sheetDefinition,
  underlays: underlayDefinition,
  views: viewDefinition,
  viewTemplates: viewTemplateDefinition,
};
