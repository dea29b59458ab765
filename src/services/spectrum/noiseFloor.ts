import { percentile } from './statistics';

const FLOOR_PERCENTILE = 0.2;

/** The floor as the plain formula gives it. */
export function percentileFloor(levelsDbm: ArrayLike<number>): number {
  return percentile(levelsDbm, FLOOR_PERCENTILE);
}

export function snrDb(levelDbm: number, floorDbm: number): number {
  return levelDbm > floorDbm ? levelDbm - floorDbm : 0;
}
