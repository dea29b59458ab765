import type { Detection } from '../detect/detector';
import { movingMedian } from '../maths/filters';
import { biasDb } from './bias';
import { steadied, STEADY_FRAMES } from './steadyFloor';

export interface Smoothing {
  smoothWindow: number;
  biasConstant: number;
  keepNarrowSignals: boolean;
  steadyFloor: boolean;
}

export const DEFAULT_SMOOTHING: Smoothing = {
  smoothWindow: 5,
  biasConstant: 0.4,
  keepNarrowSignals: true,
  steadyFloor: false,
};

export interface Smoothed {
  smoothDbm: Float32Array;
  /** What Steady the floor needs of this frame and the ones before it, for the next. */
  medians: readonly Float32Array[];
}

/** The trace that every view and the export share. */
export function smoothTrace(
  { rawDbm, isSignal, sigmaDb }: Detection,
  { smoothWindow, biasConstant, keepNarrowSignals, steadyFloor }: Smoothing,
  pastMedians: Smoothed['medians'],
): Smoothed {
  const kept = keepNarrowSignals ? isSignal : undefined;
  const median = movingMedian(rawDbm, smoothWindow, biasDb(smoothWindow, biasConstant), kept);
  const medians = steadyFloor ? [...pastMedians.slice(1 - STEADY_FRAMES), median] : [];
  // Signals go in last, so that the past medians hold only the ground under them.
  const smoothDbm = steadyFloor ? steadied(medians, smoothWindow, sigmaDb) : median;
  if (kept) {
    for (let bin = kept.indexOf(1); bin >= 0; bin = kept.indexOf(1, bin + 1)) {
      smoothDbm[bin] = rawDbm[bin];
    }
  }
  return { smoothDbm, medians };
}
