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
const VALLEY_ERRORS = 4.5;
/** A valley this deep parts them however uncertain it is. */
const SURE_VALLEY_DB = 12;
/** A bin this far over its average holds a burst, even if it also holds a lasting signal. */
const BURST_DB = 12;

/** One signal for each hill among the bins that the detector marked. */
export function narrowSignals(reading: Reading): NarrowSignal[] {
  const { rawDbm, isSignal, isLasting, memory } = reading;
  const { averageDbm, sigmaDb } = memory;
  const isAveraged = (bin: number): boolean =>
    isLasting[bin] === 1 && rawDbm[bin] - averageDbm[bin] < BURST_DB;
  const isValley = (bin: number, depthDb: number): boolean => {
    const errorDb =
      isAveraged(bin - 1) && isAveraged(bin + 1) ? averageErrorDb(memory, bin) : sigmaDb[bin];
    return depthDb >= Math.min(SURE_VALLEY_DB, VALLEY_ERRORS * errorDb);
  };
  const shapeDbm = rawDbm.slice();
  const signals: NarrowSignal[] = [];

  for (let first = isSignal.indexOf(1); first >= 0;) {
    let last = first;
    while (isLasting[first - 1]) first--;
    // Noise may take one bin out of a signal.
    while (isSignal[last + 1] | isLasting[last + 1] | isSignal[last + 2]) last++;

    for (let bin = first; bin <= last; bin++) {
      if (isAveraged(bin) || (isSignal[bin] === 0 && isAveraged(bin - 1)))
        shapeDbm[bin] = averageDbm[bin];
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
  { rawDbm, isSignal, groundDbm, memory }: Reading,
  isLasting: boolean,
): NarrowSignal | undefined {
  let levelDbm = -Infinity;
  for (let bin = first; bin <= last; bin++) {
    if (isSignal[bin] === 1 && rawDbm[bin] > levelDbm) levelDbm = rawDbm[bin];
  }
  const [topDbm, baseDbm] = [shapeDbm[summit], groundDbm[summit]];
  // A neighbour's skirt may be all that is on.
  if (levelDbm < (baseDbm + topDbm) / 2 && isSignal[summit] === 0) return undefined;

  // The centre of its power. The bins beside it count, unless they belong to something higher.
  const besideDbm = isLasting ? memory.averageDbm : rawDbm;
  const basePower = toPower(baseDbm - topDbm);
  let [sum, moment] = [0, 0];
  for (let bin = first - 1; bin <= last + 1; bin++) {
    const isBeside = bin < first || bin > last;
    if (isBeside && !(besideDbm[bin] < shapeDbm[bin < first ? first : last])) continue;
    const power = toPower((isBeside ? besideDbm : shapeDbm)[bin] - topDbm) - basePower;
    if (power <= 0) continue;
    sum += power;
    moment += power * bin;
  }
  const centre = sum > 0 ? moment / sum : summit;
  return { first, last, centre, levelDbm, heightDb: topDbm - baseDbm, isWide: false, isLasting };
}
