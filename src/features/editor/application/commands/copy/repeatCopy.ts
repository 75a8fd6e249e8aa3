import { MAXIMUM_SMALL_EDIT_SIZE } from '#features/model/domain';
import type { Id, RecordEntry, Transaction } from '#features/model/domain';
import { mapJobs, type Job } from '#shared/domain/job';
import { validateCopyCount } from './validateCopyCount';

/** Inserts a copy of `entries` for each target, and returns the ids of all copies. */
export function* repeatCopy<Target>(
  transaction: Transaction,
  entries: readonly RecordEntry[],
  targets: readonly Target[],
  insertCopies: (target: Target) => Job<Id[]>,
): Job<Id[]> {
  validateCopyCount(transaction, entries, targets.length);
  const isLarge = entries.length * targets.length > MAXIMUM_SMALL_EDIT_SIZE;
  const idLists = yield* mapJobs(targets, function* (target) {
    if (isLarge) {
      yield 0;
    }
    return yield* insertCopies(target);
  });
  return idLists.flat();
}
