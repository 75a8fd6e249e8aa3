import { MultiMap } from '#shared/domain/collections';
import { BoundsIndex, type Bounds3 } from '#shared/domain/geometry';
import type { Category } from '../schema';
import type { Derivation, ModelReader } from './ModelReader';

/** Something that a derivation has read: a record or index by its key, or another cache entry. */
type Source = string | CacheEntry;

interface SpatialQuery {
  readonly entry: CacheEntry;
  readonly categories: readonly Category[] | undefined;
}

export interface CacheEntry {
  readonly derivation: Derivation<unknown>;
  readonly key: string;
  readonly sources: Set<Source>;
  readonly spatialQueries: SpatialQuery[];
  /** Absent while the derivation runs. An error is cached too, together with what caused it. */
  outcome?: { readonly value: unknown } | { readonly error: unknown };
}

interface Journal {
  readonly createdEntries: Set<CacheEntry>;
  /** Entries from before the edit. They stay linked to their sources until `commit`. */
  readonly invalidatedEntries: CacheEntry[];
}

/** Memoises derivations and tracks what each value was computed from. */
export class DerivationCache {
  private readonly entries = new Map<Derivation<unknown>, Map<string, CacheEntry>>();
  private readonly readers = new MultiMap<Source, CacheEntry>();
  private readonly spatialQueries = new BoundsIndex<SpatialQuery>();
  private runningEntry?: CacheEntry;
  private journal?: Journal;

  getValue<Value>(model: ModelReader, derivation: Derivation<Value>, key: string): Value {
    const entry = this.getEntries(derivation).get(key) ?? this.computeEntry(model, derivation, key);
    if (!entry.outcome) {
      throw new Error(`derivation "${derivation.name}" depends on itself for key "${key}"`);
    }
    this.trackRead(entry);
    if ('error' in entry.outcome) {
      throw entry.outcome.error;
    }
    return entry.outcome.value as Value;
  }

  trackRead(source: Source): void {
    const entry = this.runningEntry;
    if (entry && !entry.sources.has(source)) {
      entry.sources.add(source);
      this.readers.add(source, entry);
    }
  }

  trackSpatialQuery(bounds: Bounds3, categories: readonly Category[] | undefined): void {
    const entry = this.runningEntry;
    if (entry) {
      const query = { entry, categories };
      entry.spatialQueries.push(query);
      this.spatialQueries.set(query, bounds);
    }
  }

  invalidateReaders(source: Source): void {
    this.readers.get(source).forEach(entry => this.invalidateEntry(entry));
  }

  invalidateSpatialQueries(bounds: Bounds3, category: Category): void {
    for (const { entry, categories } of this.spatialQueries.search(bounds)) {
      if (!categories || categories.includes(category)) {
        this.invalidateEntry(entry);
      }
    }
  }

  evict(derivation: Derivation<unknown>): void {
    this.getEntries(derivation).forEach(entry => this.invalidateEntry(entry));
    this.entries.delete(derivation);
  }

  /** Starts to record changes to the cache, until `commit` or `rollBack`. */
  begin(): void {
    this.journal = { createdEntries: new Set(), invalidatedEntries: [] };
  }

  listInvalidatedEntries(): readonly CacheEntry[] {
    return this.journal?.invalidatedEntries ?? [];
  }

  commit(): void {
    this.listInvalidatedEntries().forEach(entry => this.unlinkEntry(entry));
    this.journal = undefined;
  }

  /** Restores the cache to its state at `begin`, so a preview or refusal causes no rebuild. */
  rollBack(): void {
    this.journal?.createdEntries.forEach(entry => this.invalidateEntry(entry));
    for (const entry of this.listInvalidatedEntries()) {
      this.getEntries(entry.derivation).set(entry.key, entry);
    }
    this.journal = undefined;
  }

  private computeEntry(
    model: ModelReader,
    derivation: Derivation<unknown>,
    key: string,
  ): CacheEntry {
    const entry: CacheEntry = { derivation, key, sources: new Set(), spatialQueries: [] };
    this.getEntries(derivation).set(key, entry);
    this.journal?.createdEntries.add(entry);
    const callingEntry = this.runningEntry;
    this.runningEntry = entry;
    try {
      entry.outcome = { value: derivation(model, key) };
    } catch (error) {
      entry.outcome = { error };
    }
    this.runningEntry = callingEntry;
    return entry;
  }

  private invalidateEntry(entry: CacheEntry): void {
    const entries = this.getEntries(entry.derivation);
    if (entries.get(entry.key) !== entry) {
      return;
    }
    entries.delete(entry.key);
    if (this.journal && !this.journal.createdEntries.delete(entry)) {
      this.journal.invalidatedEntries.push(entry);
    } else {
      this.unlinkEntry(entry);
    }
    this.invalidateReaders(entry);
  }

  private unlinkEntry(entry: CacheEntry): void {
    entry.sources.forEach(source => this.readers.delete(source, entry));
    entry.spatialQueries.forEach(query => this.spatialQueries.delete(query));
  }

  private getEntries(derivation: Derivation<unknown>): Map<string, CacheEntry> {
    let entries = this.entries.get(derivation);
    if (!entries) {
      entries = new Map();
      this.entries.set(derivation, entries);
    }
    return entries;
  }
}
