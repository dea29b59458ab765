import { KHZ } from '../../units';
import { WORK_MS } from '../wire/commands';
import { STANDARD_POINTS } from '../wire/messages';
import type { Bins } from '../wire/subBand';

/** Units were measured at 1 to 7 ms a point. A step wider than the widest RBW takes sub-steps. */
const MS_PER_POINT = { least: 0.1, usual: 4 };
const WIDEST_RBW_HZ = 500 * KHZ;
/** A sweep that comes this much later than its estimate has followed an outage. */
const OUTAGE_MS = 9000;
const REMEMBERED_SWEEPS = 5;
/** Less than anyone spends in the unit's menu. */
const LATE_BY_MS = 500;
const LATE_FACTOR = 1.1;
export const LEAST_PATIENCE_MS = 3000;

/** What a unit should need at most for its next sweep: a retune, a stale sweep and a fresh one. */
const neededMs = (sweepMs: number): number => Math.max(LEAST_PATIENCE_MS, WORK_MS + 2 * sweepMs);

/** How long the unit's sweeps take. A restart or a keypad change breaks their rhythm. */
export class Pace {
  private bins?: Bins;
  private timesMs: number[] = [];

  constructor(public sweepBeganAt: number) {}

  get patienceMs(): number {
    return neededMs(this.usualMs);
  }

  /** How long a sweep counts as live. One time alone may hold an outage, so it cannot lengthen that. */
  get freshMs(): number {
    if (this.timesMs.length > 1) return this.patienceMs;
    return neededMs(Math.min(this.usualMs, this.estimatedMs));
  }

  /** One of the shortest times, since outages make long ones. A stall of the app makes one short. */
  private get usualMs(): number {
    const sorted = [...this.timesMs].sort((a, b) => a - b);
    return sorted[sorted.length > 3 ? 1 : 0] ?? this.estimatedMs;
  }

  private get estimatedMs(): number {
    const { points = STANDARD_POINTS, stepHz = 0 } = this.bins ?? {};
    return MS_PER_POINT.usual * points * Math.max(1, stepHz / WIDEST_RBW_HZ);
  }

  /** A scan's sub-bands differ by a rounding at most, and take equally long. */
  expect(bins: Bins): void {
    const { points, stepHz } = this.bins ?? bins;
    if (bins.points !== points || Math.abs(bins.stepHz - stepHz) > stepHz / 20) this.timesMs = [];
    this.bins = bins;
  }

  /** Takes a sweep's arrival, and says whether it came late. */
  time(now: number): boolean {
    const tookMs = now - this.sweepBeganAt;
    const isLate = tookMs > LATE_BY_MS + LATE_FACTOR * this.usualMs;
    const wasPiledUp = tookMs < MS_PER_POINT.least * (this.bins?.points ?? 0);
    if (!wasPiledUp && tookMs < OUTAGE_MS + this.estimatedMs) {
      this.timesMs = [...this.timesMs.slice(1 - REMEMBERED_SWEEPS), tookMs];
    }
    this.sweepBeganAt = now;
    return isLate;
  }
}
