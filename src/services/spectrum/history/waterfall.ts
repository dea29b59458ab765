import { LOWEST_DBM } from './levelRange';

export const MAX_WATERFALL_ROWS = 600;
export const LEVEL_STEPS = 256;
/** Step `i` of a row stands for `LOWEST_DBM + i * DB_PER_STEP`. */
export const DB_PER_STEP = 0.75;

const TIMED_ROWS = 5;

export interface WaterfallRow {
  completedAt: number;
  levels: Uint8Array;
  /** The scan was paused or cut off between the row before and this one. */
  followsBreak: boolean;
}

/** A ring of as many rows as any depth shows, numbered from the start of the scan. */
export class WaterfallHistory {
  private readonly ring: WaterfallRow[] = [];
  /** How many rows the scan has made, dropped ones included. */
  total = 0;
  /** How long the first rows took. It is then left alone, so that rows do not change height. */
  firstRowMs?: number;
  private isInterrupted = false;

  add(levelsDbm: Float32Array, completedAt: number, rowMs?: number): void {
    if (this.total < TIMED_ROWS) this.firstRowMs = rowMs;
    const levels = new Uint8Array(levelsDbm.length);
    for (let bin = 0; bin < levels.length; bin++) {
      const step = (levelsDbm[bin] - LOWEST_DBM) / DB_PER_STEP + 0.5;
      levels[bin] = step < 0 ? 0 : step < LEVEL_STEPS ? step : LEVEL_STEPS - 1;
    }
    const followsBreak = this.isInterrupted;
    this.ring[this.total++ % MAX_WATERFALL_ROWS] = { completedAt, levels, followsBreak };
    this.isInterrupted = false;
  }

  interrupt(): void {
    this.isInterrupted = this.total > 0;
  }

  /** From the start of the oldest of the newest `depth` rows to the end of the newest. */
  reachMs(depth: number): number | undefined {
    const [oldest, newest] = [this.row(Math.max(0, this.total - depth)), this.row(this.total - 1)];
    return oldest && newest && newest.completedAt - oldest.completedAt + (this.firstRowMs ?? 0);
  }

  row(number: number): WaterfallRow | undefined {
    const isHeld = number >= Math.max(0, this.total - MAX_WATERFALL_ROWS) && number < this.total;
    return isHeld ? this.ring[number % MAX_WATERFALL_ROWS] : undefined;
  }
}
