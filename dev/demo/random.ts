export type Random = ReturnType<typeof createRandom>;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same seed gives the same sequence on every machine. */
export function createRandom(seed: number) {
  let state = seed;

  /** min and max are inclusive. */
  function getInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  function sampleItems<Item>(items: readonly Item[], count: number): Item[] {
    const remainingItems = [...items];
    return Array.from({length: count}).flatMap(() =>
      remainingItems.splice(getInteger(0, remainingItems.length - 1), 1),
    );
  }

  return {getInteger, sampleItems};
}
