import { createModelError } from '../modelErrors';
import {
  isUnderlay,
  type AnnotationKind,
  type AnnotationOf,
  type Category,
  type Element,
  type ElementOf,
  type ModelRecord,
  type RecordEntry,
  type RecordOf,
  type TableName,
  type Underlay,
} from '../schema';
import type { RecordDefinition, SpatialDefinition } from './RecordDefinition';

/** The definition of each element category and annotation kind, and of other tables with behaviour. */
export type DefinitionTable = {
  readonly elements: { readonly [C in Category]?: SpatialDefinition<ElementOf<C>> };
  readonly annotations?: {
    readonly [Kind in AnnotationKind]: RecordDefinition<AnnotationOf<Kind>>;
  };
  /** Replaces `imports` for the records of that table that are underlays. */
  readonly underlays?: RecordDefinition<Underlay>;
} & {
  readonly [Table in Exclude<TableName, 'elements' | 'annotations'>]?: RecordDefinition<
    RecordOf<Table>
  >;
};

export function getSpatialDefinition(
  definitions: DefinitionTable,
  category: Category,
): SpatialDefinition<Element> {
  const definition = definitions.elements[category];
  if (!definition) {
    throw createModelError('newerVersion', `category "${category}" has no definition`);
  }
  return definition as SpatialDefinition<Element>;
}

export function findDefinition(
  definitions: DefinitionTable,
  entry: RecordEntry,
): RecordDefinition<ModelRecord> | undefined {
  if (entry.table === 'annotations') {
    return definitions.annotations?.[entry.record.kind] as RecordDefinition<ModelRecord>;
  }
  if (entry.table === 'imports' && isUnderlay(entry.record)) {
    return definitions.underlays as RecordDefinition<ModelRecord> | undefined;
  }
  const definition =
    entry.table === 'elements'
      ? getSpatialDefinition(definitions, entry.record.category)
      : definitions[entry.table];
  return definition as RecordDefinition<ModelRecord> | undefined;
}
