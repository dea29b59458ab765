import { SHORT_FRAMES } from '../detect/binMemory';
import { NARROW_BINS } from '../detect/detector';
import { averageError, THRESHOLD } from '../detect/noiseModel';
import { highestOver, toPower } from '../maths/statistics';
import { MIN_DISTANCE_BINS, MIN_SNR_DB, PARTING_SHARE, type Signal, type Trace } from './signal';

/** Multipath ripple has round tops: 10 dB of it, 13 bins apart, falls under 2 dB a bin from them. */
const STEEP_DB_PER_BIN = 2.5;

const isSteep = (fallDb: number, bins: number, leastDb: number): boolean =>
  fallDb >= leastDb && fallDb >= STEEP_DB_PER_BIN * bins;

/** The sharp tops among the signal bins. Their bins, skirts included, are flagged in `isCarrier`. */
export function findCarriers(trace: Trace): { carriers: Signal[]; isCarrier: Uint8Array } {
  const { calmDbm, calmError, smoothDbm, isSignal, sigmaDb, floorDbm } = trace;
  const isCarrier = new Uint8Array(calmDbm.length);
  const carriers: Signal[] = [];
  const sureSigmas = THRESHOLD * averageError(trace.frame, SHORT_FRAMES);
  for (let bin = isSignal.indexOf(1); bin >= 0; bin = isSignal.indexOf(1, bin + 1)) {
    if (calmDbm[bin - 1] > calmDbm[bin] || calmDbm[bin + 1] > calmDbm[bin]) continue;
    if (calmDbm[bin] + calmError * sigmaDb[bin] - floorDbm < MIN_SNR_DB) continue;
    const leastDb = Math.max(MIN_SNR_DB, sureSigmas * sigmaDb[bin]);
    const first = endOfTop(trace, bin, -1, leastDb);
    const last = endOfTop(trace, bin, 1, leastDb);
    if (first === undefined || last === undefined) continue;
    // This frame follows a retune at once, but a wider, noise-like top would jitter in it.
    const centre = centreOfPower(last - first < 2 ? smoothDbm : calmDbm, first - 1, last + 1);
    carriers.push({ first, last, centre, levelDbm: highestOver(smoothDbm, first, last) });
    isCarrier.fill(1, footOf(calmDbm, first, -1), footOf(calmDbm, last, 1) + 1);
    bin = last;
  }
  return { carriers, isCarrier };
}

/**
 * Where a top ends on one side: before a valley that parts it from all else, or before a steep
 * fall, unless a wide signal then comes back to its level. That makes it the signal's ripple.
 */
function endOfTop(trace: Trace, summit: number, side: number, leastDb: number): number | undefined {
  const { calmDbm, smoothDbm, shortDbm, isSignal, floorDbm } = trace;
  const partingDb = PARTING_SHARE * (calmDbm[summit] - floorDbm);
  let end: number | undefined;
  let wideBins = 0;
  for (let distance = 1; distance <= NARROW_BINS; distance++) {
    const bin = summit + side * distance;
    const isPastSpan = bin < 0 || bin === calmDbm.length;
    if (isPastSpan) return end ?? (distance < MIN_DISTANCE_BINS ? bin - side : undefined);
    const fallDb = calmDbm[summit] - calmDbm[bin];
    const shortFallDb = shortDbm[summit] - shortDbm[bin];
    if (fallDb >= partingDb) return end ?? bin - side;
    if (end === undefined) {
      if (fallDb < 0) return undefined;
      // One frame's fade makes a dip among signal bins, and a past burst a top over other bins.
      const isAmongSignals = isSignal[bin] === 1 || isSignal[bin + side] === 1;
      const sureDb = isAmongSignals ? shortFallDb : smoothDbm[summit] - calmDbm[bin];
      if (isSteep(Math.min(fallDb, sureDb), distance, leastDb)) end = bin - side;
    } else {
      if (shortFallDb >= partingDb) return end;
      // The broader a top, the further it must stand over what lies beyond its fall.
      const isBack = isSignal[bin] === 0 && !isSteep(fallDb, Math.abs(end - summit) + 2, leastDb);
      wideBins = isBack ? wideBins + 1 : 0;
      if (wideBins > MIN_DISTANCE_BINS) return undefined;
    }
  }
  return end;
}

function footOf(levels: Float32Array, from: number, side: number): number {
  let bin = from;
  while (levels[bin + side] < levels[bin]) bin += side;
  return bin;
}

function centreOfPower(levels: Float32Array, first: number, last: number): number {
  let [sum, moment] = [0, 0];
  for (let bin = Math.max(0, first); bin <= last && bin < levels.length; bin++) {
    const power = toPower(levels[bin]);
    sum += power;
    moment += power * bin;
  }
  return moment / sum;
}
