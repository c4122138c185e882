/** Returns a uniform value in [0, 1). */
export type RandomSource = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator. Equal values of `seed` give equal sequences. */
export function createSeededRandom(seed: number): RandomSource {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const generateValue = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
  // The first two outputs are small for a small seed.
  generateValue();
  generateValue();
  return generateValue;
}

/** Returns up to `count` distinct items in random order. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: RandomSource,
): Item[] {
  const remaining = [...items];
  const sample: Item[] = [];
  while (sample.length < count && remaining.length > 0) {
    sample.push(
      ...remaining.splice(Math.floor(random() * remaining.length), 1),
    );
  }
  return sample;
}
