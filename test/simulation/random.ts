import { hash } from 'node:crypto';

/** The only source of randomness that affects a run. */
export function createRandom(seed: number) {
  let drawCount = 0;

  /** In [0, 1). */
  function drawFraction() {
    return hash('sha256', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are included. */
  function drawInteger(min: number, max: number) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    /** Returns undefined for an empty list. */
    pickItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)],
    pickWeighted<Item>(entries: readonly (readonly [Item, weight: number])[]): Item {
      let remainder = drawFraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      for (const [item, weight] of entries) {
        remainder -= weight;
        if (remainder < 0) return item;
      }
      throw new Error('entries has no positive weight');
    },
  };
}

export type Random = ReturnType<typeof createRandom>;
