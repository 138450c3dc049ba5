import { mix } from '../../../engine/meter/hash';

export type Random = () => number;

/** Numbers from 0 up to 1, the same ones on every run. */
export function seededRandom(seed: number): Random {
  let count = 0;
  return () => mix(mix(seed, count++), seed) / 2 ** 30;
}

export function shuffled<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, key: random() }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}
