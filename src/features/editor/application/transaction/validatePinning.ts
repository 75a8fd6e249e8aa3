import { createModelError, findDefinition, isEntryPinned } from '#features/model/domain';
import type { Id, RecordEntry, Transaction } from '#features/model/domain';
import { getLength3, POINT_TOLERANCE_MM, subtract3 } from '#shared/domain/geometry';

/** Throws if the transaction deletes or moves the pinned record `id`, directly or through a host. */
export function validatePinning(transaction: Transaction, id: Id): void {
  const before = transaction.previous.locateRecord(id);
  if (!before || !isEntryPinned(before)) {
    return;
  }
  if (findDefinition(transaction.definitions, before)?.isPinIgnored?.(before.record, transaction)) {
    return;
  }
  const after = transaction.model.locateRecord(id);
  if (!after || (isEntryPinned(after) && hasMoved(transaction, before, after))) {
    throw createModelError('recordPinned', `record "${id}" is pinned`);
  }
}

function hasMoved(
  { model, previous, definitions }: Transaction,
  before: RecordEntry,
  after: RecordEntry,
): boolean {
  const definition = findDefinition(definitions, after);
  const previousPoints = definition?.getPinnedPoints?.(before.record, previous) ?? [];
  const points = definition?.getPinnedPoints?.(after.record, model) ?? [];
  return (
    points.length !== previousPoints.length ||
    points.some((point, index) => {
      const offset = subtract3({ z: 0, ...point }, { z: 0, ...previousPoints[index] });
      return getLength3(offset) > POINT_TOLERANCE_MM;
    })
  );
}
