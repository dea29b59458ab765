import { biasDb } from './bias';
import { liesOnSignals, noiseLevel } from './noiseBins';
import { percentileFloor } from './noiseFloor';
import type { Reading } from './signalDetector';
import type { Smoothing } from './traceSmoother';

export interface Floor {
  noiseFloorDbm: number;
  /** The span shows too little noise to take the floor from, or Keep narrow signals is off. */
  floorOnSignals: boolean;
}

/** What the next frame's choice depends on. */
export interface FloorChoice {
  isBetweenSignals: boolean;
  /** How far the percentile has lately lain over the noise. */
  liftDb: number;
}

export const FIRST_CHOICE: FloorChoice = { isBetweenSignals: false, liftDb: 0 };

/** The percentile is given up at one lift and taken back at a lower one, so the floor cannot hop. */
const GIVEN_UP_DB = 2.2;
const TAKEN_BACK_DB = 1;
const NEWEST_SHARE = 0.35;

/** The trace's 20th percentile, or the noise between the signals where that would lie on them. */
export function chooseFloor(
  reading: Reading,
  smoothDbm: Float32Array,
  { keepNarrowSignals, smoothWindow, biasConstant }: Smoothing,
  before: FloorChoice,
): { floor: Floor; choice: FloorChoice } {
  let noiseFloorDbm = percentileFloor(smoothDbm);
  let choice = before;
  if (keepNarrowSignals) {
    const betweenDbm = noiseLevel(reading) + biasDb(smoothWindow, biasConstant);
    const liftNowDb = Math.max(0, noiseFloorDbm - betweenDbm);
    const liftDb = before.liftDb + NEWEST_SHARE * (liftNowDb - before.liftDb);
    const isBetweenSignals = liftDb > (before.isBetweenSignals ? TAKEN_BACK_DB : GIVEN_UP_DB);
    choice = { isBetweenSignals, liftDb };
    if (isBetweenSignals) noiseFloorDbm = Math.min(noiseFloorDbm, betweenDbm);
  }
  return {
    floor: { noiseFloorDbm, floorOnSignals: liesOnSignals(noiseFloorDbm, reading) },
    choice,
  };
}
