import { noiseFloor } from './noiseFloor';
import { NoiseSpread } from './noiseSpread';
import { Relief } from './relief';

/** A frame's measured levels, and what was learnt about them. */
export interface Reading {
  rawDbm: Float32Array;
  /** 1 at each bin of a clear, narrow signal. */
  isSignal: Uint8Array;
  sigmaDb: Float32Array;
}

// Heights are in sigmas of the local noise unless their name says dB.
const STRONG_HEIGHT = 3.9;
const SKIRT_HEIGHT = 3.2;
/** A spike this tall and this steep is kept whatever the noise is thought to be. */
const SPIKE_DB = 15;
const SPIKE_REACH = 3;

const AVERAGED_FRAMES = 8;
const MIN_AVERAGED_FRAMES = 3;
/** In sigmas of the averaged noise. */
const STEADY_HEIGHT = 4.6;
const STEADY_MIN_DB = 4;
/** A steady signal must also show this much in the frame at hand, so that it goes when it stops. */
const PRESENT_HEIGHT = 1;
/** One burst may count for no more than this in the average. */
const AVERAGED_MAX_HEIGHT = 5;

/** Finds the narrow signals in each frame of one scan: strong ones at once, weak ones over time. */
export class SignalDetector {
  private readonly spread: NoiseSpread;
  private readonly averageHeightDb: Float32Array;
  /** The variance that noise keeps in the average, as a share of its own. */
  private averageVariance = 1;
  private frames = 0;
  private previousDbm?: Float32Array;
  private wasSignal: Uint8Array;

  constructor(bins: number) {
    this.spread = new NoiseSpread(bins);
    this.averageHeightDb = new Float32Array(bins);
    this.wasSignal = new Uint8Array(bins);
  }

  read(rawDbm: Float32Array): Reading {
    const { sigmaDb } = this.spread;
    const reading = { rawDbm, sigmaDb, isSignal: new Uint8Array(rawDbm.length) };
    const relief = new Relief(rawDbm, this.wasSignal);
    markStrong(reading, relief);
    this.average(reading, relief);
    if (this.frames >= MIN_AVERAGED_FRAMES) this.markSteady(reading, relief);

    const { previousDbm, wasSignal } = this;
    if (previousDbm) this.spread.learn(previousDbm, rawDbm, wasSignal, reading.isSignal);
    this.previousDbm = rawDbm;
    this.wasSignal = reading.isSignal;
    return reading;
  }

  private average({ rawDbm, sigmaDb }: Reading, { envelope }: Relief): void {
    const { averageHeightDb } = this;
    const weight = 1 / Math.min(++this.frames, AVERAGED_FRAMES);
    this.averageVariance = this.averageVariance * (1 - weight) ** 2 + weight ** 2;
    for (let bin = 0; bin < rawDbm.length; bin++) {
      const height = rawDbm[bin] - envelope[bin];
      const limit = AVERAGED_MAX_HEIGHT * sigmaDb[bin];
      averageHeightDb[bin] += ((height < limit ? height : limit) - averageHeightDb[bin]) * weight;
    }
  }

  private markSteady({ isSignal, sigmaDb }: Reading, relief: Relief): void {
    const { averageHeightDb } = this;
    const averaged = new Relief(averageHeightDb, this.wasSignal);
    const { envelope } = averaged;
    const shrink = Math.sqrt(this.averageVariance);
    for (let bin = 0; bin < isSignal.length; bin++) {
      const excess = averageHeightDb[bin] - envelope[bin];
      if (excess < STEADY_MIN_DB || isSignal[bin]) continue;
      const sigma = sigmaDb[bin];
      const needed = Math.max(STEADY_MIN_DB, STEADY_HEIGHT * sigma * shrink);
      if (!averaged.exceeds(bin, needed, sigma * shrink)) continue;
      if (relief.exceeds(bin, PRESENT_HEIGHT * sigma, sigma)) isSignal[bin] = 1;
      // A signal that stopped is forgotten in a frame or two.
      else averageHeightDb[bin] -= excess / 3;
    }
  }
}

function markStrong({ rawDbm, isSignal, sigmaDb }: Reading, relief: Relief): void {
  const { envelope } = relief;
  const spikeDbm = noiseFloor(rawDbm) + SPIKE_DB;
  const stands = (bin: number, height: number): boolean =>
    relief.exceeds(bin, height * sigmaDb[bin], sigmaDb[bin]);

  for (let bin = 0; bin < rawDbm.length; bin++) {
    const level = rawDbm[bin];
    if (level - envelope[bin] < STRONG_HEIGHT * sigmaDb[bin] || isSignal[bin]) continue;
    const isSpike = level >= spikeDbm && fallsAway(rawDbm, bin, -1) && fallsAway(rawDbm, bin, 1);
    if (!isSpike && !stands(bin, STRONG_HEIGHT)) continue;
    isSignal[bin] = 1;
    // Past the frame's ends isSignal reads undefined, which ends the skirt.
    for (let left = bin - 1; isSignal[left] === 0 && stands(left, SKIRT_HEIGHT); left--) {
      isSignal[left] = 1;
    }
    for (let right = bin + 1; isSignal[right] === 0 && stands(right, SKIRT_HEIGHT); right++) {
      isSignal[right] = 1;
    }
  }
}

function fallsAway(rawDbm: Float32Array, bin: number, direction: number): boolean {
  for (let distance = 1; distance <= SPIKE_REACH; distance++) {
    if (rawDbm[bin + direction * distance] <= rawDbm[bin] - SPIKE_DB) return true;
  }
  return false;
}
