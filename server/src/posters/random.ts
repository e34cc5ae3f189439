import {createHash} from 'node:crypto';

/** A deterministic pseudorandom sequence. */
export interface Random {
  nextFloat(minimum: number, maximum: number): number;
  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number;
  nextBoolean(probability?: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  // A 32-bit linear congruential generator: only its high bits affect the results.
  const nextFloat = (minimum: number, maximum: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
  return {
    nextFloat,
    nextInteger: (minimum, maximum) => Math.floor(nextFloat(minimum, maximum + 1)),
    nextBoolean: (probability = 0.5) => nextFloat(0, 1) < probability,
    pickItem: items => items[Math.floor(nextFloat(0, items.length))],
  };
}
