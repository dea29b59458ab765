import { averageErrorDb } from '../binMemory';
import type { Reading } from '../signalDetector';
import { toPower } from '../statistics';
import { hillsOf, type Hill } from './hills';
import type { Signal } from './signal';

export interface NarrowSignal extends Signal {
  /** Whether its height is the average's, or only this frame's. */
  isLasting: boolean;
}

/** Two signals in one run of bins need a valley between them: this deep, and deeper than noise. */
const MIN_VALLEY_DB = 5;
const VALLEY_ERRORS = 4.1;
/** A bin this far over its average holds a burst, even if it also holds a lasting signal. */
const BURST_DB = 12;

/** One signal for each hill among the bins that the detector marked. */
export function narrowSignals(reading: Reading): NarrowSignal[] {
  const { rawDbm, isSignal, isLasting, memory } = reading;
  const { averageDbm, sigmaDb } = memory;
  const isBurst = (bin: number): boolean =>
    isSignal[bin] === 1 && (isLasting[bin] === 0 || rawDbm[bin] - averageDbm[bin] >= BURST_DB);
  // The average shows a shape best, but knows nothing of a burst or of the holes in one.
  const isAveraged = (bin: number): boolean =>
    isSignal[bin] === 1 ? !isBurst(bin) : !isBurst(bin - 1) && !isBurst(bin + 1);
  const isValley = (bin: number, depthDb: number): boolean =>
    depthDb >= VALLEY_ERRORS * (isAveraged(bin) ? averageErrorDb(memory, bin) : sigmaDb[bin]);
  const shapeDbm = rawDbm.slice();
  const signals: NarrowSignal[] = [];

  for (let first = isSignal.indexOf(1); first >= 0;) {
    let last = first;
    // Noise may take one bin out of a signal.
    while (isSignal[last + 1] | isLasting[last + 1] | isSignal[last + 2]) last++;

    for (let bin = first; bin <= last; bin++) {
      if (isAveraged(bin)) shapeDbm[bin] = averageDbm[bin];
    }
    for (const hill of hillsOf(shapeDbm, first, last, MIN_VALLEY_DB, isValley)) {
      const signal = signalOf(hill, shapeDbm, reading, isAveraged(hill.summit));
      if (signal) signals.push(signal);
    }
    first = isSignal.indexOf(1, last + 1);
  }
  return signals;
}

/** Nothing for a hill that is off in this frame. */
function signalOf(
  { first, last, summit }: Hill,
  shapeDbm: Float32Array,
  { rawDbm, isSignal, groundDbm }: Reading,
  isLasting: boolean,
): NarrowSignal | undefined {
  let levelDbm = -Infinity;
  for (let bin = first; bin <= last; bin++) {
    if (isSignal[bin] === 1 && rawDbm[bin] > levelDbm) levelDbm = rawDbm[bin];
  }
  const [topDbm, baseDbm] = [shapeDbm[summit], groundDbm[summit]];
  // A neighbour's skirt may be all that is on.
  if (levelDbm < (baseDbm + topDbm) / 2 && isSignal[summit] === 0) return undefined;

  // The centre of its power.
  let [sum, moment] = [0, 0];
  for (let bin = first; bin <= last; bin++) {
    const power = toPower(shapeDbm[bin] - topDbm);
    sum += power;
    moment += power * (bin - first);
  }
  const centre = first + moment / sum;
  return { first, last, centre, levelDbm, heightDb: topDbm - baseDbm, isWide: false, isLasting };
}
