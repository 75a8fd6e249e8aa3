import { findAnnotationError } from '#features/annotations/domain';
import { getElementGeometry } from '#features/elements/domain';
import { findDefinition, findViolation } from '#features/model/domain';
import type { DefinitionTable, Id, ModelReader, RecordEntry } from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';
import { RuleError } from '#shared/domain/errors';

/**
 * Geometry is checked for a single element only: a large selection would have to build all of it.
 * With `text`, annotations are checked by drawing them.
 */
export function listWarnings(
  { model, definitions }: { model: ModelReader; definitions: DefinitionTable },
  entries: readonly RecordEntry[],
  text?: TextContext,
): RuleError[] {
  return entries.flatMap(
    entry =>
      findViolation(model, definitions, entry.record.id) ??
      (entries.length === 1 ? findGeometryError(model, entry.record.id) : undefined) ??
      (text && entry.table === 'annotations'
        ? findAnnotationError(entry.record, model, text)
        : undefined) ??
      findDefinition(definitions, entry)?.listWarnings?.(entry.record, model) ??
      [],
  );
}

function findGeometryError(model: ModelReader, id: Id): RuleError | undefined {
  try {
    if (model.findRecord('elements', id)) {
      getElementGeometry(model, id);
    }
    return undefined;
  } catch (error) {
    if (error instanceof RuleError) {
      return error;
    }
    throw error;
  }
}
