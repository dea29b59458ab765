import { KHZ } from '../units';
import type { Configuration } from './messages';

const SLACK_FACTOR = 1.5;
const SLACK_MS = 200;
const TYPICAL_MS_PER_POINT = 2.5;
const WIDEST_RBW_HZ = 500 * KHZ;

/** A step wider than the RBW is measured in sub-steps. */
export function typicalSweepMs({ points, stepHz }: Configuration): number {
  return TYPICAL_MS_PER_POINT * points * Math.max(1, stepHz / WIDEST_RBW_HZ);
}

/** Notices a sweep that comes late. A restart or a keypad change always breaks the rhythm. */
export class Cadence {
  private since = 0;
  private usualMs?: number;
  private wasLate = false;

  /** A sweep begins now, as far as can be told. */
  mark(now: number): void {
    this.since = now;
  }

  /** Takes a sweep's arrival. A unit that is late twice running is simply slow. */
  isLate(now: number, configuration: Configuration): boolean {
    const tookMs = now - this.since;
    const limitMs = SLACK_MS + SLACK_FACTOR * (this.usualMs ?? typicalSweepMs(configuration));
    const isLate = tookMs > limitMs;
    if (!isLate || this.wasLate) this.usualMs = tookMs;
    this.wasLate = isLate;
    return isLate;
  }

  forget(): void {
    this.usualMs = undefined;
  }
}
