import { biasDb } from './bias';
import { movingMedian } from './filters';
import { FloorSteadier } from './floorSteadier';
import { liesOnSignals, noiseFloor } from './noiseFloor';
import type { Reading } from './signalDetector';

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

export interface Trace {
  smoothDbm: Float32Array;
  noiseFloorDbm: number;
  floorOnSignals: boolean;
}

/** Turns one scan's readings into the trace that every view and the export share. */
export class TraceSmoother {
  private readonly steadier?: FloorSteadier;

  constructor(private readonly smoothing: Smoothing) {
    if (smoothing.steadyFloor) this.steadier = new FloorSteadier(smoothing.smoothWindow);
  }

  smooth({ rawDbm, isSignal, sigmaDb }: Reading): Trace {
    const { smoothWindow, biasConstant, keepNarrowSignals } = this.smoothing;
    const kept = keepNarrowSignals ? isSignal : undefined;
    const medians = movingMedian(rawDbm, smoothWindow, biasDb(smoothWindow, biasConstant), kept);
    // Signals go in last, so that the steadier's history holds only the ground under them.
    const smoothDbm = this.steadier?.steady(medians, sigmaDb) ?? medians;
    if (kept) {
      for (let bin = kept.indexOf(1); bin >= 0; bin = kept.indexOf(1, bin + 1)) {
        smoothDbm[bin] = rawDbm[bin];
      }
    }
    const noiseFloorDbm = noiseFloor(smoothDbm);
    return { smoothDbm, noiseFloorDbm, floorOnSignals: liesOnSignals(noiseFloorDbm, rawDbm) };
  }
}
