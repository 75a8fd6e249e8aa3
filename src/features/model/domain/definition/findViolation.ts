import { RuleError } from '#shared/domain/errors';
import type { ModelReader } from '../derivation';
import type { Id } from '../schema';
import { findDefinition, type DefinitionTable } from './DefinitionTable';

/** Returns the refusal of the record's `validate`. Undefined if it is valid or not in `model`. */
export function findViolation(
  model: ModelReader,
  definitions: DefinitionTable,
  id: Id,
): RuleError | undefined {
  const entry = model.locateRecord(id);
  try {
    if (entry) {
      findDefinition(definitions, entry)?.validate?.(entry.record, model);
    }
    return undefined;
  } catch (error) {
    if (error instanceof RuleError) {
      return error;
    }
    throw error;
  }
}
