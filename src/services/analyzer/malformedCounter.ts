const WINDOW_MS = 10_000;
const TOLERATED = 50;

export class MalformedCounter {
  total = 0;
  private recent: number[] = [];
  private warnedAt = -Infinity;

  /** Counts one line. True when more than 50 came within 10 s, at most once in 10 s. */
  count(now: number): boolean {
    this.total++;
    this.recent = [...this.recent.slice(-TOLERATED), now];
    const isFlood = this.recent.length > TOLERATED && now - this.recent[0] <= WINDOW_MS;
    if (!isFlood || now - this.warnedAt < WINDOW_MS) return false;
    this.warnedAt = now;
    return true;
  }
}
