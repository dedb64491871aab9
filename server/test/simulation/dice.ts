import { createCipheriv, createHash } from 'node:crypto';

/** All the chance in one run, drawn from its seed. */
export class Dice {
  private readonly stream;

  constructor(seed: number) {
    const key = createHash('sha256').update(String(seed)).digest();
    this.stream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  }

  readonly bytes = (count: number): Buffer => this.stream.update(Buffer.alloc(count));
  readonly fraction = (): number => this.bytes(4).readUInt32BE() / 2 ** 32;

  below(bound: number): number {
    return Math.floor(this.fraction() * bound);
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(items.length)];
  }
}
