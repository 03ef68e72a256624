import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { RandomSource } from '../domain/random';

export function createSeededRandom(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // Without a jump, the first outputs of consecutive seeds are correlated.
  generator.jump();
  return () => uniformFloat64(generator);
}
