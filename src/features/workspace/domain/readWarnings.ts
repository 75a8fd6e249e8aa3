import { findAnnotationError } from '#features/annotations/domain';
import { getElementGeometry } from '#features/elements/domain';
import { findDefinition, findViolation } from '#features/model/domain';
import type { DefinitionTable, Id, ModelReader, RecordEntry } from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';
import { RuleError } from '#shared/domain/errors';
import { mapInBatches, type Job } from '#shared/domain/job';

const ENTRIES_PER_STEP = 10;

/**
 * Geometry is checked for a single element only: a large selection would have to build all of it.
 * With `text`, annotations are checked by drawing them.
 */
export function* readWarnings(
  { model, definitions }: { model: ModelReader; definitions: DefinitionTable },
  entries: readonly RecordEntry[],
  text?: TextContext,
): Job<RuleError[]> {
  const warnings = yield* mapInBatches(
    entries,
    entry =>
      findViolation(model, definitions, entry.record.id) ??
      (entries.length === 1 ? findGeometryError(model, entry.record.id) : undefined) ??
      (text && entry.table === 'annotations'
        ? findAnnotationError(entry.record, model, text)
        : undefined) ??
      findDefinition(definitions, entry)?.listWarnings?.(entry.record, model) ??
      [],
    ENTRIES_PER_STEP,
  );
  return warnings.flat();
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
