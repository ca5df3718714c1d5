/** Returns a whole number from 0 up to, but not including, `bound`. */
export type Random = (bound: number) => number;

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Park and Miller's generator. Its products fit a double exactly, so every engine agrees. */
export function createRandom(seed: number): Random {
  let state = ((Math.imul(seed, 0x9e3779b1) >>> 0) % (MODULUS - 1)) + 1;
  return (bound) => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state % bound) | 0;
  };
}

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last--) {
    const chosen = random(last + 1);
    const item = result[chosen]!;
    result[chosen] = result[last]!;
    result[last] = item;
  }
  return result;
}

export const pick = <T>(items: readonly T[], random: Random): T => items[random(items.length)]!;

// Math.log may differ in its last digit between engines. Partial sums of the harmonic series give
// the same distribution with addition and division alone, which every engine rounds alike.
const QUANTILES = [1 / 1024];
for (let left = 1023; left > 0; left--) QUANTILES.push(QUANTILES[QUANTILES.length - 1]! + 1 / left);

/** Exponentially distributed, with a mean of 1. */
export const exponential = (random: Random): number => pick(QUANTILES, random);
