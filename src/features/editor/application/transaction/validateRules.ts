import { createModelError, findViolation, getSpatialDefinition } from '#features/model/domain';
import type { Id, Model, RecordReader } from '#features/model/domain';
import type { RuleError } from '#shared/domain/errors';
import { listNeighbourIds } from './listNeighbourIds';

/** Runs `validate` for the records that the pending edit affects, and for their neighbours. */
export function validateRules(
  model: Model,
  previous: RecordReader,
  affectedIds: readonly Id[],
): void {
  for (const id of affectedIds) {
    const violation = findNewViolation(model, previous, id);
    if (violation) {
      throw violation;
    }
  }
  for (const id of listNeighbourIds(model)) {
    const violation = findNewViolation(model, previous, id);
    if (violation) {
      const { category } = model.getRecord('elements', id);
      const { labelKey } = getSpatialDefinition(model.definitions, category);
      throw createModelError('neighbourDoesNotFit', `element "${id}": ${violation.message}`, {
        neighbours: { counts: [{ labelKey, count: 1 }] },
      });
    }
  }
}

/** A record from a file can predate a rule. It must not block the edits that leave it unchanged. */
function findNewViolation(model: Model, previous: RecordReader, id: Id): RuleError | undefined {
  const violation = findViolation(model, model.definitions, id);
  const isOldViolation =
    violation &&
    previous.locateRecord(id)?.record === model.locateRecord(id)?.record &&
    hasPreviousViolation(model, id);
  return isOldViolation ? undefined : violation;
}

function hasPreviousViolation(model: Model, id: Id): boolean {
  const { recordChanges } = model.getPendingChange();
  model.rollBackEdit();
  try {
    return findViolation(model, model.definitions, id) !== undefined;
  } finally {
    model.beginEdit();
    recordChanges.forEach(change => model.applyChange(change));
  }
}
