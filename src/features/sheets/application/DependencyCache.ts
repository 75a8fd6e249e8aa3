import type { Id } from '#features/model/domain';
import { hasSameItems } from '#shared/domain/collections';
import type { Job } from '#shared/domain/job';

/** The number of entries that stay beyond those in use. */
const MAXIMUM_UNUSED_COUNT = 8;

/** Keeps the result of a job for each id, for as long as its dependencies stay identical. */
export class DependencyCache<Value> {
  private readonly entries = new Map<Id, { dependencies: readonly unknown[]; value: Value }>();

  *getValue(id: Id, dependencies: readonly unknown[], createJob: () => Job<Value>): Job<Value> {
    const entry = this.entries.get(id);
    if (entry && hasSameItems(entry.dependencies, dependencies)) {
      return entry.value;
    }
    const value = yield* createJob();
    this.entries.set(id, { dependencies, value });
    return value;
  }

  /** Removes the oldest first. */
  evictUnused(usedIds: readonly Id[]): void {
    Array.from(this.entries.keys())
      .filter(id => !usedIds.includes(id))
      .slice(0, -MAXIMUM_UNUSED_COUNT)
      .forEach(id => this.entries.delete(id));
  }
}
