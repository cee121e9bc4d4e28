import { createHash } from 'node:crypto';

/** Returns an integer in [0, limit) that depends only on `seed`. */
export function pickNumber(seed: string, limit: number): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() % limit;
}

export function pickItem<Item>(seed: string, items: readonly Item[]): Item {
  return items[pickNumber(seed, items.length)]!;
}
