import type { Bounds3 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { RecordChange, RecordReader } from '../document';
import type { Category, Element, ElementOf, Id, RecordEntry } from '../schema';
import type { Scope } from '../scope/Scope';
import type { ReadSet } from './ReadSet';

/** The records of the open document, their indexes, and cached values derived from them. */
export interface ModelReader extends RecordReader {
  /** Returns the records of all scopes that refer to `id`, sorted by id. */
  listDependents(id: Id): RecordEntry[];
  /** Returns the elements in `scope` whose `getBounds` overlaps or touches `bounds`, sorted by id. */
  searchElements<C extends Category>(bounds: Bounds3, categories?: readonly C[]): ElementOf<C>[];
  /** Like `searchElements`, for the elements of every phase and design option. */
  searchAllScopes<C extends Category>(bounds: Bounds3, categories?: readonly C[]): ElementOf<C>[];
  /** Returns the merged `getBounds` of `elements`, from the spatial index. */
  measureElements(elements: readonly Element[]): Bounds3;
  /** Returns the ids of the results of `searchAllScopes`, in unspecified order. */
  searchElementIds(bounds: Bounds3, categories?: readonly Category[]): Id[];
  /** Returns the reader of another phase or choice of design options. */
  selectScope(scope: Scope): ModelReader;
  /** True if the cache exceeds its budget, so that further work should use a temporary reader. */
  isCacheFull(): boolean;
  /** Returns a reader with an empty cache of its own. It is valid until the next commit. */
  createTemporaryReader(): ModelReader;
  /** Returns what all cached derivations have read, which can outlive a temporary reader. */
  collectReads(): Job<ReadSet>;
  /** Returns the cached value of `derivation` for `key` in `scope`, and computes it if necessary. */
  derive<Value>(derivation: Derivation<Value>, key: string): Value;
  /**
   * Returns the result of `readValue`, and computes the derivations that it needs in short steps.
   * Each step calls it again and finds more of them cached, so it must have no side effects.
   */
  readInSteps<Value>(readValue: () => Value): Job<Value>;
}

/**
 * A pure function of the model. The cache records every read that it makes through `model`, and
 * discards its value when the result of one of those reads may have changed.
 *
 * `previousValue` is the value that the latest edit discarded, if any. A derivation may return it,
 * or parts of it, in place of equal ones, so that its readers can skip them by identity.
 */
export type Derivation<Value> = (model: ModelReader, key: string, previousValue?: Value) => Value;

export type AnyDerivation = (model: ModelReader, key: string) => unknown;

export interface ModelChange {
  readonly recordChanges: readonly RecordChange[];
  /** Returns the keys whose cached values of `derivation` this change discarded, in any scope. */
  getInvalidatedKeys(derivation: AnyDerivation): string[];
  /** Tells whether any of `reads` may have another result after this change. */
  hasAffectedReads(reads: ReadSet): boolean;
}

export interface ObservableModel extends ModelReader {
  selectScope(scope: Scope): ObservableModel;
  /** Calls `listener` after each commit, undo and redo. Returns the function that unsubscribes. */
  subscribe(listener: (change: ModelChange) => void): () => void;
  /**
   * Frees the cached values of a derivation that is no longer used. A full cache also frees the
   * values that only those have read.
   */
  evict(derivation: AnyDerivation): void;
}
