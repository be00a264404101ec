const MULTIPLIER = 48271;
const MODULUS = 2147483647;

/** Returns a seeded Lehmer generator. Ratios lie strictly between 0 and 1. */
export function createRandom(seed) {
  let state = seed;
  function nextRatio() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return { nextRatio, nextIndex: count => (nextRatio() * count) | 0 };
}
