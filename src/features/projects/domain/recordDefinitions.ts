import { gridDefinition, levelDefinition, referencePlaneDefinition } from '#features/datums/domain';
import { ELEMENT_DEFINITIONS } from '#features/elements/domain';
import { elementTypeDefinition } from '#features/families/domain';
import type { DefinitionTable } from '#features/model/domain';
import { viewDefinition } from '#features/views/domain';
import { projectDefinition } from './projectDefinition';

export const RECORD_DEFINITIONS: DefinitionTable = {
  elements: ELEMENT_DEFINITIONS,
  elementTypes: elementTypeDefinition,
  grids: gridDefinition,
  levels: levelDefinition,
  project: projectDefinition,
  referencePlanes: referencePlaneDefinition,
  views: viewDefinition,
};
