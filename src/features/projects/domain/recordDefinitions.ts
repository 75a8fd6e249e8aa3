import { ELEMENT_DEFINITIONS } from '#features/elements/domain';
import type { DefinitionTable } from '#features/model/domain';

export const RECORD_DEFINITIONS: DefinitionTable = {
  elements: ELEMENT_DEFINITIONS,
};
