import { LEVEL_STEPS } from './amplitude';

export const LEVEL_BUCKETS = 64;
const STEPS_PER_BUCKET = LEVEL_STEPS / LEVEL_BUCKETS;

/** Counts how often each bin was at each level. */
export class Density {
  /** Indexed by `bin * LEVEL_BUCKETS + bucket`. 16 bits would wrap after two hours of scanning. */
  readonly counts: Uint32Array;
  /** The buckets that each bin has reached, so that readers can skip the empty rest. */
  readonly lowestBucket: Uint8Array;
  readonly highestBucket: Uint8Array;
  frames = 0;

  constructor(bins: number) {
    this.counts = new Uint32Array(bins * LEVEL_BUCKETS);
    this.lowestBucket = new Uint8Array(bins).fill(LEVEL_BUCKETS);
    this.highestBucket = new Uint8Array(bins);
  }

  add(levelSteps: Uint8Array): void {
    const { counts, lowestBucket, highestBucket } = this;
    for (let bin = 0; bin < levelSteps.length; bin++) {
      const bucket = (levelSteps[bin] / STEPS_PER_BUCKET) | 0;
      counts[bin * LEVEL_BUCKETS + bucket]++;
      if (bucket < lowestBucket[bin]) lowestBucket[bin] = bucket;
      if (bucket > highestBucket[bin]) highestBucket[bin] = bucket;
    }
    this.frames++;
  }
}
