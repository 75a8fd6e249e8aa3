import { createModelError } from '../modelErrors';
import type {
  Category,
  Element,
  ElementOf,
  ModelRecord,
  RecordEntry,
  RecordOf,
  TableName,
} from '../schema';
import type { RecordDefinition, SpatialDefinition } from './RecordDefinition';

/** The definition of each element category, and of each other table that has behaviour. */
export type DefinitionTable = {
  readonly elements: { readonly [C in Category]?: SpatialDefinition<ElementOf<C>> };
} & {
  readonly [Table in Exclude<TableName, 'elements'>]?: RecordDefinition<RecordOf<Table>>;
};

export function getSpatialDefinition(
  definitions: DefinitionTable,
  category: Category,
): SpatialDefinition<Element> {
  const definition = definitions.elements[category];
  if (!definition) {
    throw createModelError('newerVersion', `category "${category}" has no definition`);
  }
  return definition;
}

export function findDefinition(
  definitions: DefinitionTable,
  entry: RecordEntry,
): RecordDefinition<ModelRecord> | undefined {
  return entry.table === 'elements'
    ? getSpatialDefinition(definitions, entry.record.category)
    : definitions[entry.table];
}
