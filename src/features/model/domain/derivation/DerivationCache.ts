import { MultiMap } from '#shared/domain/collections';
import { BoundsIndex, mergeBounds3 } from '#shared/domain/geometry';
import type { Bounds3 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { Category } from '../schema';
import { EntryTable } from './EntryTable';
import type { CacheEntry, Outcome, Source, SpatialQuery } from './EntryTable';
import type { AnyDerivation, Derivation, ModelReader } from './ModelReader';
import { hasAffectedQuery, ReadSet } from './ReadSet';
import { StepBudget } from './StepBudget';

/** Hermes rehashes a growing `Map` all at once, which takes 30 ms at 100,000 keys. */
const READER_SHARD_COUNT = 16;

/** About 120 MB on Hermes, or the solids of 10,000 elements. */
const ENTRY_BUDGET = 40_000;

interface Journal {
  readonly createdEntries: Set<CacheEntry>;
  /** Entries from before the edit. They stay linked to their sources until `commit`. */
  readonly invalidatedEntries: CacheEntry[];
}

/** Memoises derivations and tracks what each value was computed from. */
export class DerivationCache {
  private readonly entries = new EntryTable();
  private readonly readerShards = Array.from(
    { length: READER_SHARD_COUNT },
    () => new MultiMap<string, CacheEntry>(),
  );
  /** Each entry that has searched, by the bounds of all its queries. */
  private readonly spatialReaders = new BoundsIndex<CacheEntry>();
  /** The source of `previousValue`. Each commit replaces it, which frees the deleted elements. */
  private discardedEntries = new EntryTable();
  private runningEntry?: CacheEntry;
  private journal?: Journal;
  private stepBudget?: StepBudget;

  getValue<Value>(model: ModelReader, derivation: Derivation<Value>, key: string): Value {
    const entry =
      this.entries.findEntry(derivation, key) ?? this.computeEntry(model, derivation, key);
    if (!entry.outcome) {
      throw new Error(`derivation "${derivation.name}" depends on itself for key "${key}"`);
    }
    if (this.runningEntry) {
      this.trackRead(entry);
    } else {
      entry.isPinned = true;
    }
    return unwrapOutcome(entry.outcome);
  }

  /** See `ModelReader.readInSteps`. */
  *readInSteps<Value>(readValue: () => Value): Job<Value> {
    for (;;) {
      const outerBudget = this.stepBudget;
      const budget = new StepBudget();
      this.stepBudget = budget;
      const outcome = captureOutcome(readValue);
      this.stepBudget = outerBudget;
      if (!budget.isInterrupted) {
        return unwrapOutcome(outcome);
      }
      yield;
    }
  }

  *collectReads(): Job<ReadSet> {
    const reads = new ReadSet();
    for (const derivation of this.entries.listDerivations()) {
      yield* runInBatches(this.entries.listEntries(derivation), entry => reads.addEntry(entry));
    }
    return reads;
  }

  trackRead(source: Source): void {
    const entry = this.runningEntry;
    if (entry && this.addReader(source, entry)) {
      entry.sources.push(source);
    }
  }

  trackSpatialQuery(query: SpatialQuery): void {
    this.runningEntry?.spatialQueries.push(query);
  }

  invalidateReaders(key: string): void {
    this.getReaderShard(key)
      .get(key)
      .forEach(entry => this.invalidateEntry(entry));
  }

  invalidateSpatialQueries(bounds: Bounds3, category: Category): void {
    for (const entry of this.spatialReaders.search(bounds)) {
      if (hasAffectedQuery(entry.spatialQueries, bounds, category)) {
        this.invalidateEntry(entry);
      }
    }
  }

  isFull(): boolean {
    return this.entries.countEntries() > ENTRY_BUDGET;
  }

  evict(derivation: AnyDerivation): void {
    const entries = this.entries.listEntries(derivation);
    entries.forEach(entry => this.invalidateEntry(entry));
    this.entries.deleteDerivation(derivation);
    this.discardedEntries.deleteDerivation(derivation);
    if (!this.journal && this.isFull()) {
      entries.forEach(entry => this.evictUnusedSources(entry));
    }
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
      readers: undefined,
      isPinned: false,
    };
    this.entries.addEntry(entry);
    this.journal?.createdEntries.add(entry);
    const callingEntry = this.runningEntry;
    this.runningEntry = entry;
    const { stepBudget } = this;
    const runDerivation = (): Value =>
      derivation(model, key, this.findPreviousValue(derivation, key));
    entry.outcome = captureOutcome(
      stepBudget ? () => stepBudget.measureRun(runDerivation) : runDerivation,
    );
    this.runningEntry = callingEntry;
    if (stepBudget?.isInterrupted) {
      this.invalidateEntry(entry);
    } else if (entry.spatialQueries.length > 0) {
      const bounds = entry.spatialQueries.map(query => query.bounds).reduce(mergeBounds3);
      this.spatialReaders.set(entry, bounds);
    }
    return entry;
  }

  private getReaderShard(key: string): MultiMap<string, CacheEntry> {
    const lastCharacterCode = key.charCodeAt(key.length - 1) || 0;
    return this.readerShards[lastCharacterCode % READER_SHARD_COUNT];
  }

  /** Returns false if `reader` has already read `source`. */
  private addReader(source: Source, reader: CacheEntry): boolean {
    if (typeof source === 'string') {
      return this.getReaderShard(source).add(source, reader);
    }
    const readers = (source.readers ??= new Set());
    const previousSize = readers.size;
    return readers.add(reader).size > previousSize;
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
    entry.readers?.forEach(reader => this.invalidateEntry(reader));
  }

  private evictUnusedSources({ sources }: CacheEntry): void {
    for (const source of sources) {
      const isUnused = typeof source !== 'string' && !source.isPinned && !source.readers?.size;
      if (isUnused && this.entries.deleteEntry(source)) {
        this.unlinkEntry(source);
        this.evictUnusedSources(source);
      }
    }
  }

  private unlinkEntry(entry: CacheEntry): void {
    for (const source of entry.sources) {
      if (typeof source === 'string') {
        this.getReaderShard(source).delete(source, entry);
      } else {
        source.readers?.delete(entry);
      }
    }
    this.spatialReaders.delete(entry);
  }
}

function captureOutcome(readValue: () => unknown): Outcome {
  try {
    return { value: readValue() };
  } catch (error) {
    return { error };
  }
}

function unwrapOutcome<Value>(outcome: Outcome): Value {
  if ('error' in outcome) {
    throw outcome.error;
  }
  return outcome.value as Value;
}
