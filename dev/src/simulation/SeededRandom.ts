import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export class SeededRandom {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // The first outputs of consecutive seeds are correlated.
    this.generator.jump();
  }

  getInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  getBoolean(percentage: number): boolean {
    return this.getInteger(1, 100) <= percentage;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? items[this.getInteger(0, items.length - 1)] : undefined;
  }

  createUuid(): string {
    return 'xxxxxxxx-0000-4000-8000-00000000xxxx'.replace(/x/g, () =>
      this.getInteger(0, 15).toString(16),
    );
  }
}
