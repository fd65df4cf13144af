/** Random choices that are the same for the same seed. */
export type Chance = {
  happens(probability: number): boolean;
  below(limit: number): number;
  oneOf<Item>(items: ArrayLike<Item>): Item;
};

// Park and Miller's generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export function createChance(seed: number): Chance {
  let state = seed;
  function next(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  const below = (limit: number): number => Math.floor(next() * limit);
  return {
    happens: (probability) => next() < probability,
    below,
    oneOf: (items) => items[below(items.length)],
  };
}
