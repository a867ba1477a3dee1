/** Returns a Park-Miller generator of numbers in [0, 1). `seed` must be a positive integer. */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = seed % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
