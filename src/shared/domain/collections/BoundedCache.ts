/** Holds at most `maximumSize` values, and discards the oldest to make room for a new one. */
export class BoundedCache<Value extends object> {
  private readonly values = new Map<string, Value>();

  constructor(private readonly maximumSize: number) {}

  getValue(key: string, createValue: () => Value): Value {
    const value = this.values.get(key) ?? createValue();
    this.values.set(key, value);
    if (this.values.size > this.maximumSize) {
      const [oldestKey] = this.values.keys();
      this.values.delete(oldestKey);
    }
    return value;
  }
}
