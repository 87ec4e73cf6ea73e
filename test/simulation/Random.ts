import {createHash} from 'node:crypto';

/** A reproducible stream of random values. Streams with different `seed`s are independent. */
export class Random {
  private readonly seed: string;
  private drawCount = 0;

  constructor(seed: string) {
    this.seed = seed;
  }

  /** Both bounds are included. */
  drawInteger(min: number, max: number): number {
    return min + (this.drawBytes().readUIntBE(0, 6) % (max - min + 1));
  }

  drawBoolean(truePercent = 50): boolean {
    return this.drawInteger(1, 100) <= truePercent;
  }

  drawUuid(): string {
    return this.drawBytes()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }

  /** Returns undefined if `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)];
  }

  pickWeightedItem<Item extends {weight: number}>(items: Item[]): Item {
    return this.pickItem(items.flatMap(item => Array(item.weight).fill(item)));
  }

  /** Returns one or two of the properties of `fields`. */
  pickFields<Fields extends object>(fields: Fields): Partial<Fields> {
    const entries = Object.entries(fields);
    return Object.fromEntries([
      this.pickItem(entries),
      this.pickItem(entries),
    ]) as Partial<Fields>;
  }

  drawBytes(): Buffer {
    this.drawCount += 1;
    return createHash('sha256')
      .update(`${this.seed}/${this.drawCount}`)
      .digest();
  }
}
