import { movingMean } from './filters';

/** Real units show 1.7 to 3.4 dB. A clamped floor measures zero, yet noise still pokes through. */
const MIN_SIGMA_DB = 1.8;
const MAX_SIGMA_DB = 3.6;
const ASSUMED_SIGMA_DB = 3;
const MEMORY_FRAMES = 16;
const POOLED_REACH = 6;
/** Sigma over the mean absolute difference of two Gaussian samples. */
const SIGMA_PER_CHANGE = Math.sqrt(Math.PI) / 2;
/** A larger change is a wide signal switching, and must not pass for noise. */
const MAX_CHANGE_DB = 12;

/**
 * Follows the noise's sigma at each bin. It is taken from how bins change between frames, since
 * the differences between neighbours measure the carriers wherever these stand close together.
 */
export class NoiseSpread {
  sigmaDb: Float32Array;
  private readonly perBinDb: Float32Array;
  private frames = 1;

  constructor(bins: number) {
    this.perBinDb = new Float32Array(bins).fill(ASSUMED_SIGMA_DB);
    this.sigmaDb = this.perBinDb.slice();
  }

  learn(
    before: Float32Array,
    now: Float32Array,
    wasSignal: Uint8Array,
    isSignal: Uint8Array,
  ): void {
    const { perBinDb, sigmaDb } = this;
    const bins = now.length;
    this.frames = Math.min(this.frames + 1, MEMORY_FRAMES);
    const weight = 1 / this.frames;
    for (let bin = 0; bin < bins; bin++) {
      if (wasSignal[bin] | isSignal[bin]) {
        perBinDb[bin] = sigmaDb[bin];
        continue;
      }
      let change = now[bin] - before[bin];
      if (change < 0) change = -change;
      if (change > MAX_CHANGE_DB) change = MAX_CHANGE_DB;
      perBinDb[bin] += (change * SIGMA_PER_CHANGE - perBinDb[bin]) * weight;
    }

    // The noisier side decides, so that a clamped floor does not vouch for a TV channel's edge.
    const pooled = movingMean(perBinDb, POOLED_REACH);
    this.sigmaDb = new Float32Array(bins);
    for (let bin = 0; bin < bins; bin++) {
      const left = pooled[bin > POOLED_REACH ? bin - POOLED_REACH : 0];
      const right = pooled[bin + POOLED_REACH < bins ? bin + POOLED_REACH : bins - 1];
      const sigma = left > right ? left : right;
      this.sigmaDb[bin] =
        sigma < MIN_SIGMA_DB ? MIN_SIGMA_DB : sigma > MAX_SIGMA_DB ? MAX_SIGMA_DB : sigma;
    }
  }
}
