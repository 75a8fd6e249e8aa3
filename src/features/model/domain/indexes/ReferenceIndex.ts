import { MultiMap } from '#shared/domain/collections';
import type { Job } from '#shared/domain/job';
import { listReferencedIds, type RecordChange } from '../document';
import type { Id } from '../schema';

/** Maps each record to its dependents: the records that refer to it. */
export class ReferenceIndex {
  constructor(private readonly dependentIds = new MultiMap<Id, Id>()) {}

  *createCopy(): Job<ReferenceIndex> {
    return new ReferenceIndex(yield* this.dependentIds.createCopy());
  }

  addReference(dependentId: Id, referencedId: Id): void {
    this.dependentIds.add(referencedId, dependentId);
  }

  listDependentIds(id: Id): Id[] {
    return this.dependentIds.get(id);
  }

  /** Returns `ids` and every record that depends on one of them, directly or indirectly. */
  collectAffectedIds(ids: Iterable<Id>): Set<Id> {
    const affectedIds = new Set(ids);
    // `forEach` also visits the values that are added during the iteration.
    affectedIds.forEach(id => {
      this.listDependentIds(id).forEach(dependentId => affectedIds.add(dependentId));
    });
    return affectedIds;
  }

  /** Returns the ids that gained or lost a dependent. */
  applyChange({ table, id, before, after }: RecordChange): Id[] {
    const removedIds = new Set(listReferencedIds(table, before));
    const addedIds: Id[] = [];
    new Set(listReferencedIds(table, after)).forEach(referencedId => {
      if (!removedIds.delete(referencedId)) {
        this.dependentIds.add(referencedId, id);
        addedIds.push(referencedId);
      }
    });
    removedIds.forEach(referencedId => this.dependentIds.delete(referencedId, id));
    return addedIds.concat(Array.from(removedIds));
  }
}
