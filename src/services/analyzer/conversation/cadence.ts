import { KHZ } from '../../units';
import { STANDARD_POINTS, type Configuration } from '../wire/messages';

/** Measured on a WSUB1G+ above 112 points: the time follows the RBW, and not the span. */
const MS_PER_POINT: [leastRbwHz: number, ms: number][] = [
  [95 * KHZ, 2.2],
  [64 * KHZ, 2.7],
  [48 * KHZ, 3.2],
  [32 * KHZ, 4.1],
  [10 * KHZ, 4.8],
];
const NARROWEST_MS_PER_POINT = 7.2;
/** The slowest that a standard model was seen to take, at any RBW. */
const STANDARD_MS_PER_POINT = 3.6;
const WIDEST_RBW_HZ = 500 * KHZ;

const REMEMBERED_SWEEPS = 5;
/** Less than anyone spends in the unit's menu. */
const LATE_BY_MS = 500;
const LATE_FACTOR = 1.1;
const PATIENCE_MS = 1500;
const PATIENCE_FACTOR = { timed: 1.5, estimated: 2.5 };

/** A step wider than the widest RBW is measured in sub-steps. */
function estimatedSweepMs({ points, stepHz, rbwHz = stepHz }: Configuration): number {
  const [, ms = NARROWEST_MS_PER_POINT] = MS_PER_POINT.find(([least]) => rbwHz >= least) ?? [];
  const perPointMs = points > STANDARD_POINTS ? ms : Math.max(ms, STANDARD_MS_PER_POINT);
  return perPointMs * points * Math.max(1, stepHz / WIDEST_RBW_HZ);
}

/** Times the sweeps. A restart or a keypad change always breaks their rhythm. */
export class Cadence {
  private startedAt: number;
  /** The newest sweep times, and the bins that they were taken on. */
  private timesMs: number[] = [];
  private timedOn?: Configuration;

  constructor(now: number) {
    this.startedAt = now;
  }

  /** A sweep begins now, as far as can be told. */
  mark(now: number): void {
    this.startedAt = now;
  }

  /** Takes a sweep's arrival, and says whether it came late. */
  time(now: number, configuration: Configuration): boolean {
    const tookMs = now - this.startedAt;
    const timesMs = this.isTimed(configuration) ? this.timesMs : [];
    // The second shortest, since a stall of the app makes a long time and then short ones.
    const usualMs = [...timesMs].sort((a, b) => a - b)[1] ?? estimatedSweepMs(configuration);
    this.timesMs = [...timesMs.slice(1 - REMEMBERED_SWEEPS), tookMs];
    this.timedOn = configuration;
    return tookMs > LATE_BY_MS + LATE_FACTOR * usualMs;
  }

  /** How long a unit may be silent before it is asked whether it is still there. */
  patienceMs(configuration: Configuration): number {
    const estimatedMs = estimatedSweepMs(configuration);
    const timedMs = PATIENCE_FACTOR.timed * Math.max(0, ...this.timesMs);
    const factor = PATIENCE_FACTOR[this.isTimed(configuration) ? 'timed' : 'estimated'];
    return PATIENCE_MS + Math.max(timedMs, factor * estimatedMs);
  }

  /** A scan's sub-bands differ by a rounding at most, and take equally long. */
  private isTimed({ points, stepHz }: Configuration): boolean {
    return this.timedOn?.points === points && Math.abs(this.timedOn.stepHz - stepHz) <= stepHz / 20;
  }
}
