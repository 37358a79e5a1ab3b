import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs of nearby seeds are correlated until the state is mixed.
  generator.jump();
  const pickInteger = (min: number, max: number) =>
    uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: items => items[pickInteger(0, items.length - 1)],
  };
}
