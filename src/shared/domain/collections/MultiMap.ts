/** A map from each key to a set of values. */
export class MultiMap<Key, Value> {
  private readonly sets = new Map<Key, Set<Value>>();

  /** Returns a copy, so the caller may modify the map while it iterates. */
  get(key: Key): Value[] {
    const values = this.sets.get(key);
    return values ? Array.from(values) : [];
  }

  add(key: Key, value: Value): void {
    const values = this.sets.get(key);
    if (values) {
      values.add(value);
    } else {
      this.sets.set(key, new Set<Value>().add(value));
    }
  }

  delete(key: Key, value: Value): void {
    const values = this.sets.get(key);
    if (values?.delete(value) && values.size === 0) {
      this.sets.delete(key);
    }
  }
}
