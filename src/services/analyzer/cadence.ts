const SLACK_FACTOR = 1.5;
const TYPICAL_MS_PER_POINT = 2.5;
const SLACK_MS = 200;

/** Notices a sweep that comes late. A restart or a keypad change always breaks the rhythm. */
export class Cadence {
  private since = 0;
  private usualMs?: number;

  /** A sweep begins now, as far as can be told. */
  mark(now: number): void {
    this.since = now;
  }

  /** Takes a sweep's arrival. A unit that is simply slow is late once, and then usual. */
  isLate(now: number, points: number): boolean {
    const limitMs = SLACK_MS + SLACK_FACTOR * (this.usualMs ?? TYPICAL_MS_PER_POINT * points);
    this.usualMs = now - this.since;
    return this.usualMs > limitMs;
  }

  forget(): void {
    this.usualMs = undefined;
  }
}
