import { v4 as createUuid } from "uuid"

export type SeededRandom = {
  /** Uniform from `min` to `max`, both inclusive. */
  getInteger: (min: number, max: number) => number
  getBoolean: (probability: number) => boolean
  pickUniform: <Item>(items: readonly Item[]) => Item
  /** An item's probability is about proportional to 1 / (index + 1). */
  pickZipf: <Item>(items: readonly Item[]) => Item
  /** Samples without replacement. `count` must not exceed `items.length`. */
  pickDistinct: <Item>(items: readonly Item[], count: number) => Item[]
  createUuid: () => string
}

const UUID_BYTE_COUNT = 16

/** The same `seed` gives the same sequence. Not for cryptographic use. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed

  // Uniform in [0, 1). SplitMix32: a Weyl sequence passed through the MurmurHash3 finalizer.
  function getFraction(): number {
    state = (state + 0x9e3779b9) | 0
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b)
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35)
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1))
  }

  function pickDistinct<Item>(items: readonly Item[], count: number): Item[] {
    const remainingItems = [...items]
    return Array.from({ length: count }, () => {
      const removedItems = remainingItems.splice(getInteger(0, remainingItems.length - 1), 1)
      return getItem(removedItems, 0)
    })
  }

  return {
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickUniform: items => getItem(items, getInteger(0, items.length - 1)),
    pickZipf: items => getItem(items, Math.floor((items.length + 1) ** getFraction()) - 1),
    pickDistinct,
    createUuid: () =>
      createUuid({ random: new Uint8Array(UUID_BYTE_COUNT).map(() => getInteger(0, 255)) }),
  }
}

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index]
  if (item === undefined) throw new RangeError(`items has no element at index ${index}`)
  return item
}
