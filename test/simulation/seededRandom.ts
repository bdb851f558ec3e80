import { createHash } from 'node:crypto';

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  drawInteger(exclusiveMaximum: number): number {
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return digest.readUInt32BE() % exclusiveMaximum;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)]!;
  }

  pickWeighted<Item>(entries: [weight: number, item: Item][]): Item {
    return this.pickItem(entries.flatMap(([weight, item]) => Array(weight).fill(item)));
  }
}
