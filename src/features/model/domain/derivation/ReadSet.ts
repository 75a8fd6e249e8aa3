import { hasBoundsOverlap3, mergeBounds3, type Bounds3 } from '#shared/domain/geometry';
import type { Category } from '../schema';
import type { CacheEntry, SpatialQuery } from './EntryTable';

/** What an edit has changed, in the terms in which derivations read it. */
interface WriteSet {
  readonly invalidatedKeys: ReadonlySet<string>;
  readonly mergedExtents: ReadonlyMap<string, { bounds: Bounds3; category: Category }>;
}

/** What some cache entries have read from the model. It keeps neither them nor their values alive. */
export class ReadSet {
  private readonly keys = new Set<string>();
  /** One merged query for each list of categories. */
  private readonly spatialQueries = new Map<string | undefined, SpatialQuery>();

  /** Does not include the reads of the other entries that `entry` has read. */
  addEntry(entry: CacheEntry): void {
    entry.sources.forEach(source => typeof source === 'string' && this.keys.add(source));
    entry.spatialQueries.forEach(({ bounds, categories }) => {
      const key = categories?.join();
      const otherBounds = this.spatialQueries.get(key)?.bounds ?? bounds;
      this.spatialQueries.set(key, { bounds: mergeBounds3(otherBounds, bounds), categories });
    });
  }

  isAffectedBy({ invalidatedKeys, mergedExtents }: WriteSet): boolean {
    const queries = Array.from(this.spatialQueries.values());
    return (
      Array.from(mergedExtents.values()).some(({ bounds, category }) =>
        hasAffectedQuery(queries, bounds, category),
      ) || hasCommonKey(this.keys, invalidatedKeys)
    );
  }
}

export function hasAffectedQuery(
  queries: readonly SpatialQuery[],
  bounds: Bounds3,
  category: Category,
): boolean {
  for (const query of queries) {
    if ((query.categories?.includes(category) ?? true) && hasBoundsOverlap3(query.bounds, bounds)) {
      return true;
    }
  }
  return false;
}

function hasCommonKey(a: ReadonlySet<string>, b: ReadonlySet<string>): boolean {
  return a.size > b.size ? hasCommonKey(b, a) : Array.from(a).some(key => b.has(key));
}
