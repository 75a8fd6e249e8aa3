import {
  createModelError,
  findViolation,
  getSpatialDefinition,
  mapEditItems,
  processEditItems,
} from '#features/model/domain';
import type { Id, Model, RecordReader } from '#features/model/domain';
import type { RuleError } from '#shared/domain/errors';
import { scaleProgress, type Job } from '#shared/domain/job';
import { applyChanges } from './applyChanges';
import { listNeighbourIds } from './listNeighbourIds';

interface Violation {
  readonly id: Id;
  readonly error: RuleError;
}

/** Runs `validate` for the records that the pending edit affects, and for their neighbours. */
export function* validateRules(
  model: Model,
  previous: RecordReader,
  affectedIds: readonly Id[],
): Job<void> {
  const violation = yield* scaleProgress(findNewViolation(model, previous, affectedIds), 0, 0.7);
  if (violation) {
    throw violation.error;
  }
  yield* scaleProgress(validateNeighbours(model, previous, new Set(affectedIds)), 0.7, 1);
}

function* validateNeighbours(
  model: Model,
  previous: RecordReader,
  validatedIds: ReadonlySet<Id>,
): Job<void> {
  const ids = listNeighbourIds(model).filter(id => !validatedIds.has(id));
  const violation = yield* findNewViolation(model, previous, ids);
  if (violation) {
    const { id, error } = violation;
    const { category } = model.getRecord('elements', id);
    const { labelKey } = getSpatialDefinition(model.definitions, category);
    throw createModelError('neighbourDoesNotFit', `element "${id}": ${error.message}`, {
      neighbours: { counts: [{ labelKey, count: 1 }] },
    });
  }
}

/** A record from a file can predate a rule. It must not block the edits that leave it unchanged. */
function* findNewViolation(
  model: Model,
  previous: RecordReader,
  ids: readonly Id[],
): Job<Violation | undefined> {
  const violations: Violation[] = [];
  yield* processEditItems(ids, id => {
    const error = findViolation(model, model.definitions, id);
    if (error) {
      violations.push({ id, error });
    }
  });
  const isChanged = ({ id }: Violation): boolean =>
    previous.locateRecord(id)?.record !== model.locateRecord(id)?.record;
  if (violations.length === 0 || isChanged(violations[0])) {
    return violations[0];
  }
  const previousErrors = yield* scaleProgress(listPreviousErrors(model, violations), 1, 1);
  return violations.find((violation, index) => isChanged(violation) || !previousErrors[index]);
}

/** Returns the error that each record had before the pending edit, if any. */
function* listPreviousErrors(
  model: Model,
  violations: readonly Violation[],
): Job<(RuleError | undefined)[]> {
  const { recordChanges } = model.getPendingChange();
  model.rollBackEdit();
  model.beginEdit();
  const errors = yield* mapEditItems(violations, ({ id }) =>
    findViolation(model, model.definitions, id),
  );
  yield* applyChanges(model, recordChanges);
  return errors;
}
