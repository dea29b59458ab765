import { HIGHEST_DBM, LOWEST_DBM } from './levelRange';

/** Bucket `i` holds the levels from `LOWEST_DBM + i` up to the next whole dB. */
export const LEVEL_BUCKETS = HIGHEST_DBM - LOWEST_DBM;

/** Counts how often each bin was at each level. */
export class Density {
  /** Indexed by `bin * LEVEL_BUCKETS + bucket`. 16 bits would wrap after two hours of scanning. */
  readonly counts: Uint32Array;
  /** The buckets that each bin has reached, so that readers can skip the empty rest. */
  readonly lowestBucket: Uint8Array;
  readonly highestBucket: Uint8Array;
  frames = 0;

  constructor(readonly bins: number) {
    this.counts = new Uint32Array(bins * LEVEL_BUCKETS);
    this.lowestBucket = new Uint8Array(bins).fill(LEVEL_BUCKETS);
    this.highestBucket = new Uint8Array(bins);
  }

  add(levelsDbm: Float32Array): void {
    const { counts, lowestBucket, highestBucket } = this;
    for (let bin = 0; bin < levelsDbm.length; bin++) {
      const above = levelsDbm[bin] - LOWEST_DBM;
      const bucket = above < 0 ? 0 : above < LEVEL_BUCKETS ? above | 0 : LEVEL_BUCKETS - 1;
      counts[bin * LEVEL_BUCKETS + bucket]++;
      if (bucket < lowestBucket[bin]) lowestBucket[bin] = bucket;
      if (bucket > highestBucket[bin]) highestBucket[bin] = bucket;
    }
    this.frames++;
  }

  absorb(other: Density): void {
    const { counts, lowestBucket, highestBucket } = this;
    for (let bin = 0; bin < this.bins; bin++) {
      lowestBucket[bin] = Math.min(lowestBucket[bin], other.lowestBucket[bin]);
      highestBucket[bin] = Math.max(highestBucket[bin], other.highestBucket[bin]);
    }
    for (let cell = 0; cell < counts.length; cell++) counts[cell] += other.counts[cell];
    this.frames += other.frames;
  }
}
