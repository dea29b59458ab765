import type { Message } from '../wire/messages';

const FLOOD = { lines: 50, withinMs: 10_000 };
/** Little of a sweep can show damage, so the rarer it shows, the longer the line must stay clean. */
const UNSTABLE = { fromLines: 3, forGaps: 8, leastMs: 10_000, mostMs: 120_000 };

/** Counts what is damaged on the wire. */
export class LineQuality {
  malformedLines = 0;
  isUnstable = false;
  private damagedAt: number[] = [];
  private droppedAt: number[] = [];
  private floodedAt = -Infinity;
  private hasBegun = false;

  get isSuspect(): boolean {
    return this.damagedAt.length > 0;
  }

  /** True when more than 50 lines were dropped within 10 s, at most once in 10 s. */
  count({ kind }: Message, now: number): boolean {
    if (now - (this.damagedAt.at(-1) ?? now) >= UNSTABLE.mostMs) this.damagedAt = [];
    if (kind === 'malformed') {
      this.malformedLines++;
      this.damagedAt = [...this.damagedAt.slice(-FLOOD.lines), now];
    }
    const { length } = this.damagedAt;
    const [first, last] = [this.damagedAt[0], this.damagedAt[length - 1]];
    const lastsMs = Math.max(UNSTABLE.leastMs, (UNSTABLE.forGaps * (last - first)) / (length - 1));
    this.isUnstable = length >= UNSTABLE.fromLines && now - last < lastsMs;

    if (kind !== 'malformed' && kind !== 'unknown') return false;
    const recent = (this.droppedAt = [...this.droppedAt.slice(-FLOOD.lines), now]);
    const isFlood = recent.length > FLOOD.lines && now - recent[0] <= FLOOD.withinMs;
    if (!isFlood || now - this.floodedAt < FLOOD.withinMs) return false;
    this.floodedAt = now;
    return true;
  }

  /** A port opens in mid-line, so what came before the unit was understood says nothing of the cable. */
  begin(): void {
    if (!this.hasBegun) this.forget();
    this.hasBegun = true;
  }

  forget(): void {
    this.isUnstable = this.hasBegun = false;
    this.damagedAt = [];
    this.droppedAt = [];
  }
}
