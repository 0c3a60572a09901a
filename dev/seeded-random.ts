import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Returns a generator of uniform numbers between 0 and 1, both excluded. */
export function createRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  // The first outputs of nearby seeds are nearly equal.
  generator.unsafeJump?.();
  return () => unsafeUniformIntDistribution(1, 2 ** 30 - 1, generator) / 2 ** 30;
}

export function sampleNormal(random: () => number): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}
