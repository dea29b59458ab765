import { movingMean } from '../maths/filters';
import { meanOver } from '../maths/statistics';

/** In sigmas. Gaussian noise passes it in one sample of 30,000, and real noise less often. */
export const THRESHOLD = 4;
/** In sigmas. Two levels this close agree: noise alone parts them further one time in twenty. */
export const TOLERANCE = THRESHOLD / 2;

/** Until a second frame shows better. Real units have 1.7 to 3.4 dB. */
export const ASSUMED_SIGMA_DB = 3;
/** A clamped floor measures zero, yet noise still pokes through. */
const MIN_SIGMA_DB = 1.8;
export const MAX_SIGMA_DB = 3.6;
/** No noise varies this much. An FM station on narrow bins does, as it swings through them. */
const RAGGED_DB = 4.2;
/** A carrier that comes and goes makes fewer bins vary as much. */
const MIN_RAGGED_BINS = 5;

/** With the 13 bins that are pooled, these give 200 samples, and a sigma good to a tenth. */
const VARIATION_FRAMES = 16;
const POOLED_REACH = 6;
/** Sigma over the mean size of a sum of four Gaussian samples, as a change between neighbours is. */
const SIGMA_PER_CHANGE = Math.sqrt(Math.PI / 8);
/** A larger change is a signal switching. */
const MAX_CHANGE_DB = 17;

/** The sigma of a median of `samples`, as a share of one sample's. */
export const medianError = (samples: number): number => Math.min(1, 1.25 / Math.sqrt(samples));

/** The same for an average over `length` frames, which is as calm as a plain one twice as long. */
export const averageError = (frames: number, length: number): number =>
  1 / Math.sqrt(Math.min(frames, 2 * length - 1));

/**
 * How much each bin varies, as a sigma, after frame number `frame`. It comes from how a bin changes
 * between frames beyond its neighbour, so that neither a rack of carriers nor a fade inflates it.
 */
export function variationWith(
  variationDb: Float32Array,
  lastDbm: Float32Array,
  rawDbm: Float32Array,
  isSignal: Uint8Array,
  frame: number,
): Float32Array {
  if (frame === 1) return variationDb;
  const next = variationDb.slice();
  const share = 1 / Math.min(frame, VARIATION_FRAMES);
  for (let bin = 1; bin < rawDbm.length; bin++) {
    // A carrier hardly varies, and says nothing of the noise beside it.
    if (isSignal[bin] | isSignal[bin - 1]) continue;
    let change = rawDbm[bin] - lastDbm[bin] - (rawDbm[bin - 1] - lastDbm[bin - 1]);
    if (change < 0) change = -change;
    if (change > MAX_CHANGE_DB) change = MAX_CHANGE_DB;
    next[bin] += (change * SIGMA_PER_CHANGE - next[bin]) * share;
  }
  return next;
}

/** The noisier side decides, so that a clamped floor does not vouch for a TV channel's edge. */
export function localSigma(variationDb: Float32Array): Float32Array {
  const bins = variationDb.length;
  const pooled = movingMean(variationDb, POOLED_REACH);
  const sigmaDb = new Float32Array(bins);
  for (let bin = 0; bin < bins; bin++) {
    const left = pooled[bin > POOLED_REACH ? bin - POOLED_REACH : 0];
    const right = pooled[bin + POOLED_REACH < bins ? bin + POOLED_REACH : bins - 1];
    const sigma = left > right ? left : right;
    sigmaDb[bin] = sigma < MIN_SIGMA_DB ? MIN_SIGMA_DB : sigma;
  }
  return sigmaDb;
}

export function isRagged(variationDb: Float32Array, first: number, last: number): boolean {
  return last - first + 1 >= MIN_RAGGED_BINS && meanOver(variationDb, first, last) > RAGGED_DB;
}
