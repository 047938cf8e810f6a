export interface Random {
  /** From `min` up to, but not including, `max`. */
  getNumber(min: number, max: number): number;
  /** From 0 to `count - 1`. */
  getIndex(count: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns the item at `index` modulo the length. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`);
  return item;
}

/** A Weyl sequence passed through a 32-bit integer hash, so adjacent seeds give unrelated numbers. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  const getIndex = (count: number) => Math.floor(getFraction() * count);
  return {
    getNumber: (min, max) => min + getFraction() * (max - min),
    getIndex,
    pickItem: (items) => getCyclicItem(items, getIndex(items.length)),
  };
}
