import isEqual from 'fast-deep-equal';
import { mergeBounds3 } from '#shared/domain/geometry';
import type { Document, RecordChange } from './document';
import type { ElementExtent } from './indexes/ElementIndex';
import type { Id } from './schema';

/** What an edit has changed so far: enough to roll it back, or to commit it to another model. */
export class PendingEdit {
  /** The net change of each record. */
  readonly changes = new Map<Id, RecordChange>();
  readonly previousExtents = new Map<Id, ElementExtent | undefined>();
  /** The keys whose readers the derivation cache discards. */
  readonly invalidatedKeys = new Set<string>();
  /** The extents of the affected elements, before and after, merged by category and base elevation. */
  readonly mergedExtents = new Map<string, ElementExtent>();

  constructor(readonly previousDocument: Document) {}

  addChange(change: RecordChange): void {
    const { before } = this.changes.get(change.id) ?? change;
    if (before === change.after) {
      this.changes.delete(change.id);
    } else {
      this.changes.set(change.id, { ...change, before });
    }
  }

  /** Returns the distinct extents of the element, before and after the change. */
  addExtentChange(
    id: Id,
    before: ElementExtent | undefined,
    after: ElementExtent | undefined,
  ): ElementExtent[] {
    if (!this.previousExtents.has(id)) {
      this.previousExtents.set(id, before);
    }
    const extents = (isEqual(before, after) ? [after] : [before, after]).filter(
      extent => extent !== undefined,
    );
    extents.forEach(extent => this.mergeExtent(extent));
    return extents;
  }

  private mergeExtent({ category, bounds }: ElementExtent): void {
    const key = `${category}:${Math.round(bounds.minZ)}`;
    const otherBounds = this.mergedExtents.get(key)?.bounds ?? bounds;
    this.mergedExtents.set(key, { category, bounds: mergeBounds3(otherBounds, bounds) });
  }
}
