import { MultiMap } from '#shared/domain/collections';
import { BoundsIndex, hasBoundsOverlap3, mergeBounds3 } from '#shared/domain/geometry';
import type { Bounds3 } from '#shared/domain/geometry';
import type { Category } from '../schema';
import { EntryTable, type CacheEntry, type Source, type SpatialQuery } from './EntryTable';
import type { AnyDerivation, Derivation, ModelReader } from './ModelReader';

interface Journal {
  readonly createdEntries: Set<CacheEntry>;
  /** Entries from before the edit. They stay linked to their sources until `commit`. */
  readonly invalidatedEntries: CacheEntry[];
}

/** Memoises derivations and tracks what each value was computed from. */
export class DerivationCache {
  private readonly entries = new EntryTable();
  private readonly readers = new MultiMap<Source, CacheEntry>();
  /** Each entry that has searched, by the bounds of all its queries. */
  private readonly spatialReaders = new BoundsIndex<CacheEntry>();
  /** The source of `previousValue`. Each commit replaces it, which frees the deleted elements. */
  private discardedEntries = new EntryTable();
  private runningEntry?: CacheEntry;
  private journal?: Journal;

  getValue<Value>(model: ModelReader, derivation: Derivation<Value>, key: string): Value {
    const entry =
      this.entries.findEntry(derivation, key) ?? this.computeEntry(model, derivation, key);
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
    if (entry && this.readers.add(source, entry)) {
      entry.sources.push(source);
    }
  }

  trackSpatialQuery(query: SpatialQuery): void {
    this.runningEntry?.spatialQueries.push(query);
  }

  invalidateReaders(source: Source): void {
    this.readers.get(source).forEach(entry => this.invalidateEntry(entry));
  }

  invalidateSpatialQueries(bounds: Bounds3, category: Category): void {
    const isAffected = (query: SpatialQuery): boolean =>
      hasBoundsOverlap3(query.bounds, bounds) && (query.categories?.includes(category) ?? true);
    this.spatialReaders
      .search(bounds)
      .filter(entry => entry.spatialQueries.some(isAffected))
      .forEach(entry => this.invalidateEntry(entry));
  }

  evict(derivation: AnyDerivation): void {
    this.entries.listEntries(derivation).forEach(entry => this.invalidateEntry(entry));
    this.entries.deleteDerivation(derivation);
    this.discardedEntries.deleteDerivation(derivation);
  }

  /** Starts to record changes to the cache, until `commit` or `rollBack`. */
  begin(): void {
    this.journal = { createdEntries: new Set(), invalidatedEntries: [] };
  }

  listInvalidatedEntries(): readonly CacheEntry[] {
    return this.journal?.invalidatedEntries ?? [];
  }

  commit(): void {
    this.discardedEntries = new EntryTable();
    for (const entry of this.listInvalidatedEntries()) {
      this.unlinkEntry(entry);
      this.discardedEntries.addEntry(entry);
    }
    this.journal = undefined;
  }

  /** Restores the cache to its state at `begin`, so a preview or refusal causes no rebuild. */
  rollBack(): void {
    this.journal?.createdEntries.forEach(entry => this.invalidateEntry(entry));
    this.listInvalidatedEntries().forEach(entry => this.entries.addEntry(entry));
    this.journal = undefined;
  }

  private computeEntry<Value>(
    model: ModelReader,
    derivation: Derivation<Value>,
    key: string,
  ): CacheEntry {
    const entry: CacheEntry = {
      derivation,
      key,
      sources: [],
      spatialQueries: [],
      outcome: undefined,
    };
    this.entries.addEntry(entry);
    this.journal?.createdEntries.add(entry);
    const callingEntry = this.runningEntry;
    this.runningEntry = entry;
    try {
      entry.outcome = { value: derivation(model, key, this.findPreviousValue(derivation, key)) };
    } catch (error) {
      entry.outcome = { error };
    }
    this.runningEntry = callingEntry;
    if (entry.spatialQueries.length > 0) {
      const bounds = entry.spatialQueries.map(query => query.bounds).reduce(mergeBounds3);
      this.spatialReaders.set(entry, bounds);
    }
    return entry;
  }

  private findPreviousValue<Value>(derivation: Derivation<Value>, key: string): Value | undefined {
    const outcome = this.discardedEntries.findEntry(derivation, key)?.outcome;
    return outcome && 'value' in outcome ? (outcome.value as Value) : undefined;
  }

  private invalidateEntry(entry: CacheEntry): void {
    if (!this.entries.deleteEntry(entry)) {
      return;
    }
    if (this.journal && !this.journal.createdEntries.delete(entry)) {
      this.journal.invalidatedEntries.push(entry);
      this.discardedEntries.addEntry(entry);
    } else {
      this.unlinkEntry(entry);
    }
    this.invalidateReaders(entry);
  }

  private unlinkEntry(entry: CacheEntry): void {
    entry.sources.forEach(source => this.readers.delete(source, entry));
    this.spatialReaders.delete(entry);
  }
}
