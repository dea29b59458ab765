import { movingMean } from './filters';

/** What a scan has learnt about each bin. Every array has one entry a bin. */
export type BinMemory = Record<
  | 'lastDbm'
  | 'averageDbm'
  /** How many frames the average is worth. Its error is the sigma over the root of this. */
  | 'weight'
  /** The run of departures from the average, in sigmas, with their sign. */
  | 'drift'
  /** How much this bin varies from frame to frame, as a sigma. */
  | 'variationDb'
  /** The sigma of the noise around it. */
  | 'sigmaDb',
  Float32Array
>;

/** Real units show 1.7 to 3.4 dB. A clamped floor measures zero, yet noise still pokes through. */
const MIN_SIGMA_DB = 1.8;
const MAX_SIGMA_DB = 3.6;
const ASSUMED_SIGMA_DB = 3;
const VARIATION_FRAMES = 16;
const POOLED_REACH = 6;
/** Sigma over the mean absolute difference of two Gaussian samples. */
const SIGMA_PER_CHANGE = Math.sqrt(Math.PI) / 2;
/** A larger change is a signal switching, which once over must not pass for variation. */
const MAX_CHANGE_DB = 12;

const AVERAGED_FRAMES = 32;
/** In sigmas. One frame counts for no more, so a burst leaves little mark on the average. */
const MAX_DEPARTURE = 4.2;
/** A cumulative-sum test: what departures exceed the allowance by is added up, to the limit. */
const DRIFT_ALLOWANCE = 1;
const DRIFT_LIMIT = 6;

export function emptyMemory(bins: number): BinMemory {
  const filled = (value: number): Float32Array => new Float32Array(bins).fill(value);
  const [zeros, sigmaDb] = [filled(0), filled(ASSUMED_SIGMA_DB)];
  return {
    lastDbm: zeros,
    averageDbm: zeros,
    weight: zeros,
    drift: zeros,
    variationDb: sigmaDb,
    sigmaDb,
  };
}

export function sliceMemory(memory: BinMemory, from: number, to: number): BinMemory {
  const entries = Object.entries(memory).map(([name, values]) => [name, values.subarray(from, to)]);
  return Object.fromEntries(entries) as BinMemory;
}

/** Each bin's average with one more frame. It starts again where the level has changed for good. */
export function averageWith(
  memory: BinMemory,
  rawDbm: Float32Array,
): Pick<BinMemory, 'averageDbm' | 'weight' | 'drift'> {
  const bins = rawDbm.length;
  const { variationDb, sigmaDb } = memory;
  const averageDbm = memory.averageDbm.slice();
  const weight = memory.weight.slice();
  const drift = new Float32Array(bins);
  const driftBefore = memory.drift;
  for (let bin = 0; bin < bins; bin++) {
    const own = variationDb[bin];
    const sigma = own > sigmaDb[bin] ? own : sigmaDb[bin];
    let departure = (rawDbm[bin] - averageDbm[bin]) / sigma;
    if (departure > MAX_DEPARTURE) departure = MAX_DEPARTURE;
    else if (departure < -MAX_DEPARTURE) departure = -MAX_DEPARTURE;

    const before = driftBefore[bin];
    const rise = (before > 0 ? before : 0) + departure - DRIFT_ALLOWANCE;
    const fall = (before < 0 ? before : 0) + departure + DRIFT_ALLOWANCE;
    const frames = weight[bin] + 1;
    if (frames === 1 || rise > DRIFT_LIMIT || fall < -DRIFT_LIMIT) {
      averageDbm[bin] = rawDbm[bin];
      weight[bin] = 1;
      continue;
    }
    if (rise > 0) drift[bin] = rise;
    else if (fall < 0) drift[bin] = fall;
    averageDbm[bin] += (departure * sigma) / (frames < AVERAGED_FRAMES ? frames : AVERAGED_FRAMES);
    // An exponential average is as calm as a plain one of twice its length.
    if (frames < 2 * AVERAGED_FRAMES) weight[bin] = frames;
  }
  return { averageDbm, weight, drift };
}

/**
 * The sigmas after a scan's frame number `frame`, from 1. They come from how bins change between
 * frames, since the differences between neighbours measure the carriers where these stand close.
 */
export function spreadWith(
  memory: BinMemory,
  rawDbm: Float32Array,
  isSignal: Uint8Array,
  frame: number,
): Pick<BinMemory, 'variationDb' | 'sigmaDb'> {
  if (frame === 1) return { variationDb: memory.variationDb, sigmaDb: memory.sigmaDb };
  const bins = rawDbm.length;
  const { lastDbm } = memory;
  const variationDb = memory.variationDb.slice();
  const sigmaDb = memory.sigmaDb.slice();
  const share = 1 / Math.min(frame, VARIATION_FRAMES);
  for (let bin = 0; bin < bins; bin++) {
    let change = rawDbm[bin] - lastDbm[bin];
    if (change < 0) change = -change;
    if (change > MAX_CHANGE_DB) change = MAX_CHANGE_DB;
    const own = (variationDb[bin] += (change * SIGMA_PER_CHANGE - variationDb[bin]) * share);
    // A carrier hardly varies, and says nothing of the noise beside it.
    if (isSignal[bin] === 0) sigmaDb[bin] = own;
  }

  // The noisier side decides, so that a clamped floor does not vouch for a TV channel's edge.
  const pooled = movingMean(sigmaDb, POOLED_REACH);
  for (let bin = 0; bin < bins; bin++) {
    const left = pooled[bin > POOLED_REACH ? bin - POOLED_REACH : 0];
    const right = pooled[bin + POOLED_REACH < bins ? bin + POOLED_REACH : bins - 1];
    const sigma = left > right ? left : right;
    sigmaDb[bin] =
      sigma < MIN_SIGMA_DB ? MIN_SIGMA_DB : sigma > MAX_SIGMA_DB ? MAX_SIGMA_DB : sigma;
  }
  return { variationDb, sigmaDb };
}

/** How far the average at a bin may be off, as a sigma. */
export function averageErrorDb({ variationDb, sigmaDb, weight }: BinMemory, bin: number): number {
  return Math.max(variationDb[bin], sigmaDb[bin]) / Math.sqrt(weight[bin]);
}
