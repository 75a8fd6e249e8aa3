/** Park and Miller's generator. The same `seed` gives the same sequence. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = 1 + ((seed * 1_000_003) % 2_147_483_646);
  }

  getNumber(minimum: number, maximum: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return minimum + ((maximum - minimum) * this.state) / 2_147_483_647;
  }

  /** `maximum` is inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return Math.floor(this.getNumber(minimum, maximum + 1));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getNumber(0, 1) < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)];
  }
}
