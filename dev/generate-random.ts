import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface RandomSource {
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  /** Returns `true` with `probability`, a number in [0, 1]. */
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  createUuid(): string;
}

export function createRandomSource(seed: number): RandomSource {
  const generator = mersenne(seed);
  const getInteger = (minimum: number, maximum: number) =>
    uniformInt(generator, minimum, maximum);
  const getHex = (digitCount: number) =>
    getInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');

  return {
    getInteger,
    getBoolean: (probability) => uniformFloat64(generator) < probability,
    pickItem(items) {
      const item = items[getInteger(0, Math.max(0, items.length - 1))];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    createUuid: () =>
      `${getHex(8)}-${getHex(4)}-4${getHex(3)}-a${getHex(3)}-${getHex(6)}${getHex(6)}`,
  };
}
