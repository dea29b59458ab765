import type { Message } from '../wire/messages';

const FLOOD = { lines: 50, withinMs: 10_000 };
/** The line is unstable from this many damaged sweeps, until it has cost none for a while. */
const UNSTABLE = { sweeps: 3, withinMs: 20_000, forMs: 10_000 };

/** Counts what is damaged on the wire. */
export class LineQuality {
  malformedLines = 0;
  isUnstable = false;
  private malformedAt: number[] = [];
  private lostSweepsAt: number[] = [];
  private floodedAt = -Infinity;

  /** True when more than 50 lines were malformed within 10 s, at most once in 10 s. */
  count(message: Message, now: number): boolean {
    if (message.kind === 'sweep' && this.isUnstable) {
      if (now - (this.lostSweepsAt.at(-1) ?? 0) >= UNSTABLE.forMs) this.forgetLosses();
    }
    if (message.kind !== 'malformed') return false;
    if (message.isSweep) {
      const lost = (this.lostSweepsAt = [...this.lostSweepsAt.slice(1 - UNSTABLE.sweeps), now]);
      this.isUnstable ||= lost.length === UNSTABLE.sweeps && now - lost[0] <= UNSTABLE.withinMs;
    }

    this.malformedLines++;
    const recent = (this.malformedAt = [...this.malformedAt.slice(-FLOOD.lines), now]);
    const isFlood = recent.length > FLOOD.lines && now - recent[0] <= FLOOD.withinMs;
    if (!isFlood || now - this.floodedAt < FLOOD.withinMs) return false;
    this.floodedAt = now;
    return true;
  }

  forgetLosses(): void {
    this.isUnstable = false;
    this.lostSweepsAt = [];
  }
}
