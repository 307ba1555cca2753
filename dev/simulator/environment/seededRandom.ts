import { type RandomGenerator, unsafeUniformIntDistribution, mersenne } from 'pure-rand';

const PROBABILITY_STEP_COUNT = 1_000_000;

export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  /** Returns true with the given `probability`. */
  getBoolean(probability: number): boolean {
    return this.getInteger(1, PROBABILITY_STEP_COUNT) <= probability * PROBABILITY_STEP_COUNT;
  }

  readonly getBytes = (byteCount: number): Uint8Array =>
    Uint8Array.from({ length: byteCount }, () => this.getInteger(0, 0xff));
}
