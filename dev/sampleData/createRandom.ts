/** Returns a number in `[min, max)`. */
export type DrawNumber = (min: number, max: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park–Miller generator. `seed` is a positive integer; equal seeds give equal sequences. */
export function createRandom(seed: number): DrawNumber {
  let state = seed;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
