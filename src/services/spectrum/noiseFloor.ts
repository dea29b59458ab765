import { percentile } from './statistics';

const FLOOR_PERCENTILE = 0.2;
/** Noise never dips this far under its floor for this many bins running. */
const GAP_DEPTH_DB = 10;
const GAP_BINS = 3;

export function noiseFloor(levelsDbm: ArrayLike<number>): number {
  return percentile(levelsDbm, FLOOR_PERCENTILE);
}

/** True when a gap shows that the real noise lies far below the floor. */
export function liesOnSignals(floorDbm: number, rawDbm: Float32Array): boolean {
  const gapDbm = floorDbm - GAP_DEPTH_DB;
  let run = 0;
  for (let bin = 0; bin < rawDbm.length && run < GAP_BINS; bin++) {
    run = rawDbm[bin] <= gapDbm ? run + 1 : 0;
  }
  return run >= GAP_BINS;
}

export function snrDb(levelDbm: number, floorDbm: number): number {
  return levelDbm > floorDbm ? levelDbm - floorDbm : 0;
}
