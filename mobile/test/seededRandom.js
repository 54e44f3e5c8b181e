const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns `chooseItem(items)`, driven by a Lehmer generator: one seed always gives one sequence. */
export function createSeededChooser(seed) {
  let state = seed;
  return (items) => {
    state = (state * MULTIPLIER) % MODULUS;
    return items[state % items.length];
  };
}
