import { completeJob, runInBatches, type Job } from '#shared/domain/job';
import type { Command, Transaction } from './Transaction';

/** An edit that writes, indexes or validates more records is large. Each takes about 0.5 ms on Hermes. */
export const MAXIMUM_SMALL_EDIT_SIZE = 500;

const RECORDS_PER_STEP = 10;

/** Returns a command that can write many records. Its job must yield only if the edit is large. */
export function createBulkCommand<Result>(
  createJob: (transaction: Transaction) => Job<Result>,
): Command<Result> {
  const command = (transaction: Transaction): Result => completeJob(createJob(transaction));
  return Object.assign(command, { createJob });
}

export function* runCommandInSteps<Result>(
  command: Command<Result>,
  transaction: Transaction,
): Job<Result> {
  return command.createJob ? yield* command.createJob(transaction) : command(transaction);
}

/**
 * Processes the records of a small edit at once. For a large edit it yields before the first.
 * An item takes about as long as `recordsPerItem` records.
 */
export function* processEditItems<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  recordsPerItem = 1,
): Job<void> {
  if (items.length * recordsPerItem > MAXIMUM_SMALL_EDIT_SIZE) {
    yield 0;
    yield* runInBatches(items, processItem, Math.ceil(RECORDS_PER_STEP / recordsPerItem));
  } else {
    items.forEach(item => processItem(item));
  }
}

/** Like `processEditItems`, and returns the results. */
export function* mapEditItems<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item, index: number) => Result,
  recordsPerItem?: number,
): Job<Result[]> {
  const results: Result[] = [];
  yield* processEditItems(
    items,
    item => results.push(convertItem(item, results.length)),
    recordsPerItem,
  );
  return results;
}
