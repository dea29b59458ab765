import { LONG_FRAMES, SHORT_FRAMES } from '../detect/binMemory';
import type { Detection } from '../detect/detector';
import { ASSUMED_SIGMA_DB, averageError, medianError, THRESHOLD } from '../detect/noiseModel';
import { mean, median } from '../maths/statistics';

export interface NoiseLevel {
  /** The median of the noise in this frame. */
  noiseDbm: number;
  /** How far that lies over the long average of the same bins. */
  shiftDb: number;
}

/** Two gaps of 3 bins, or one wider one. A lone notch is not taken for the noise. */
const MIN_GAP_BINS = 5;
/** Just over the 5 dB step where a unit changes band, and well under a channel that is 6 dB up. */
const QUIET_DB = 5.25;
/** The median of this many is good to 0.6 dB by itself. */
const ENOUGH_BINS = 36;
/** Three bins this far under a level are more than a dip in the noise. */
const DEEP_DB = 9;
const MIN_DEEP_BINS = 3;

/** History says where the noise is, and this frame how high. */
export function noiseLevel(detection: Detection): NoiseLevel {
  const bins = quietBins(detection);
  const nowDbm = median(levelsAt(detection.rawDbm, bins));
  const noiseDbm = bins.length < ENOUGH_BINS ? refined(nowDbm, bins, detection) : nowDbm;
  return { noiseDbm, shiftDb: noiseDbm - median(levelsAt(detection.longDbm, bins)) };
}

/** Each average in turn, moved as the whole span has moved, calms a level for as long as it agrees. */
function refined(nowDbm: number, bins: number[], detection: Detection): number {
  const { frame, rawDbm, shortDbm, longDbm, sigmaDb } = detection;
  const leewayDb = THRESHOLD * medianError(bins.length) * mean(levelsAt(sigmaDb, bins));
  const [byShortDbm, byLongDbm] = [shortDbm, longDbm].map(
    (average) =>
      median(levelsAt(average, bins)) + median(rawDbm.map((level, bin) => level - average[bin])),
  );
  if (Math.abs(byShortDbm - nowDbm) > leewayDb) return nowDbm;
  const agrees = Math.abs(byLongDbm - byShortDbm) <= leewayDb * averageError(frame, SHORT_FRAMES);
  return agrees ? byLongDbm : byShortDbm;
}

/** True when a few bins, now or over time, show that the real noise lies far below a level. */
export function liesOnSignals(
  levelDbm: number,
  { frame, rawDbm, longDbm, sigmaDb }: Detection,
  shiftDb: number,
): boolean {
  const longError = averageError(frame, LONG_FRAMES);
  const deepDbm = levelDbm - DEEP_DB;
  let deep = 0;
  for (let bin = 0; bin < rawDbm.length; bin++) {
    const limitDb = THRESHOLD * sigmaDb[bin];
    if (rawDbm[bin] + limitDb <= deepDbm || longDbm[bin] + shiftDb + longError * limitDb <= deepDbm)
      deep++;
  }
  return deep >= MIN_DEEP_BINS;
}

/** The bins near the lowest gaps of the long average, less those that hold a burst now. */
function quietBins({ rawDbm, longDbm }: Detection): number[] {
  const quietDbm = lowestGapLevel(longDbm) + QUIET_DB;
  const quiet: number[] = [];
  for (let bin = 0; bin < longDbm.length; bin++) if (longDbm[bin] <= quietDbm) quiet.push(bin);
  const burstDbm = lowestGapLevel(levelsAt(rawDbm, quiet)) + THRESHOLD * ASSUMED_SIGMA_DB;
  return quiet.filter((bin) => rawDbm[bin] <= burstDbm);
}

function levelsAt(levels: Float32Array, bins: readonly number[]): Float32Array {
  const picked = new Float32Array(bins.length);
  for (let at = 0; at < bins.length; at++) picked[at] = levels[bins[at]];
  return picked;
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
