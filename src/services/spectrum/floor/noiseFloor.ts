import type { Detection } from '../detect/detector';
import { percentile } from '../maths/statistics';
import { biasDb } from '../trace/bias';
import type { Smoothing } from '../trace/smoothing';
import { liesOnSignals, noiseLevel } from './noiseLevel';

export interface Floor {
  noiseFloorDbm: number;
  /** The span shows too little noise to take the floor from, or Keep narrow signals is off. */
  floorOnSignals: boolean;
  /** How far the noise lies over its long average. */
  shiftDb: number;
}

const FLOOR_PERCENTILE = 0.2;
/** The trace's own ripple: a percentile this far over the noise level still lies in the noise. */
const IN_NOISE_DB = 1.5;

/** The floor as the plain formula gives it. */
export function percentileFloor(levelsDbm: ArrayLike<number>): number {
  return percentile(levelsDbm, FLOOR_PERCENTILE);
}

export function snrDb(levelDbm: number, floorDbm: number): number {
  return levelDbm > floorDbm ? levelDbm - floorDbm : 0;
}

/** The trace's 20th percentile, or the noise between the signals where that would lie on them. */
export function findFloor(
  detection: Detection,
  smoothDbm: Float32Array,
  { keepNarrowSignals, smoothWindow, biasConstant }: Smoothing,
): Floor {
  const { noiseDbm, shiftDb } = noiseLevel(detection);
  const betweenDbm = noiseDbm + biasDb(smoothWindow, biasConstant);
  const plainDbm = percentileFloor(smoothDbm);
  // The further the percentile has left the noise, the less it counts, so the floor never hops.
  const highestDbm = betweenDbm + Math.max(0, 2 * IN_NOISE_DB - (plainDbm - betweenDbm));
  const noiseFloorDbm = keepNarrowSignals ? Math.min(plainDbm, highestDbm) : plainDbm;
  return {
    noiseFloorDbm,
    floorOnSignals: liesOnSignals(noiseFloorDbm, detection, shiftDb),
    shiftDb,
  };
}
