import { collectInBatches, runInBatches, type Job } from '../job';

/** A map from each key to a set of values. */
export class MultiMap<Key, Value> {
  private readonly sets = new Map<Key, Set<Value>>();

  /** Returns a copy, so the caller may modify the map while it iterates. */
  get(key: Key): Value[] {
    const values = this.sets.get(key);
    return values ? Array.from(values) : [];
  }

  /** Returns false if `key` already has `value`. */
  add(key: Key, value: Value): boolean {
    let values = this.sets.get(key);
    if (!values) {
      values = new Set();
      this.sets.set(key, values);
    }
    const previousSize = values.size;
    return values.add(value).size > previousSize;
  }

  *createCopy(): Job<MultiMap<Key, Value>> {
    const copy = new MultiMap<Key, Value>();
    yield* runInBatches(yield* collectInBatches(this.sets.keys()), key =>
      copy.sets.set(key, new Set(this.sets.get(key))),
    );
    return copy;
  }

  delete(key: Key, value: Value): void {
    const values = this.sets.get(key);
    if (values?.delete(value) && values.size === 0) {
      this.sets.delete(key);
    }
  }
}
