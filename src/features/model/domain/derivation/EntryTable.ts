import { sumBy } from '#shared/domain/collections';
import type { Bounds3 } from '#shared/domain/geometry';
import type { Category } from '../schema';
import type { AnyDerivation } from './ModelReader';

/** Something that a derivation has read: a record or index by its key, or another cache entry. */
export type Source = string | CacheEntry;

export interface SpatialQuery {
  readonly bounds: Bounds3;
  readonly categories: readonly Category[] | undefined;
}

export type Outcome = { readonly value: unknown } | { readonly error: unknown };

export interface CacheEntry {
  readonly derivation: AnyDerivation;
  readonly key: string;
  readonly sources: Source[];
  readonly spatialQueries: SpatialQuery[];
  /** Undefined while the derivation runs. An error is cached too, together with what caused it. */
  outcome: Outcome | undefined;
  /** The entries that have read this one. */
  readers: Set<CacheEntry> | undefined;
  /** True once it is read outside a derivation, by a caller that may await its invalidation. */
  isPinned: boolean;
}

/** Holds at most one entry for each derivation and key. */
export class EntryTable {
  private readonly entries = new Map<AnyDerivation, Map<string, CacheEntry>>();

  findEntry(derivation: AnyDerivation, key: string): CacheEntry | undefined {
    return this.entries.get(derivation)?.get(key);
  }

  countEntries(): number {
    return sumBy(Array.from(this.entries.values()), entries => entries.size);
  }

  listDerivations(): AnyDerivation[] {
    return Array.from(this.entries.keys());
  }

  listEntries(derivation: AnyDerivation): CacheEntry[] {
    return Array.from(this.entries.get(derivation)?.values() ?? []);
  }

  addEntry(entry: CacheEntry): void {
    const entries = this.entries.get(entry.derivation);
    if (entries) {
      entries.set(entry.key, entry);
    } else {
      this.entries.set(entry.derivation, new Map([[entry.key, entry]]));
    }
  }

  /** Returns false if the table does not hold `entry`. */
  deleteEntry(entry: CacheEntry): boolean {
    const entries = this.entries.get(entry.derivation);
    return entries?.get(entry.key) === entry && entries.delete(entry.key);
  }

  deleteDerivation(derivation: AnyDerivation): void {
    this.entries.delete(derivation);
  }
}
