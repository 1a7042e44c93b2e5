const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator with a fixed seed, so that each run produces the same content. */
export class Random {
  private state = 20_270_111;

  /** Both bounds are inclusive. */
  pickInteger(minimum: number, maximum: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((this.state / MODULUS) * (maximum - minimum + 1));
  }

  hasChance(percent: number): boolean {
    return this.pickInteger(1, 1000) <= percent * 10;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getItem(items, this.pickInteger(0, items.length - 1));
  }

  /** Favours the first items, as a few members of a family write most. */
  pickEarlyItem<Item>(items: readonly Item[]): Item {
    return getItem(items, this.pickInteger(0, this.pickInteger(0, items.length - 1)));
  }
}

/** `index` wraps around the end of `items`. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at index ${index} of ${items.length} items`);
  return item;
}
