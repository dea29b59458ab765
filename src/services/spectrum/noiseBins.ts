import { averageErrorDb } from './binMemory';
import type { Reading } from './signalDetector';
import { percentile } from './statistics';

/** Two gaps of 3 bins, or one wider one. A lone notch is not taken for the noise. */
const MIN_GAP_BINS = 5;
/** Within this of the lowest gaps lie slopes, dips and band changes. Signals lie higher. */
const QUIET_DB = 9;
/** A bin beside a signal, and this far over its other neighbour, lies on that signal's skirt. */
const SKIRT_DB = 4;
/** Noise bins lie this close to the noise level, beyond the error of their average. */
const NOISE_WITHIN_DB = 3;
const NOISE_WITHIN_ERRORS = 2;
const DEEP_ERRORS = 3;
const MIN_DEEP_BINS = 3;

/** The noise's average level, however little of the span the signals leave to it. */
export function noiseLevel({ groundDbm }: Reading): number {
  const quietDbm = lowestGapLevel(groundDbm) + QUIET_DB;
  const quiet = new Float32Array(groundDbm.length);
  let count = 0;
  for (let bin = 0; bin < groundDbm.length; bin++) {
    const level = groundDbm[bin];
    if (level >= quietDbm) continue;
    const left = bin > 0 ? groundDbm[bin - 1] : -Infinity;
    const right = bin < groundDbm.length - 1 ? groundDbm[bin + 1] : -Infinity;
    // Where gaps are narrow, as many bins lie on the signals' skirts as on the noise.
    const isSkirt =
      (left >= quietDbm && level - right > SKIRT_DB) ||
      (right >= quietDbm && level - left > SKIRT_DB);
    if (!isSkirt) quiet[count++] = level;
  }
  return percentile(quiet.subarray(0, count), 0.5);
}

/** The bins that lie at the noise level, and hold no lasting signal. */
export function noiseBins(reading: Reading, levelDbm = noiseLevel(reading)): number[] {
  const { groundDbm, isLasting, memory } = reading;
  return Array.from(groundDbm.keys()).filter((bin) => {
    const withinDb = NOISE_WITHIN_DB + NOISE_WITHIN_ERRORS * averageErrorDb(memory, bin);
    return isLasting[bin] === 0 && Math.abs(groundDbm[bin] - levelDbm) <= withinDb;
  });
}

/** True when a few bins show that the real noise lies far below a floor. */
export function liesOnSignals(floorDbm: number, { groundDbm, memory }: Reading): boolean {
  const deepDbm = floorDbm - QUIET_DB;
  let deep = 0;
  for (let bin = 0; bin < groundDbm.length && deep < MIN_DEEP_BINS; bin++) {
    if (groundDbm[bin] > deepDbm) continue;
    if (groundDbm[bin] + DEEP_ERRORS * averageErrorDb(memory, bin) <= deepDbm) deep++;
  }
  return deep === MIN_DEEP_BINS;
}

/** The lowest level under which enough bins lie in runs of three or more. */
function lowestGapLevel(levels: Float32Array): number {
  const lowest = new Float32Array(MIN_GAP_BINS).fill(Infinity);
  let limit = Infinity;
  for (let bin = 0; bin < levels.length; bin++) {
    if (levels[bin] >= limit) continue;
    let level = Infinity;
    for (let first = Math.max(0, bin - 2); first <= bin && first + 2 < levels.length; first++) {
      level = Math.min(level, Math.max(levels[first], levels[first + 1], levels[first + 2]));
    }
    if (level >= limit) continue;
    lowest[MIN_GAP_BINS - 1] = level;
    limit = lowest.sort()[MIN_GAP_BINS - 1];
  }
  return limit;
}
